import { useForm } from 'react-hook-form';
import { FormField, FormSheet } from '..';
import { useFormCommand } from '../../hooks/useFormCommand';
import { useListItems } from '../../hooks/useListItems';
import { useQueryData } from '../../hooks/useQueryData';
import { customerEndpoints } from '../../store/endpoints/customers';
import { requireText } from '../forms/formRules';
import { SuggestionChips } from '../forms/SuggestionChips';

export function NewSiteSheet({ onCreate, onClose }) {
  const form = useForm({ defaultValues: { customerName: '', name: '' } });
  const customers = useQueryData(customerEndpoints.listCustomers) ?? [];
  const siteNames = useListItems('site').map(({ value }) => value);
  const saveSite = useFormCommand(customerEndpoints.saveSite, { form });

  const submitForm = form.handleSubmit(async values => {
    const { data: siteId } = await saveSite(values);
    if (siteId) {
      onClose();
      onCreate(siteId);
    }
  });

  return (
    <FormSheet
      form={form}
      title="Add a customer and site"
      submitLabel="Use this site"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="customerName"
        label="Customer name"
        nextName="name"
        autoCapitalize="words"
        rules={requireText('Enter the customer’s name')}
      />
      <SuggestionChips
        form={form}
        name="customerName"
        suggestions={customers.map(({ name }) => name)}
      />
      <FormField
        form={form}
        name="name"
        label="Site name"
        autoCapitalize="words"
        rules={requireText('Enter the site’s name')}
        onSubmitEditing={submitForm}
      />
      <SuggestionChips form={form} name="name" suggestions={siteNames} />
    </FormSheet>
  );
}
