import { DetailCard } from '..';
import { formatPounds } from '../../domain/numbers';
import { formatDescription } from '../../domain/text';

export function ApplianceDetailCard({ appliance }) {
  return (
    <DetailCard
      details={{
        Description: formatDescription(appliance.description),
        Make: appliance.make,
        Model: appliance.model,
        'Serial number': appliance.serial,
        Fuse: appliance.fuseA && `${appliance.fuseA} A`,
        Price:
          appliance.pricePence !== null &&
          `£${formatPounds(appliance.pricePence)}`,
        'Appliance notes': appliance.notes,
      }}
    />
  );
}
