import { useController, useForm, useWatch } from 'react-hook-form';
import { FormField, FormScreen } from '../../components';
import { createRule } from '../../components/forms/formRules';
import { ExtraInfoFields } from '../../components/records/ExtraInfoFields';
import {
  findFuseError,
  findPriceError,
  formatApplianceDetails,
} from '../../domain/applianceDetails';
import { useCommand } from '../../hooks/useCommand';
import { applianceEndpoints } from '../../store/endpoints/appliances';

function useFieldError({ control }, name, findError) {
  return useController({ control, name, rules: createRule(findError) })
    .fieldState.error?.message;
}

export function ApplianceFormScreen({ route }) {
  const { appliance } = route.params;
  const form = useForm({ defaultValues: formatApplianceDetails(appliance) });
  const values = useWatch({ control: form.control });
  const saveDetails = useCommand(
    applianceEndpoints.saveApplianceDetails,
    'Not saved',
  );
  const errors = {
    fuseText: useFieldError(form, 'fuseText', findFuseError),
    priceText: useFieldError(form, 'priceText', findPriceError),
  };

  function setValues(changes) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value, {
        shouldDirty: true,
        shouldValidate: Boolean(errors[name]),
      });
    }
  }

  return (
    <FormScreen
      form={form}
      title={`Edit ${appliance.applianceId}`}
      onSave={details =>
        saveDetails({ applianceUuid: appliance.id, form: details })
      }
    >
      <FormField form={form} name="description" label="Description" />
      <ExtraInfoFields values={values} errors={errors} onChange={setValues} />
    </FormScreen>
  );
}
