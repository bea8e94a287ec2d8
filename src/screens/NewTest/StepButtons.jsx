import { Button } from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { STEPS } from '../../domain/draft/testDraft';

/** A new test saves from its last step, and an edit from any. */
export function StepButtons({
  editor: { testDraft, isHistoryLoaded },
  stepIndex,
  onStep,
  onSave,
}) {
  const { tw } = useTheme();
  const isLastStep = stepIndex === STEPS.length - 1;
  const canSave = isLastStep || testDraft.mode === 'edit';
  const nextProps = canSave
    ? { variant: 'outline' }
    : { trailingIcon: 'arrowRight', style: tw`flex-1` };

  return (
    <>
      {stepIndex > 0 && (
        <Button
          variant="outline"
          label="Back"
          onPress={() => onStep(stepIndex - 1)}
        />
      )}
      {!isLastStep && (
        <Button
          label="Next"
          onPress={() => onStep(stepIndex + 1)}
          {...nextProps}
        />
      )}
      {canSave && (
        <Button
          icon="check"
          label="Save"
          disabled={!isHistoryLoaded}
          onPress={onSave}
          style={tw`flex-1`}
        />
      )}
    </>
  );
}
