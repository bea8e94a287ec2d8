import {
  emitNativeEvent,
  nativeBluetooth,
  resetNativeBluetooth,
} from './support/nativeBluetooth';
import { createBluetooth } from '../../src/services/bluetooth';

const DEVICE_ID = 'A1';
const serviceUuid = '0000ffe0-0000-1000-8000-00805f9b34fb';
const characteristicUuid = '0000ffe1-0000-1000-8000-00805f9b34fb';
const bytes = Uint8Array.of(0x00, 0xff, 0x80);
const onDisconnect = jest.fn();
const onBytes = jest.fn();

async function openMonitoredConnection() {
  const connection = await createBluetooth().connect(DEVICE_ID, {
    onDisconnect,
  });
  connection.monitor({ serviceUuid, characteristicUuid }, onBytes);
  return connection;
}

function emitDisconnection(id = DEVICE_ID) {
  emitNativeEvent('DisconnectionEvent', [null, { id }]);
}

function emitNotification(error, characteristic) {
  const transactionId =
    nativeBluetooth.monitorCharacteristicForDevice.mock.lastCall[3];
  emitNativeEvent('ReadEvent', [error, characteristic, transactionId]);
}

beforeEach(() => {
  jest.clearAllMocks();
  resetNativeBluetooth();
});

test('connect sets a 10 s timeout', async () => {
  await openMonitoredConnection();

  expect(nativeBluetooth.connectToDevice).toHaveBeenCalledWith(DEVICE_ID, {
    timeout: 10000,
  });
});

test('serviceUuids are lower-case and full length', async () => {
  const connection = await openMonitoredConnection();

  expect(connection.serviceUuids).toEqual([serviceUuid]);
});

test('connect releases the link when service discovery fails', async () => {
  nativeBluetooth.servicesForDevice.mockRejectedValue(new Error('GATT 133'));

  await expect(openMonitoredConnection()).rejects.toThrow();

  expect(nativeBluetooth.cancelDeviceConnection).toHaveBeenCalledWith(
    DEVICE_ID,
  );
});

test.each([true, false])(
  'write sends base64 with withResponse %s',
  async withResponse => {
    const connection = await openMonitoredConnection();

    await connection.write({
      serviceUuid,
      characteristicUuid,
      bytes,
      withResponse,
    });

    expect(nativeBluetooth.writeCharacteristicForDevice).toHaveBeenCalledWith(
      DEVICE_ID,
      serviceUuid,
      characteristicUuid,
      'AP+A',
      withResponse,
      expect.any(String),
    );
  },
);

test('write rejects after the link is lost', async () => {
  const connection = await openMonitoredConnection();

  emitDisconnection();

  await expect(
    connection.write({ serviceUuid, characteristicUuid, bytes }),
  ).rejects.toThrow('is closed');
});

test('monitor decodes each notification', async () => {
  await openMonitoredConnection();

  emitNotification(null, { value: 'AP+A' });

  expect(onBytes.mock.calls).toEqual([[bytes]]);
});

test('monitor ignores a notification after the connection ends', async () => {
  const connection = await openMonitoredConnection();
  await connection.disconnect();

  emitNotification(null, { value: 'AP+A' });

  expect(onBytes).not.toHaveBeenCalled();
});

test('disconnect resolves when the link is already down', async () => {
  const connection = await openMonitoredConnection();
  nativeBluetooth.cancelDeviceConnection.mockRejectedValue(
    new Error('not connected'),
  );

  await expect(connection.disconnect()).resolves.toBeUndefined();
});

describe('onDisconnect', () => {
  test('is called once when the device and a monitor report the same loss', async () => {
    await openMonitoredConnection();

    emitDisconnection();
    emitNotification('{"errorCode":201}', null);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('is called when only a monitor fails', async () => {
    await openMonitoredConnection();

    emitNotification('{"errorCode":403}', null);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('is not called for another device', async () => {
    await openMonitoredConnection();

    emitDisconnection('B2');

    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('is not called for a requested disconnect', async () => {
    const connection = await openMonitoredConnection();

    await connection.disconnect();
    emitDisconnection();
    emitNotification('{"errorCode":2}', null);

    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('is not called for a failed connect', async () => {
    nativeBluetooth.connectToDevice.mockRejectedValue(new Error('timeout'));

    await expect(openMonitoredConnection()).rejects.toThrow();
    emitDisconnection();

    expect(onDisconnect).not.toHaveBeenCalled();
  });
});
