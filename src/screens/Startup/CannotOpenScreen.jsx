import { useDispatch, useSelector } from 'react-redux';
import { EmptyState, Screen, ScrollContent } from '../../components';
import { RestoreOptions } from '../../components/transfer/RestoreOptions';
import { useCommand } from '../../hooks/useCommand';
import { transferEndpoints } from '../../store/endpoints/transfer';
import { startApp } from '../../store/startupSlice';

export function CannotOpenScreen() {
  const dispatch = useDispatch();
  const { userMessage } = useSelector(state => state.startup.error);
  const exportDatabaseFile = useCommand(
    transferEndpoints.exportDatabaseFile,
    'File not exported',
  );
  const shareFile = useCommand(transferEndpoints.shareFile, 'File not shared');

  async function exportDamagedFile() {
    const { data: file } = await exportDatabaseFile();
    if (file) {
      await shareFile(file);
    }
  }

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="database"
          tone="fail"
          title="Plugmark cannot start"
          message={
            userMessage ??
            'Your records could not be opened. Nothing has been deleted.'
          }
          actions={[
            {
              label: 'Retry',
              icon: 'retry',
              onPress: () => dispatch(startApp()),
            },
            {
              label: 'Export the file as it is',
              icon: 'share',
              onPress: exportDamagedFile,
            },
          ]}
        />
        <RestoreOptions />
      </ScrollContent>
    </Screen>
  );
}
