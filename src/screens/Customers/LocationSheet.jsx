import { useForm } from 'react-hook-form';
import { Button } from '../../components';
import { requireText } from '../../components/forms/formRules';
import { SuggestionChips } from '../../components/forms/SuggestionChips';
import { TextPromptSheet } from '../../components/forms/TextPromptSheet';
import { formatCount } from '../../domain/text';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useFormCommand } from '../../hooks/useFormCommand';
import { useListItems } from '../../hooks/useListItems';
import { customerEndpoints } from '../../store/endpoints/customers';

export function LocationSheet({ location, onClose }) {
  const form = useForm({ defaultValues: location });
  const saveLocation = useFormCommand(customerEndpoints.saveLocation, { form });
  const requestDeletion = useDeleteAction(customerEndpoints.deleteLocation);
  const locationNames = useListItems('location').map(({ value }) => value);

  async function deleteLocation() {
    const message = `${formatCount(
      location.applianceCount,
      'appliance',
    )} will stay at this site with no location. Their tests do not change.`;
    if (await requestDeletion({ ...location, message })) {
      onClose();
    }
  }

  return (
    <TextPromptSheet
      form={form}
      title={location.id ? 'Edit location' : 'New location'}
      name="name"
      label="Location name"
      rules={requireText('Enter the location’s name')}
      onSave={saveLocation}
      onClose={onClose}
    >
      {location.id ? (
        <Button
          variant="dangerOutline"
          icon="trash"
          label="Delete location"
          onPress={deleteLocation}
        />
      ) : (
        <SuggestionChips form={form} name="name" suggestions={locationNames} />
      )}
    </TextPromptSheet>
  );
}
