import { useSelector } from 'react-redux';
import { BottomSheet, ListCard, ListRow, ProgressDialog } from '..';
import { useNotifications } from '../../context/NotificationProvider';
import { getCurrentInstant } from '../../domain/dates';
import { useCommand, useLongCommand } from '../../hooks/useCommand';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSettings } from '../../hooks/useSettings';
import { transferEndpoints } from '../../store/endpoints/transfer';
import { WifiSetupSheet } from './WifiSetupSheet';

/**
 * Asks where a file should go, creates it with the mutation `endpoint` and its
 * `options`, and delivers it. `onDelivered(startedAt)` follows a success.
 */
export function FileDelivery({
  title,
  subtitle,
  endpoint,
  options,
  onDelivered,
  onClose,
}) {
  const { showToast } = useNotifications();
  const { wifiAddress, wifiUserName } = useSettings();
  const wifi = useSelector(state => state.wifi);
  const wifiSetup = useDisclosure();
  const [createFile, creationTask] = useLongCommand(
    endpoint,
    'File not created',
  );
  const [sendOverWifi, sendingTask] = useLongCommand(
    transferEndpoints.sendOverWifi,
    'File not sent',
  );
  const shareFile = useCommand(transferEndpoints.shareFile, 'File not shared');
  const saveFile = useCommand(transferEndpoints.saveFile, 'File not saved');
  const needsWifiDetails =
    !wifiAddress ||
    Boolean(wifiUserName && !wifi.password) ||
    wifi.failureMessage !== null;

  async function deliverFile(sendFile, successTitle) {
    const startedAt = getCurrentInstant();
    const { data: file } = await createFile(options);
    if (file && (await sendFile(file)).data) {
      onClose();
      onDelivered?.(startedAt);
      showToast(successTitle, { message: file.name });
    }
  }

  const deliverOverWifi = () =>
    deliverFile(file => sendOverWifi({ file }), 'Sent over Wi-Fi');

  return (
    <>
      <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
        <ListCard>
          <ListRow
            icon="share"
            title="Share"
            subtitle="Email, cloud storage or another app"
            onPress={() =>
              deliverFile(shareFile, 'Handed to the app you chose')
            }
          />
          <ListRow
            icon="cable"
            tone="purple"
            title="Save to a folder"
            subtitle="Then copy it to a PC by cable"
            onPress={() => deliverFile(saveFile, 'File saved')}
          />
          <ListRow
            icon="wifi"
            tone="cyan"
            title="Send over Wi-Fi"
            subtitle={wifiAddress || 'Not set up yet'}
            onPress={needsWifiDetails ? wifiSetup.open : deliverOverWifi}
          />
        </ListCard>
      </BottomSheet>
      {wifiSetup.isOpen && (
        <WifiSetupSheet
          submitLabel="Send"
          onSaved={deliverOverWifi}
          onClose={wifiSetup.close}
        />
      )}
      <ProgressDialog title="Preparing the file" task={creationTask} />
      <ProgressDialog
        title={wifi.phase === 'sending' ? 'Sending' : 'Checking the connection'}
        task={sendingTask}
      />
    </>
  );
}
