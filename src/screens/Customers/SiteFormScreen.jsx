import { useForm } from 'react-hook-form';
import { FormField, FormScreen } from '../../components';
import { requireText } from '../../components/forms/formRules';
import { SuggestionChips } from '../../components/forms/SuggestionChips';
import { useFormCommand } from '../../hooks/useFormCommand';
import { useListItems } from '../../hooks/useListItems';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { customerEndpoints } from '../../store/endpoints/customers';

export function SiteFormScreen({ navigation, route }) {
  const { site } = route.params;
  const form = useForm({ defaultValues: site });
  const saveSite = useFormCommand(customerEndpoints.saveSite, { form });
  const siteNames = useListItems('site').map(({ value }) => value);
  const currentSiteId = useSetting('currentSiteId');
  const updateSettings = useUpdateSettings();

  function closeForm(siteId) {
    updateSettings({ currentSiteId: currentSiteId ?? siteId });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={site.id ? 'Edit Site' : 'New Site'}
      onSave={saveSite}
      onSaved={closeForm}
    >
      <FormField
        form={form}
        name="name"
        label="Site name"
        nextName="address"
        autoCapitalize="words"
        rules={requireText('Enter the site’s name')}
      />
      <SuggestionChips form={form} name="name" suggestions={siteNames} />
      <FormField
        form={form}
        name="address"
        label="Address"
        multiline
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
