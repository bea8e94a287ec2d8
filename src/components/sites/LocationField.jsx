import { PickerField } from '..';
import { isSameText } from '../../domain/text';
import { useListItems } from '../../hooks/useListItems';
import { useQueryData } from '../../hooks/useQueryData';
import { customerEndpoints } from '../../store/endpoints/customers';

/** Offers the site's locations, then the suggested names. The value is a name. */
export function LocationField({ siteId, value, onChange }) {
  const locations = useQueryData(customerEndpoints.listLocations, siteId) ?? [];
  const suggestions = useListItems('location').filter(
    item => !locations.some(({ name }) => isSameText(name, item.value)),
  );
  const names = [
    ...locations.map(({ name }) => name),
    ...suggestions.map(item => item.value),
  ];

  return (
    <PickerField
      label="Location"
      placeholder="Choose a room"
      allowsFreeText
      clearLabel="No location"
      options={names.map(name => ({ value: name, label: name }))}
      value={value}
      onChange={name => onChange(name ?? '')}
    />
  );
}
