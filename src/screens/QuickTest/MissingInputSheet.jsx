import { BottomSheet, Button } from '../../components';
import { RetestPeriodFields } from '../../components/testing/RetestPeriodFields';
import { VisualQuestionList } from '../../components/testing/VisualQuestionList';

/** Asks for the visual answers or the retest periods, then calls `onContinue`. */
export function MissingInputSheet({ editor, field, onContinue, onClose }) {
  const { testDraft, outcome } = editor;
  const isVisual = field === 'visual';
  const isComplete = isVisual
    ? outcome.visualStatus !== null
    : Boolean(testDraft.visualRetestMonths && testDraft.electricalRetestMonths);

  function closeAndContinue() {
    onClose();
    return onContinue?.();
  }

  return (
    <BottomSheet
      title={isVisual ? 'Visual inspection' : 'Retest periods'}
      subtitle={
        !isVisual && 'The next appliances at this site start with these.'
      }
      footer={
        <Button
          label={onContinue ? 'Continue' : 'Done'}
          disabled={!isComplete}
          onPress={closeAndContinue}
        />
      }
      onClose={onClose}
    >
      {isVisual ? (
        <VisualQuestionList editor={editor} />
      ) : (
        <RetestPeriodFields editor={editor} />
      )}
    </BottomSheet>
  );
}
