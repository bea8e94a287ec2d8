import { useController, useForm } from 'react-hook-form';
import { DateField, FormField, FormScreen } from '../../components';
import {
  CODE_INPUT_PROPS,
  requireText,
  trimValues,
} from '../../components/forms/formRules';
import { useServices } from '../../context/ServicesProvider';
import { addLocalMonths, getToday } from '../../domain/dates';
import { getCurrentInstrument } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

const USUAL_CALIBRATION_MONTHS = 12;
const EMPTY_INSTRUMENT = {
  make: '',
  model: '',
  serial: '',
  calibrationDate: null,
  calibrationDueDate: null,
};

export function InstrumentFormScreen({ route }) {
  const storedInstrument = route.params?.instrument;
  const { generateUuid } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const form = useForm({ defaultValues: storedInstrument ?? EMPTY_INSTRUMENT });
  const { field: calibrationField } = useController({
    control: form.control,
    name: 'calibrationDate',
  });
  const { field: dueField } = useController({
    control: form.control,
    name: 'calibrationDueDate',
  });

  function setCalibrationDate(localDate) {
    calibrationField.onChange(localDate);
    dueField.onChange(addLocalMonths(localDate, USUAL_CALIBRATION_MONTHS));
  }

  function saveInstrument(values) {
    const instrument = { id: generateUuid(), ...trimValues(values) };
    updateSettings({
      instruments: [
        instrument,
        ...settings.instruments.filter(({ id }) => id !== instrument.id),
      ],
      currentInstrumentId: (getCurrentInstrument(settings) ?? instrument).id,
    });
  }

  return (
    <FormScreen
      form={form}
      title={storedInstrument ? 'Edit Instrument' : 'New Instrument'}
      onSave={saveInstrument}
    >
      <FormField
        form={form}
        name="make"
        label="Make"
        nextName="model"
        rules={requireText('Enter the make')}
      />
      <FormField
        form={form}
        name="model"
        label="Model"
        nextName="serial"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="serial"
        label="Serial number"
        {...CODE_INPUT_PROPS}
      />
      <DateField
        label="Calibration date"
        value={calibrationField.value}
        maximumDate={getToday()}
        onChange={setCalibrationDate}
      />
      <DateField
        label="Calibration due"
        value={dueField.value}
        minimumDate={calibrationField.value}
        onChange={dueField.onChange}
      />
    </FormScreen>
  );
}
