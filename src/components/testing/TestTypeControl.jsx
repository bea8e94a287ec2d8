import { Field, SegmentedControl } from '..';
import { useNotifications } from '../../context/NotificationProvider';
import {
  changeTestType,
  listRowsDroppedByType,
} from '../../domain/draft/draftMeasurements';
import {
  formatTestType,
  MEASUREMENT_KINDS,
  TEST_TYPE_OPTIONS,
} from '../../domain/measurementKinds';
import { formatResult } from '../../domain/measurements';

export function TestTypeControl({ editor: { testDraft, updateDraft }, error }) {
  const { confirmAction } = useNotifications();

  function confirmDroppedResults(testType) {
    const results = listRowsDroppedByType(testDraft, testType)
      .filter(({ result }) => result)
      .map(
        row => `${MEASUREMENT_KINDS[row.kind].label} (${formatResult(row)})`,
      );
    return (
      results.length === 0 ||
      confirmAction({
        title: `Change to ${formatTestType(testType)}?`,
        message: `This removes ${results.join(' and ')}.`,
        confirmLabel: 'Change type',
      })
    );
  }

  async function selectTestType(testType) {
    if (
      testType !== testDraft.testType &&
      (await confirmDroppedResults(testType))
    ) {
      updateDraft(draft => changeTestType(draft, testType));
    }
  }

  return (
    <Field
      error={error}
      hint={
        !testDraft.testType &&
        'The register did not give this appliance’s class. Choose it once.'
      }
    >
      <SegmentedControl
        label="Test type"
        options={TEST_TYPE_OPTIONS}
        value={testDraft.testType}
        onChange={selectTestType}
      />
    </Field>
  );
}
