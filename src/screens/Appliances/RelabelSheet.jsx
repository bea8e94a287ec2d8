import { useForm } from 'react-hook-form';
import { CODE_INPUT_PROPS, createRule } from '../../components/forms/formRules';
import { TextPromptSheet } from '../../components/forms/TextPromptSheet';
import { ScanButton } from '../../components/scanner/ScanButton';
import { findApplianceIdError } from '../../domain/applianceIds';
import { useFormCommand } from '../../hooks/useFormCommand';
import { applianceEndpoints } from '../../store/endpoints/appliances';

export function RelabelSheet({ appliance, onClose }) {
  const form = useForm({
    defaultValues: { applianceUuid: appliance.id, applianceId: '' },
  });
  const relabelAppliance = useFormCommand(applianceEndpoints.relabelAppliance, {
    form,
    uniqueField: 'applianceId',
  });

  return (
    <TextPromptSheet
      form={form}
      title={`Relabel ${appliance.applianceId}`}
      name="applianceId"
      label="New appliance ID"
      variant="reading"
      rules={createRule(findApplianceIdError)}
      suffix={
        <ScanButton
          label="Scan the new label"
          onScan={value =>
            form.setValue('applianceId', value, { shouldDirty: true })
          }
        />
      }
      onSave={relabelAppliance}
      onClose={onClose}
      {...CODE_INPUT_PROPS}
    />
  );
}
