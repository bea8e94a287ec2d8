import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Banner,
  Header,
  IconButton,
  Screen,
  ScrollContent,
} from '../../components';
import { PrintQueueBanner } from '../../components/labels/PrintQueueBanner';
import { LocationField } from '../../components/sites/LocationField';
import { SiteCaption } from '../../components/sites/SiteCaption';
import { ApplianceIdField } from '../../components/testing/ApplianceIdField';
import { CloseDraftButton } from '../../components/testing/CloseDraftButton';
import { DraftGate } from '../../components/testing/DraftGate';
import { NumberingOffer } from '../../components/testing/NumberingOffer';
import { RetestNotice } from '../../components/testing/RetestNotice';
import { RunFailureBanner } from '../../components/testing/RunFailureBanner';
import { RunProgress } from '../../components/testing/RunProgress';
import { StatedFailureBanner } from '../../components/testing/StatedFailureBanner';
import { TestTypeControl } from '../../components/testing/TestTypeControl';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useApplianceIdLookup } from '../../hooks/useApplianceIdLookup';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useTesterRun } from '../../hooks/useTesterRun';
import { CheckList } from './CheckList';
import { DescriptionTiles } from './DescriptionTiles';
import { MissingInputSheet } from './MissingInputSheet';
import { OutcomeButtons } from './OutcomeButtons';
import { RecentSaves } from './RecentSaves';
import { useQuickActions } from './useQuickActions';

function QuickTest({ testDraft }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const lastSave = useSelector(state => state.recentSaves[0]);
  const tester = useTesterRun(testDraft);
  const editor = useDraftEditor(tester.displayedDraft);
  const commitId = useApplianceIdLookup(testDraft);
  const actions = useQuickActions({
    editor,
    tester,
    commitId,
    onAttention: () => scrollRef.current?.scrollTo({ y: 0 }),
  });
  const { errors, missingInput } = actions;
  const isRunning = tester.run !== null;
  const blockingMessage = errors.earlierFailure ?? errors.measurements;

  return (
    <Screen
      header={
        <Header
          title="Quick Test"
          leftAction={
            <CloseDraftButton testDraft={testDraft} disabled={isRunning} />
          }
          rightAction={
            <IconButton
              icon="listChecks"
              label="Open the full test"
              disabled={isRunning}
              onPress={() =>
                navigation.navigate('NewTest', { isFromQuickTest: true })
              }
            />
          }
        />
      }
      footer={
        isRunning ? (
          <RunProgress tester={tester} />
        ) : (
          <OutcomeButtons testDraft={testDraft} actions={actions} />
        )
      }
    >
      <ScrollContent ref={scrollRef}>
        <View style={tw.style('gap-3', isRunning && 'pointer-events-none')}>
          <RunFailureBanner
            failure={tester.failure}
            canRetry={actions.canPass}
            onRetry={actions.runAndPass}
          />
          {actions.isTesterMissing && (
            <Banner
              tone="warning"
              icon="bluetoothOff"
              message="The tester is not connected. A run reconnects it first."
              actions={[
                {
                  label: 'Test by hand instead',
                  onPress: tester.switchToManual,
                },
              ]}
            />
          )}
          <StatedFailureBanner statedFailure={testDraft.statedFailure} />
          {editor.outcome.visualStatus === 'fail' && (
            <Banner
              tone="fail"
              message="The visual check failed. Tap Fail to finish this test."
            />
          )}
          {blockingMessage && <Banner tone="fail" message={blockingMessage} />}
          <SiteCaption siteId={testDraft.siteId} />
          <ApplianceIdField
            editor={editor}
            error={errors.applianceId}
            onCommit={commitId}
          />
          {lastSave && !testDraft.applianceUuid && (
            <NumberingOffer save={lastSave} />
          )}
          <RetestNotice editor={editor} />
          <LocationField
            siteId={testDraft.siteId}
            value={testDraft.locationName}
            onChange={locationName => editor.updateDraft({ locationName })}
          />
          <DescriptionTiles testDraft={testDraft} error={errors.description} />
          <TestTypeControl editor={editor} error={errors.testType} />
          <CheckList
            editor={editor}
            setup={actions.usesTester ? tester.setup : null}
            onEditPeriods={() => missingInput.open({ field: 'retestPeriods' })}
          />
          <PrintQueueBanner />
          <RecentSaves />
        </View>
      </ScrollContent>
      {missingInput.isOpen && (
        <MissingInputSheet
          editor={editor}
          {...missingInput.value}
          onClose={missingInput.close}
        />
      )}
    </Screen>
  );
}

export function QuickTestScreen() {
  return (
    <DraftGate title="Quick Test">
      {testDraft => <QuickTest testDraft={testDraft} />}
    </DraftGate>
  );
}
