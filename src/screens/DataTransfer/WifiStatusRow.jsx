import { useSelector } from 'react-redux';
import { ListRow } from '../../components';
import { WifiSetupSheet } from '../../components/transfer/WifiSetupSheet';
import { formatDateTime } from '../../domain/dates';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSettings } from '../../hooks/useSettings';

function describeStatus({ wifiAddress, lastWifiTransferAt }, failureMessage) {
  if (!wifiAddress) {
    return 'Not set up';
  }
  if (failureMessage) {
    return `Failed: ${failureMessage}`;
  }
  return lastWifiTransferAt
    ? `Sent ${formatDateTime(lastWifiTransferAt)}`
    : `Nothing sent yet to ${wifiAddress}`;
}

export function WifiStatusRow() {
  const setupSheet = useDisclosure();
  const settings = useSettings();
  const failureMessage = useSelector(state => state.wifi.failureMessage);
  return (
    <>
      <ListRow
        icon="wifi"
        tone={failureMessage ? 'fail' : 'cyan'}
        title="Wi-Fi transfer"
        subtitle={describeStatus(settings, failureMessage)}
        onPress={setupSheet.open}
      />
      {setupSheet.isOpen && <WifiSetupSheet onClose={setupSheet.close} />}
    </>
  );
}
