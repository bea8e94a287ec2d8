import { useState } from 'react';
import { BottomSheet, Button, PickerField } from '../../components';
import { LocationField } from '../../components/sites/LocationField';
import { toSiteOptions } from '../../components/sites/SitePicker';
import { useCommand } from '../../hooks/useCommand';
import { useQueryData } from '../../hooks/useQueryData';
import { applianceEndpoints } from '../../store/endpoints/appliances';
import { customerEndpoints } from '../../store/endpoints/customers';

export function MoveSheet({ appliance, onClose }) {
  const [target, setTarget] = useState({
    siteId: appliance.siteId,
    locationName: appliance.locationName ?? '',
  });
  const sites = useQueryData(customerEndpoints.listSites) ?? [];
  const moveAppliance = useCommand(
    applianceEndpoints.moveAppliance,
    'Not moved',
  );

  async function saveMove() {
    const { error } = await moveAppliance({
      applianceUuid: appliance.id,
      ...target,
    });
    if (!error) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={`Move ${appliance.applianceId}`}
      subtitle="Earlier tests keep the place where they were made."
      footer={<Button label="Move" onPress={saveMove} />}
      onClose={onClose}
    >
      <PickerField
        label="Site"
        options={toSiteOptions(
          sites.filter(site => site.customerId === appliance.customerId),
        )}
        value={target.siteId}
        onChange={siteId => setTarget({ siteId, locationName: '' })}
      />
      <LocationField
        siteId={target.siteId}
        value={target.locationName}
        onChange={locationName => setTarget({ ...target, locationName })}
      />
    </BottomSheet>
  );
}
