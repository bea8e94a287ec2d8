import { Banner } from '../../components';
import { PrintQueueBanner } from '../../components/labels/PrintQueueBanner';
import { RunFailureBanner } from '../../components/testing/RunFailureBanner';
import { StatedFailureBanner } from '../../components/testing/StatedFailureBanner';

export function QuickTestNotices({
  editor: { testDraft, outcome },
  tester,
  actions,
}) {
  const { errors } = actions;
  const errorMessage =
    errors.unsaved ?? errors.earlierFailure ?? errors.measurements;
  return (
    <>
      {errorMessage && <Banner tone="fail" message={errorMessage} />}
      <RunFailureBanner
        failure={tester.failure}
        canRetry={actions.canPass}
        onRetry={actions.runAndPass}
      />
      {tester.isInUse && tester.status === 'disconnected' && (
        <Banner
          tone="warning"
          icon="bluetoothOff"
          message="The tester is not connected. A run reconnects it first."
          actions={[
            { label: 'Test by hand instead', onPress: tester.switchToManual },
          ]}
        />
      )}
      <StatedFailureBanner statedFailure={testDraft.statedFailure} />
      {outcome.visualStatus === 'fail' && (
        <Banner
          tone="fail"
          message="The visual check failed. Tap Fail to finish this test."
        />
      )}
      <PrintQueueBanner />
    </>
  );
}
