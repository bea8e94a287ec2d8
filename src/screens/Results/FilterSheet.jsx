import { BottomSheet, Button, Field, SegmentedControl } from '../../components';
import { ScopeFields } from '../../components/records/ScopeFields';
import { TEST_TYPE_OPTIONS } from '../../domain/measurementKinds';
import { STATUS_LABELS } from '../../domain/outcome';

const STATUS_OPTIONS = ['pass', 'fail', 'visualOnly'].map(value => ({
  value,
  label: STATUS_LABELS[value],
}));
const CHOICES = [
  { field: 'status', label: 'Status', options: STATUS_OPTIONS },
  { field: 'testType', label: 'Test type', options: TEST_TYPE_OPTIONS },
];

export function FilterSheet({ filter, onChange, onClose }) {
  return (
    <BottomSheet
      title="Filters"
      footer={<Button label="Show results" onPress={onClose} />}
      onClose={onClose}
    >
      <ScopeFields filter={filter} onChange={onChange} />
      {CHOICES.map(({ field, label, options }) => (
        <Field key={field} label={label}>
          <SegmentedControl
            label={label}
            options={[{ value: '', label: 'Any' }, ...options]}
            value={filter[field] ?? ''}
            onChange={value => onChange({ [field]: value })}
          />
        </Field>
      ))}
    </BottomSheet>
  );
}
