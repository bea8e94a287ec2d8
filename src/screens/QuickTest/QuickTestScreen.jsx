import { useRef } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  DeferredContent,
  Header,
  IconButton,
  Screen,
  ScrollContent,
} from '../../components';
import { LocationField } from '../../components/sites/LocationField';
import { SiteCaption } from '../../components/sites/SiteCaption';
import { ApplianceIdField } from '../../components/testing/ApplianceIdField';
import { CloseDraftButton } from '../../components/testing/CloseDraftButton';
import { DraftGate } from '../../components/testing/DraftGate';
import { NumberingOffer } from '../../components/testing/NumberingOffer';
import { RetestNotice } from '../../components/testing/RetestNotice';
import { RunProgress } from '../../components/testing/RunProgress';
import { TestTypeControl } from '../../components/testing/TestTypeControl';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useApplianceIdLookup } from '../../hooks/useApplianceIdLookup';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useTesterRun } from '../../hooks/useTesterRun';
import { CheckList } from './CheckList';
import { DescriptionTiles } from './DescriptionTiles';
import { FailureSheet } from './FailureSheet';
import { MissingInputSheet } from './MissingInputSheet';
import { OutcomeButtons } from './OutcomeButtons';
import { QuickTestNotices } from './QuickTestNotices';
import { RecentSaves } from './RecentSaves';
import { useQuickActions } from './useQuickActions';

function QuickTest({ testDraft }) {
  const { tw } = useTheme();
  const scrollRef = useRef(null);
  const lastSave = useSelector(state => state.recentSaves[0]);
  const tester = useTesterRun(testDraft);
  const editor = useDraftEditor(tester.displayedDraft);
  const commitId = useApplianceIdLookup(testDraft);
  const actions = useQuickActions({
    editor,
    tester,
    commitId,
    scrollToTop: () => scrollRef.current?.scrollTo({ y: 0 }),
  });
  const { errors, missingInput, failureSheet } = actions;
  const isRunning = tester.run !== null;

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
              onPress={actions.openFullFlow}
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
          <QuickTestNotices editor={editor} tester={tester} actions={actions} />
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

          <DeferredContent>
            <RecentSaves />
          </DeferredContent>
        </View>
      </ScrollContent>
      {failureSheet.isOpen && (
        <FailureSheet
          testDraft={testDraft}
          onSelect={actions.recordFailure}
          onClose={failureSheet.close}
        />
      )}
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
