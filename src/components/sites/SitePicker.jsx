import { useState } from 'react';
import { Button, PickerSheet } from '..';
import { useQueryData } from '../../hooks/useQueryData';
import { customerEndpoints } from '../../store/endpoints/customers';
import { NewSiteSheet } from './NewSiteSheet';

export function toSiteOptions(sites) {
  return sites.map(site => ({
    value: site.id,
    label: site.name,
    subtitle: site.customerName,
  }));
}

/** Picks a site, or creates one. With no sites yet it opens on the form. */
export function SitePicker({ value, onSelect, onClose }) {
  const sites = useQueryData(customerEndpoints.listSites);
  const [isCreating, setIsCreating] = useState(false);

  if (!sites) {
    return null;
  }
  if (isCreating || sites.length === 0) {
    return <NewSiteSheet onCreate={onSelect} onClose={onClose} />;
  }
  return (
    <PickerSheet
      title="Choose a site"
      options={toSiteOptions(sites)}
      value={value}
      onSelect={onSelect}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon="plus"
          label="Add a site"
          onPress={() => setIsCreating(true)}
        />
      }
    />
  );
}
