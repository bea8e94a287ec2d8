import { FormField } from './FormField';
import { EMAIL_INPUT_PROPS, EMAIL_RULES } from './formRules';

export function ContactFields({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="phone"
        label="Phone"
        nextName="email"
        inputMode="tel"
      />
      <FormField
        form={form}
        name="email"
        label="Email"
        nextName="address"
        rules={EMAIL_RULES}
        {...EMAIL_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="address"
        label="Address"
        multiline
        autoCapitalize="words"
      />
    </>
  );
}
