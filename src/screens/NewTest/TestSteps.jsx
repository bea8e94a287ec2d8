import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { Header, IconButton, Screen, ScrollContent } from '../../components';
import { RunProgress } from '../../components/testing/RunProgress';
import { formatApplianceTitle } from '../../domain/text';
import { useApplianceIdLookup } from '../../hooks/useApplianceIdLookup';
import { useBackButton } from '../../hooks/useBackButton';
import { useTesterRun } from '../../hooks/useTesterRun';
import { ApplianceStep } from './ApplianceStep';
import { ElectricalStep } from './ElectricalStep';
import { FinishStep } from './FinishStep';
import { PhotoEditor } from './PhotoEditor';
import { StepBar } from './StepBar';
import { StepButtons } from './StepButtons';
import { useDraftPhotos } from './useDraftPhotos';
import { useStepNavigation } from './useStepNavigation';
import { VisualStep } from './VisualStep';

/** The four steps of a new test or of an edit. */
export function TestSteps({
  title,
  editor,
  closeAction,
  firstStepAction,
  onSave,
}) {
  const { testDraft } = editor;
  const { step } = testDraft;
  const scrollRef = useRef(null);
  const commitId = useApplianceIdLookup(testDraft);
  const tester = useTesterRun(testDraft);
  const photos = useDraftPhotos(editor);
  const { stepIndex, goToStep, validateAllSteps, errors } = useStepNavigation(
    editor,
    {
      commitId,
      onBlocked: () => scrollRef.current?.scrollTo({ y: 0 }),
    },
  );
  const isFirstStep = stepIndex === 0;
  const isRunning = tester.run !== null;
  const goToPreviousStep = () => goToStep(stepIndex - 1);
  useBackButton(goToPreviousStep, useIsFocused() && !isFirstStep && !isRunning);

  const header = (
    <Header
      title={
        isFirstStep
          ? title
          : formatApplianceTitle({
              ...testDraft,
              applianceId: testDraft.idText,
            })
      }
      leftAction={
        isFirstStep ? (
          closeAction
        ) : (
          <IconButton
            icon="arrowLeft"
            label="Previous step"
            disabled={isRunning}
            onPress={goToPreviousStep}
          />
        )
      }
      rightAction={
        <>
          {isFirstStep && firstStepAction}
          <IconButton
            icon="camera"
            label="Take photo"
            isUnavailable={photos.isCameraBlocked}
            disabled={isRunning}
            onPress={photos.takePhoto}
          />
        </>
      }
    >
      <StepBar stepIndex={stepIndex} disabled={isRunning} onSelect={goToStep} />
    </Header>
  );
  const footer = isRunning ? (
    <RunProgress tester={tester} />
  ) : (
    <StepButtons
      editor={editor}
      stepIndex={stepIndex}
      onStep={goToStep}
      onSave={async () => (await validateAllSteps()) && onSave()}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent key={step} ref={scrollRef}>
        {step === 'Appliance' && (
          <ApplianceStep
            editor={editor}
            errors={errors}
            onCommitId={commitId}
          />
        )}
        {step === 'Visual' && <VisualStep editor={editor} errors={errors} />}
        {step === 'Electrical' && (
          <ElectricalStep
            editor={{ ...editor, testDraft: tester.displayedDraft }}
            errors={errors}
            tester={tester}
          />
        )}
        {step === 'Finish' && (
          <FinishStep editor={editor} errors={errors} photos={photos} />
        )}
      </ScrollContent>
      {photos.editedPhoto && (
        <PhotoEditor
          photo={photos.editedPhoto}
          onSave={photos.savePhoto}
          onDelete={photos.deletePhoto}
          onClose={photos.closeEditor}
        />
      )}
    </Screen>
  );
}
