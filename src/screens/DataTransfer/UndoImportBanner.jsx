import { useDispatch } from 'react-redux';
import { Banner } from '../../components';
import { useNotifications } from '../../context/NotificationProvider';
import { formatCount } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { useQueryData } from '../../hooks/useQueryData';
import { transferEndpoints } from '../../store/endpoints/transfer';
import { startApp } from '../../store/startupSlice';

export function UndoImportBanner() {
  const dispatch = useDispatch();
  const { confirmAction, showToast } = useNotifications();
  const summary = useQueryData(transferEndpoints.findImportToUndo);
  const undoImport = useCommand(
    transferEndpoints.undoImport,
    'Import not undone',
  );

  async function requestUndo() {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message: `Your records go back to how they were before it, without its ${formatCount(
        summary.testCount,
        'test',
      )}.`,
      confirmLabel: 'Undo it',
      isDestructive: true,
    });
    if (isConfirmed && !(await undoImport()).error) {
      await dispatch(startApp());
      showToast('Import undone');
    }
  }

  return summary ? (
    <Banner
      icon="fileImport"
      title={`Imported ${summary.fileName}`}
      message="You can undo this until you next change a record."
      actions={[{ label: 'Undo import', icon: 'undo', onPress: requestUndo }]}
    />
  ) : null;
}
