import { View } from 'react-native';
import { Button, Card, Chip, Icon, PickerSheet, Text } from '../../components';
import { RunFailureBanner } from '../../components/testing/RunFailureBanner';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useNotifications } from '../../context/NotificationProvider';
import { hasElectricalResults } from '../../domain/draft/draftMeasurements';
import { applySetup } from '../../domain/draft/testerRun';
import { TEST_TYPES } from '../../domain/measurementKinds';
import { getDefaultSetup } from '../../domain/testSetups';
import { useDisclosure } from '../../hooks/useDisclosure';

const STATUS_TEXTS = {
  connected: 'Tester connected',
  connecting: 'Connecting to the tester…',
  disconnected: 'Tester not connected',
};

const getSetupKey = setup => setup.id ?? setup.testType;

export function TesterCard({
  editor: { testDraft, updateDraft, outcome },
  tester,
}) {
  const { tw } = useTheme();
  const { confirmAction } = useNotifications();
  const picker = useDisclosure();
  const { setup, lastSetup, status, failure, startRun } = tester;
  const setups = [
    ...tester.customSetups,
    ...Object.keys(TEST_TYPES).map(getDefaultSetup),
  ];
  const canRun = outcome.visualStatus === 'pass' && tester.run === null;

  async function selectSetup(setupKey) {
    const isConfirmed =
      !hasElectricalResults(testDraft) ||
      (await confirmAction({
        title: 'Change the setup?',
        message: 'Its rows start blank, so the readings so far are cleared.',
        confirmLabel: 'Change setup',
      }));
    if (isConfirmed) {
      updateDraft(draft =>
        applySetup(
          draft,
          setups.find(other => getSetupKey(other) === setupKey),
        ),
      );
    }
  }

  return (
    <>
      <RunFailureBanner
        failure={failure}
        canRetry={canRun}
        onRetry={() => startRun(failure.isRepeat ? null : setup)}
      />
      <Card style={tw`gap-2 px-3.5 pt-2.5 pb-3`}>
        <View style={tw`flex-row items-center gap-2`}>
          <Icon
            name="bluetooth"
            size={16}
            color={status === 'connected' ? 'pass' : 'textSecondary'}
          />
          <Text variant="secondary" style={tw`flex-1`}>
            {testDraft.source === 'tester'
              ? 'Tester readings received'
              : STATUS_TEXTS[status]}
          </Text>
          <Chip
            label={`Setup: ${setup?.name ?? 'none'}`}
            trailingIcon="chevronDown"
            onPress={picker.open}
            style={tw`max-w-44`}
          />
        </View>
        <View style={tw`flex-row gap-2`}>
          <Button
            variant="tonal"
            icon="play"
            label="Run"
            disabled={!canRun || !setup}
            onPress={() => startRun(setup)}
            style={tw`grow-[3]`}
          />
          <Button
            variant="outline"
            icon="repeat"
            label="Repeat Last"
            detail={lastSetup?.name}
            disabled={!canRun || !lastSetup}
            onPress={() => startRun(null)}
            style={tw`shrink grow`}
          />
        </View>
      </Card>
      {picker.isOpen && (
        <PickerSheet
          title="Test setup"
          options={setups.map(option => ({
            value: getSetupKey(option),
            label: option.name,
            subtitle: `Runs “${option.sequenceName}”`,
          }))}
          value={setup && getSetupKey(setup)}
          onSelect={selectSetup}
          onClose={picker.close}
        />
      )}
    </>
  );
}
