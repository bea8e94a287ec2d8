import { useController, useFieldArray, useForm } from 'react-hook-form';
import {
  Button,
  Card,
  Field,
  FormField,
  FormScreen,
  IconButton,
  ListRow,
  PickerSheet,
  Section,
  SegmentedControl,
} from '../../components';
import {
  createRule,
  requireText,
  VERBATIM_INPUT_PROPS,
} from '../../components/forms/formRules';
import { useTheme } from '../../context/ColorSchemeProvider';
import {
  MEASUREMENT_KIND_OPTIONS,
  MEASUREMENT_KINDS,
  TEST_TYPE_OPTIONS,
} from '../../domain/measurementKinds';
import { parseDecimal } from '../../domain/numbers';
import {
  findSequenceNameError,
  getDefaultSetup,
} from '../../domain/testSetups';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormCommand } from '../../hooks/useFormCommand';
import { deviceEndpoints } from '../../store/endpoints/devices';

const LIMIT_RULES = createRule(text =>
  text.trim() === '' || parseDecimal(text) ? null : 'Enter a number above 0',
);

const toStepFields = steps =>
  steps.map(({ kind, limit }) => ({ kind, limitText: String(limit ?? '') }));
const toSteps = stepFields =>
  stepFields.map(({ kind, limitText }) => ({
    kind,
    limit: parseDecimal(limitText),
  }));

export function TestSetupFormScreen({ route }) {
  const { setup } = route.params;
  const { tw } = useTheme();
  const kindPicker = useDisclosure();
  const form = useForm({
    defaultValues: { ...setup, steps: toStepFields(setup.steps) },
  });
  const { field: testTypeField } = useController({
    control: form.control,
    name: 'testType',
  });
  const steps = useFieldArray({ control: form.control, name: 'steps' });
  const saveSetup = useFormCommand(deviceEndpoints.saveTestSetup, { form });

  function selectTestType(testType) {
    if (testType !== testTypeField.value) {
      testTypeField.onChange(testType);
      steps.replace(toStepFields(getDefaultSetup(testType).steps));
    }
  }

  function renderStep({ id, kind }, index) {
    const { label, unit, bound } = MEASUREMENT_KINDS[kind];
    const removeButton = (
      <IconButton
        icon="trash"
        iconSize={20}
        color="textSecondary"
        label={`Remove ${label}`}
        disabled={steps.fields.length === 1}
        onPress={() => steps.remove(index)}
      />
    );
    return bound ? (
      <FormField
        key={id}
        form={form}
        name={`steps.${index}.limitText`}
        label={`${label}, ${bound} (${unit})`}
        placeholder="The appliance’s own limit"
        inputMode="decimal"
        rules={LIMIT_RULES}
        suffix={removeButton}
      />
    ) : (
      <Field key={id} label={label}>
        <Card style={tw`rounded-xl`}>
          <ListRow
            title="Must be Correct"
            titleVariant="input"
            actions={removeButton}
          />
        </Card>
      </Field>
    );
  }

  return (
    <FormScreen
      form={form}
      title={setup.id ? 'Edit Setup' : 'New Setup'}
      onSave={values => saveSetup({ ...values, steps: toSteps(values.steps) })}
    >
      <FormField
        form={form}
        name="name"
        label="Setup name"
        nextName="sequenceName"
        rules={requireText('Enter a name for the setup')}
      />
      <FormField
        form={form}
        name="sequenceName"
        label="Sequence name on the tester"
        hint="Capitals and spaces must match."
        rules={createRule(findSequenceNameError)}
        {...VERBATIM_INPUT_PROPS}
      />
      <Field label="Test type">
        <SegmentedControl
          label="Test type"
          options={TEST_TYPE_OPTIONS}
          value={testTypeField.value}
          onChange={selectTestType}
        />
      </Field>
      <Section title="Steps and limits">{steps.fields.map(renderStep)}</Section>
      <Button
        variant="outline"
        isCompact
        icon="plus"
        label="Add a step"
        onPress={kindPicker.open}
      />
      {kindPicker.isOpen && (
        <PickerSheet
          title="Add a step"
          options={MEASUREMENT_KIND_OPTIONS}
          onSelect={kind =>
            steps.append({ kind, limitText: '' }, { shouldFocus: false })
          }
          onClose={kindPicker.close}
        />
      )}
    </FormScreen>
  );
}
