import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Button, Card, IconTile, Text } from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useCommand } from '../../hooks/useCommand';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSetting } from '../../hooks/useSettings';
import { deviceEndpoints } from '../../store/endpoints/devices';
import { ConnectionErrorBanner } from './ConnectionErrorBanner';
import { PairingSheet } from './PairingSheet';

const STATUS_BADGES = {
  connected: { icon: 'bluetooth', tone: 'pass', label: 'Connected' },
  connecting: { icon: 'bluetooth', tone: 'accent', label: 'Connecting…' },
  disconnected: {
    icon: 'bluetoothOff',
    tone: 'neutral',
    label: 'Not connected',
  },
};

/** `children` are extra actions for a paired device. */
export function DeviceCard({
  deviceKind,
  icon,
  tone,
  supportedModels,
  children,
}) {
  const { tw } = useTheme();
  const pairingSheet = useDisclosure();
  const device = {
    id: useSetting(`${deviceKind}Id`),
    name: useSetting(`${deviceKind}Name`),
  };
  const status = useSelector(state => state.devices.statuses[deviceKind]);
  const [connectDevice, { error }] =
    deviceEndpoints.connectDevice.useMutation();
  const forgetDevice = useCommand(deviceEndpoints.forgetDevice);
  const isPaired = device.id !== null;
  const isDisconnected = status === 'disconnected';

  return (
    <Card role="group" aria-label={deviceKind} style={tw`gap-3 p-3.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={icon} tone={tone} size={52} />
        <View style={tw`flex-1 items-start gap-1`}>
          <Text variant="title">
            {isPaired ? device.name : `No ${deviceKind} paired`}
          </Text>
          {isPaired ? (
            <Badge {...STATUS_BADGES[status]} />
          ) : (
            <Text variant="secondary">{supportedModels}</Text>
          )}
        </View>
      </View>
      {isPaired ? (
        <>
          {error && isDisconnected && <ConnectionErrorBanner error={error} />}
          {children}
          <View style={tw`flex-row gap-2`}>
            <Button
              variant="outline"
              isCompact
              label="Forget"
              onPress={() => forgetDevice(deviceKind)}
              style={tw`flex-1`}
            />
            {isDisconnected && (
              <Button
                isCompact
                label="Connect"
                onPress={() => connectDevice({ deviceKind, device })}
                style={tw`flex-1`}
              />
            )}
          </View>
        </>
      ) : (
        <Button
          icon="bluetooth"
          label={`Pair a ${deviceKind}`}
          onPress={pairingSheet.open}
        />
      )}
      {pairingSheet.isOpen && (
        <PairingSheet deviceKind={deviceKind} onClose={pairingSheet.close} />
      )}
    </Card>
  );
}
