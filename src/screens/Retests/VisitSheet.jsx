import {
  BottomSheet,
  Button,
  DateField,
  Field,
  SegmentedControl,
} from '../../components';
import { getToday } from '../../domain/dates';
import { DUE_WINDOW_DAYS } from '../../domain/dueDates';
import { VISIT_SCOPE_LABELS, VISIT_TIMEOUT_DAYS } from '../../domain/visits';
import { useCommand } from '../../hooks/useCommand';
import { retestEndpoints } from '../../store/endpoints/retests';

const SCOPE_OPTIONS = Object.entries(VISIT_SCOPE_LABELS).map(
  ([value, label]) => ({ value, label }),
);

export function VisitSheet({ siteId, visit, onClose }) {
  const updateVisit = useCommand(
    retestEndpoints.updateVisit,
    'Visit not changed',
  );
  return (
    <BottomSheet
      title="This visit"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Field
        label="Covers"
        hint={`Due means overdue, due within ${DUE_WINDOW_DAYS} days, failed or never tested.`}
      >
        <SegmentedControl
          label="Covers"
          options={SCOPE_OPTIONS}
          value={visit.scope}
          onChange={scope => updateVisit({ siteId, scope })}
        />
      </Field>
      <DateField
        label="Started"
        hint={`Tests from this date count as done. A visit ends after ${VISIT_TIMEOUT_DAYS} days without a test.`}
        value={visit.startDate}
        maximumDate={getToday()}
        onChange={startDate => updateVisit({ siteId, startDate })}
      />
    </BottomSheet>
  );
}
