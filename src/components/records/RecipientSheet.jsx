import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '..';
import { useCommand } from '../../hooks/useCommand';
import { customerEndpoints } from '../../store/endpoints/customers';
import { SwitchRow } from '../controls/SwitchRow';
import {
  EMAIL_INPUT_PROPS,
  EMAIL_RULES,
  requireText,
} from '../forms/formRules';
import { TextPromptSheet } from '../forms/TextPromptSheet';

export function RecipientSheet({ customer, onSend, onClose }) {
  const form = useForm({ defaultValues: { email: '' } });
  const [shouldKeepAddress, setShouldKeepAddress] = useState(true);
  const setCustomerEmail = useCommand(
    customerEndpoints.setCustomerEmail,
    'Address not saved',
  );

  async function submitAddress(values) {
    const email = values.email.trim();
    const result = shouldKeepAddress
      ? await setCustomerEmail({ customerId: customer.id, email })
      : {};
    if (!result.error) {
      onSend(email);
    }
    return result;
  }

  return (
    <TextPromptSheet
      form={form}
      title="Who should receive it?"
      submitLabel="Continue"
      name="email"
      label="Email address"
      hint={`${customer.name} has no email address yet.`}
      rules={{ ...EMAIL_RULES, ...requireText('Enter an email address') }}
      onSave={submitAddress}
      onClose={onClose}
      {...EMAIL_INPUT_PROPS}
    >
      <Card>
        <SwitchRow
          title="Keep it for next time"
          value={shouldKeepAddress}
          onChange={setShouldKeepAddress}
        />
      </Card>
    </TextPromptSheet>
  );
}
