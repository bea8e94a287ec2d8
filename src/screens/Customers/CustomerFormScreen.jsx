import { useForm } from 'react-hook-form';
import { FormField, FormScreen } from '../../components';
import { ContactFields } from '../../components/forms/ContactFields';
import { requireText } from '../../components/forms/formRules';
import { useFormCommand } from '../../hooks/useFormCommand';
import { customerEndpoints } from '../../store/endpoints/customers';

const EMPTY_CUSTOMER = {
  name: '',
  contact: '',
  phone: '',
  email: '',
  address: '',
};

export function CustomerFormScreen({ route }) {
  const customer = route.params?.customer;
  const form = useForm({ defaultValues: customer ?? EMPTY_CUSTOMER });
  const saveCustomer = useFormCommand(customerEndpoints.saveCustomer, { form });

  return (
    <FormScreen
      form={form}
      title={customer ? 'Edit Customer' : 'New Customer'}
      onSave={saveCustomer}
    >
      <FormField
        form={form}
        name="name"
        label="Name"
        nextName="contact"
        autoFocus={!customer}
        autoCapitalize="words"
        rules={requireText('Enter the customer’s name')}
      />
      <FormField
        form={form}
        name="contact"
        label="Contact"
        nextName="phone"
        autoCapitalize="words"
      />
      <ContactFields form={form} />
    </FormScreen>
  );
}
