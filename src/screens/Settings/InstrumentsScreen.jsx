import {
  ActionSheet,
  Badge,
  Button,
  Card,
  EmptyState,
  Header,
  ListRow,
  Screen,
  ScrollContent,
} from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useNotifications } from '../../context/NotificationProvider';
import { formatDate } from '../../domain/dates';
import { findCalibrationWarning } from '../../domain/reminders';
import { formatInstrumentName } from '../../domain/settings';
import { joinParts } from '../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

export function InstrumentsScreen({ navigation }) {
  const { tw } = useTheme();
  const { confirmAction } = useNotifications();
  const { instruments, currentInstrumentId } = useSettings();
  const updateSettings = useUpdateSettings();
  const menu = useDisclosure();

  async function removeInstrument(instrument) {
    const title = `Remove ${formatInstrumentName(instrument)}?`;
    if (
      await confirmAction({
        title,
        message: 'Saved tests keep their own copy of its details.',
        confirmLabel: 'Remove',
        isDestructive: true,
      })
    ) {
      updateSettings({
        instruments: instruments.filter(({ id }) => id !== instrument.id),
      });
    }
  }

  function listActions(instrument) {
    return [
      instrument.id !== currentInstrumentId && {
        icon: 'check',
        tone: 'pass',
        title: 'Make current',
        onPress: () => updateSettings({ currentInstrumentId: instrument.id }),
      },
      {
        icon: 'pencil',
        title: 'Edit',
        onPress: () => navigation.navigate('InstrumentForm', { instrument }),
      },
      {
        icon: 'trash',
        tone: 'fail',
        title: 'Remove instrument',
        onPress: () => removeInstrument(instrument),
      },
    ];
  }

  return (
    <Screen
      header={<Header title="Test Instruments" />}
      footer={
        <Button
          icon="plus"
          label="Add instrument"
          onPress={() => navigation.navigate('InstrumentForm')}
          style={tw`flex-1`}
        />
      }
    >
      <ScrollContent>
        {instruments.length === 0 && (
          <EmptyState
            icon="gauge"
            title="No instruments yet"
            message="Add your tester, and each test records its serial number and calibration."
          />
        )}
        {instruments.map(instrument => (
          <Card
            key={instrument.id}
            tone={findCalibrationWarning(instrument) ? 'warning' : undefined}
          >
            <ListRow
              icon="gauge"
              tone="cyan"
              title={formatInstrumentName(instrument)}
              subtitle={joinParts(
                instrument.serial,
                instrument.calibrationDueDate &&
                  `calibration due ${formatDate(
                    instrument.calibrationDueDate,
                  )}`,
              )}
              accessory={
                instrument.id === currentInstrumentId ? (
                  <Badge icon="check" tone="pass" label="Current" />
                ) : undefined
              }
              onPress={() => menu.open(instrument)}
            />
          </Card>
        ))}
      </ScrollContent>
      {menu.isOpen && (
        <ActionSheet
          title={formatInstrumentName(menu.value)}
          actions={listActions(menu.value)}
          onClose={menu.close}
        />
      )}
    </Screen>
  );
}
