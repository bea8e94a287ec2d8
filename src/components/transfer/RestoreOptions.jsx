import { ListCard, ListRow, ProgressDialog, Section } from '..';
import { formatRelativeDate, formatTime } from '../../domain/dates';
import { useCommand, useLongCommand } from '../../hooks/useCommand';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useQueryData } from '../../hooks/useQueryData';
import { transferEndpoints } from '../../store/endpoints/transfer';
import { RestoreSheet } from './RestoreSheet';

const SNAPSHOT_ROWS = {
  daily: { icon: 'history', title: 'Daily copy' },
  migration: { icon: 'history', title: 'Before an app update' },
  beforeRestore: { icon: 'undo', title: 'Undo the restore' },
};

export function RestoreOptions() {
  const restoreSheet = useDisclosure();
  const snapshots = useQueryData(transferEndpoints.listSnapshots) ?? [];
  const pickFile = useCommand(transferEndpoints.pickFile, 'File not opened');
  const [inspectBackup, inspectionTask] = useLongCommand(
    transferEndpoints.inspectBackup,
    'This cannot be restored',
  );

  async function inspectSource(source) {
    const { data: candidate } = await inspectBackup(source);
    if (candidate) {
      restoreSheet.open(candidate);
    }
  }

  async function chooseBackupFile() {
    const { data: pickedFile } = await pickFile();
    if (pickedFile) {
      await inspectSource({ pickedFile });
    }
  }

  return (
    <Section title="Restore">
      <ListCard>
        <ListRow
          icon="fileImport"
          tone="orange"
          title="Restore from a file"
          subtitle="A backup or database file, from iPhone or Android"
          onPress={chooseBackupFile}
        />
        {snapshots.map(({ id, kind, createdAt }) => (
          <ListRow
            key={id}
            tone="neutral"
            {...SNAPSHOT_ROWS[kind]}
            subtitle={`${formatRelativeDate(createdAt)}, ${formatTime(
              createdAt,
            )}`}
            onPress={() => inspectSource({ snapshotId: id })}
          />
        ))}
      </ListCard>
      <ProgressDialog title="Checking the backup" task={inspectionTask} />
      {restoreSheet.isOpen && (
        <RestoreSheet
          candidate={restoreSheet.value}
          onClose={restoreSheet.close}
        />
      )}
    </Section>
  );
}
