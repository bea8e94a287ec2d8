import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { fullUUID } from 'react-native-ble-plx';

/**
 * @typedef {object} BluetoothConnection
 * @property {string[]} serviceUuids In lower case and at full length.
 * @property {Function} write
 *   `write({ serviceUuid, characteristicUuid, bytes, withResponse })` sends a
 *   `Uint8Array` of at most 20 bytes.
 * @property {Function} monitor Synchronous.
 *   `monitor({ serviceUuid, characteristicUuid }, onBytes)` passes each
 *   notification on as a `Uint8Array` until the connection ends.
 * @property {() => Promise<void>} disconnect Never rejects.
 */

const CONNECT_TIMEOUT_MS = 10000;

async function cancelConnection(device) {
  try {
    await device.cancelConnection();
  } catch {
    // The library rejects when the link is already down.
  }
}

function createConnection(device, onDisconnect) {
  // Android's disconnect event has no cause, and each monitor reports the same
  // disconnect again, so isOpen decides whether an event is a new failure.
  let isOpen = true;
  const subscriptions = [device.onDisconnected(handleFailure)];

  async function disconnect() {
    if (isOpen) {
      isOpen = false;
      subscriptions.forEach(subscription => subscription.remove());
      await cancelConnection(device);
    }
  }

  function handleFailure() {
    if (isOpen) {
      disconnect();
      onDisconnect();
    }
  }

  async function write({
    serviceUuid,
    characteristicUuid,
    bytes,
    withResponse,
  }) {
    if (!isOpen) {
      throw new Error(`Connection to device ${device.id} is closed`);
    }
    const writeArguments = [serviceUuid, characteristicUuid, toBase64(bytes)];
    if (withResponse) {
      await device.writeCharacteristicWithResponseForService(...writeArguments);
    } else {
      await device.writeCharacteristicWithoutResponseForService(
        ...writeArguments,
      );
    }
  }

  function monitor({ serviceUuid, characteristicUuid }, onBytes) {
    const subscription = device.monitorCharacteristicForService(
      serviceUuid,
      characteristicUuid,
      (error, characteristic) => {
        if (error) {
          handleFailure();
        } else if (isOpen && characteristic.value) {
          onBytes(fromBase64(characteristic.value));
        }
      },
    );
    subscriptions.push(subscription);
  }

  return {
    serviceUuids: device.serviceUUIDs.map(fullUUID),
    write,
    monitor,
    disconnect,
  };
}

/** @returns {Promise<BluetoothConnection>} */
export async function openBluetoothConnection(manager, deviceId, onDisconnect) {
  const device = await manager.connectToDevice(deviceId, {
    timeout: CONNECT_TIMEOUT_MS,
  });
  try {
    return createConnection(
      await device.discoverAllServicesAndCharacteristics(),
      onDisconnect,
    );
  } catch (error) {
    await cancelConnection(device);
    throw error;
  }
}
