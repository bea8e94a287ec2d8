import { ActionSheet } from '../../components';
import {
  completeAsElectricalFailure,
  completeAsVisualFailure,
} from '../../domain/draft/quickTest';
import { formatRowLabel } from '../../domain/measurements';

/** `onSelect` receives the transform that records the chosen failure. */
export function FailureSheet({
  testDraft: { measurements, visualMode },
  onSelect,
  onClose,
}) {
  const rowActions = measurements.map((row, rowIndex) => ({
    icon: 'gauge',
    tone: 'fail',
    title: formatRowLabel(measurements, rowIndex),
    subtitle: visualMode === 'basic' && 'The visual check passed',
    onPress: () =>
      onSelect(draft => completeAsElectricalFailure(draft, rowIndex)),
  }));

  return (
    <ActionSheet
      title="What failed?"
      subtitle="The other blank rows become Not Tested."
      actions={[
        {
          icon: 'eye',
          tone: 'fail',
          title: 'Visual check',
          onPress: () => onSelect(completeAsVisualFailure),
        },
        ...rowActions,
      ]}
      onClose={onClose}
    />
  );
}
