import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import {
  BottomSheet,
  Button,
  EmptyState,
  ListCard,
  ListRow,
} from '../../components';
import { deviceEndpoints } from '../../store/endpoints/devices';
import { ConnectionErrorBanner } from './ConnectionErrorBanner';
import { useDeviceScan } from './useDeviceScan';

const STRONG_SIGNAL_DBM = -70;

export function PairingSheet({ deviceKind, onClose }) {
  const scan = useDeviceScan(deviceKind);
  const [connectDevice, connection] =
    deviceEndpoints.connectDevice.useMutation();
  const [selectedId, setSelectedId] = useState(null);
  const error = scan.error ?? connection.error;

  async function pairDevice(device) {
    scan.stop();
    setSelectedId(device.id);
    if (!(await connectDevice({ deviceKind, device })).error) {
      onClose();
    }
  }

  function restartScan() {
    connection.reset();
    scan.restart();
  }

  function renderDevice(device) {
    const isConnecting = connection.isLoading && device.id === selectedId;
    const signalText =
      device.rssi > STRONG_SIGNAL_DBM ? 'Strong signal' : 'Weak signal';
    return (
      <ListRow
        key={device.id}
        icon="bluetooth"
        title={device.name}
        subtitle={isConnecting ? 'Connecting…' : signalText}
        accessory={
          isConnecting ? (
            <ActivityIndicator aria-label="Connecting" />
          ) : undefined
        }
        disabled={connection.isLoading && !isConnecting}
        onPress={() => pairDevice(device)}
      />
    );
  }

  return (
    <BottomSheet
      title={`Pair a ${deviceKind}`}
      subtitle="Switch it on and keep it near the phone."
      footer={
        !scan.isScanning && (
          <Button
            variant="outline"
            icon="retry"
            label="Search again"
            disabled={connection.isLoading}
            onPress={restartScan}
          />
        )
      }
      onClose={onClose}
    >
      {error && <ConnectionErrorBanner error={error} />}
      {scan.devices.length > 0 && (
        <ListCard>{scan.devices.map(renderDevice)}</ListCard>
      )}
      {scan.isScanning && (
        <ListRow
          title="Searching…"
          titleVariant="body"
          accessory={<ActivityIndicator aria-label="Searching" />}
        />
      )}
      {!scan.isScanning && !error && scan.devices.length === 0 && (
        <EmptyState
          icon="bluetoothOff"
          title="No devices found"
          message="Check that it is on, charged and not connected to another phone."
        />
      )}
    </BottomSheet>
  );
}
