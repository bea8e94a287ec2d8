import { useDispatch } from 'react-redux';
import { Banner, BottomSheet, Button, DetailCard, ProgressDialog } from '..';
import { useNotifications } from '../../context/NotificationProvider';
import { formatDate } from '../../domain/dates';
import { formatCount, formatInteger } from '../../domain/text';
import { useCommand, useLongCommand } from '../../hooks/useCommand';
import { transferEndpoints } from '../../store/endpoints/transfer';
import { startApp } from '../../store/startupSlice';

export function RestoreSheet({ candidate, onClose }) {
  const dispatch = useDispatch();
  const { showToast } = useNotifications();
  const [commitRestore, restoreTask] = useLongCommand(
    transferEndpoints.commitRestore,
    'Not restored',
  );
  const discardCandidate = useCommand(
    transferEndpoints.discardRestoreCandidate,
  );
  const { contents } = candidate;

  async function restoreRecords() {
    if (
      !(await commitRestore({ candidate })).error &&
      !(await dispatch(startApp())).error
    ) {
      showToast('Records restored', {
        message: 'You can undo this in Data Transfer.',
      });
    }
  }

  function cancelRestore() {
    onClose();
    discardCandidate(candidate);
  }

  return (
    <>
      <BottomSheet
        title="Restore these records?"
        subtitle="They replace the records on this phone, which are kept so that you can undo it."
        footer={
          <Button
            variant="danger"
            label="Replace my records"
            onPress={restoreRecords}
          />
        }
        onClose={cancelRestore}
      >
        {contents.lostTestCount > 0 && (
          <Banner
            tone="warning"
            message={`This copy lacks ${formatCount(
              contents.lostTestCount,
              'test',
            )} that the phone has now.`}
          />
        )}
        {contents.missingPhotoCount > 0 && (
          <Banner
            tone="warning"
            icon="imageOff"
            message={`This copy lacks ${formatCount(
              contents.missingPhotoCount,
              'photo',
            )}. Only a full backup holds photos.`}
          />
        )}
        <DetailCard
          details={{
            Customers: formatInteger(contents.customerCount),
            Sites: formatInteger(contents.siteCount),
            Appliances: formatInteger(contents.applianceCount),
            Tests: formatInteger(contents.testCount),
            Photos: formatInteger(contents.photoCount),
            Signatures: formatInteger(contents.signatureCount),
            Certificates: formatInteger(contents.reportCount),
            'Latest test':
              contents.latestTestedAt && formatDate(contents.latestTestedAt),
          }}
        />
      </BottomSheet>
      <ProgressDialog
        title="Restoring"
        task={restoreTask}
        isCancellable={false}
      />
    </>
  );
}
