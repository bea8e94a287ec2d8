import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, ListCard, ListRow, Section } from '../../components';
import { useNotifications } from '../../context/NotificationProvider';
import { formatTime } from '../../domain/dates';
import { getDisplayStatus, STATUS_LABELS } from '../../domain/outcome';
import { formatApplianceTitle, joinParts } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { savingEndpoints } from '../../store/endpoints/saving';

export function RecentSaves() {
  const navigation = useNavigation();
  const { confirmAction, showToast } = useNotifications();
  const recentSaves = useSelector(state => state.recentSaves);
  const undoSave = useCommand(savingEndpoints.undoSave, 'Not undone');

  // Always confirmed: the next row moves under the finger, so a double tap would delete it.
  async function requestUndo(save) {
    const { applianceId } = save.testRecord;
    const isConfirmed = await confirmAction({
      title: `Undo the test of ${applianceId}?`,
      message: save.isPrinted
        ? 'A label was printed for this test. Take it off the appliance first.'
        : 'The test is deleted, as if it had not been saved.',
      confirmLabel: save.isPrinted ? 'Label removed, undo' : 'Undo test',
      isDestructive: true,
    });
    if (isConfirmed && !(await undoSave(save)).error) {
      showToast(`${applianceId} undone`);
    }
  }

  return (
    recentSaves.length > 0 && (
      <Section title="Just saved">
        <ListCard>
          {recentSaves.map(save => {
            const { testRecord } = save;
            return (
              <ListRow
                key={testRecord.id}
                title={formatApplianceTitle(testRecord)}
                subtitle={joinParts(
                  STATUS_LABELS[getDisplayStatus(testRecord)],
                  formatTime(testRecord.testedAt),
                )}
                onPress={() =>
                  navigation.navigate('Review', { testId: testRecord.id })
                }
                actions={
                  <Button
                    variant="link"
                    isCompact
                    icon="undo"
                    label="Undo"
                    aria-label={`Undo ${testRecord.applianceId}`}
                    onPress={() => requestUndo(save)}
                  />
                }
              />
            );
          })}
        </ListCard>
      </Section>
    )
  );
}
