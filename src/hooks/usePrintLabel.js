import { useNavigation } from '@react-navigation/native';
import { useNotifications } from '../context/NotificationProvider';
import { formatCount } from '../domain/text';
import { labelEndpoints } from '../store/endpoints/labels';
import { useCommand } from './useCommand';
import { useSetting } from './useSettings';

export function usePrintLabel() {
  const navigation = useNavigation();
  const { confirmAction, showToast } = useNotifications();
  const isPaired = useSetting('printerId') !== null;
  const printLabels = useCommand(
    labelEndpoints.printLabels,
    'Label not printed',
  );

  /** Prints the queue, with the label of `applianceUuid` if given, and offers a retry. */
  async function printLabel(applianceUuid) {
    const { data } = await printLabels(applianceUuid);
    if (!data) {
      return;
    }
    if (!data.failureMessage) {
      showToast('Sent to the printer');
      return;
    }
    const isConfirmed = await confirmAction({
      title: `${formatCount(data.queuedCount, 'label')} queued`,
      message: data.failureMessage,
      confirmLabel: isPaired ? 'Retry' : 'Pair a printer',
      cancelLabel: 'Later',
    });
    if (isConfirmed && isPaired) {
      await printLabel();
    } else if (isConfirmed) {
      navigation.navigate('Devices');
    }
  }

  /** Prints without a dialog, so that testing continues while the label waits. */
  async function printInBackground({ applianceUuid, applianceId }) {
    const { data } = await printLabels(applianceUuid);
    if (data?.failureMessage) {
      showToast(`${applianceId} saved, label queued`, {
        tone: 'warning',
        message: data.failureMessage,
      });
    }
  }

  return { printLabel, printInBackground };
}
