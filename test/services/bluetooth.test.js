import {
  emitNativeEvent,
  nativeBluetooth,
  resetNativeBluetooth,
} from './support/nativeBluetooth';
import { PermissionsAndroid } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createBluetooth } from '../../src/services/bluetooth';
import { setPlatform } from './support/setPlatform';

const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
  PermissionsAndroid.PERMISSIONS;

let bluetooth;

beforeEach(() => {
  resetNativeBluetooth();
  BleManager.sharedInstance = null;
  bluetooth = createBluetooth();
});

test('createBluetooth does not create the client that shows the iOS prompt', () => {
  expect(nativeBluetooth.createClient).not.toHaveBeenCalled();
});

describe('requestAccess', () => {
  test.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'poweredOff'],
    ['Unsupported', 'unsupported'],
    ['Unauthorized', 'denied'],
  ])('maps state %s to %s', async (adapterState, expectedStatus) => {
    nativeBluetooth.state.mockResolvedValue(adapterState);

    expect(await bluetooth.requestAccess()).toBe(expectedStatus);
  });

  test.each(['Unknown', 'Resetting'])(
    'waits through state %s',
    async adapterState => {
      nativeBluetooth.state.mockResolvedValue(adapterState);
      const statusPromise = bluetooth.requestAccess();
      await new Promise(setImmediate);

      emitNativeEvent('StateChangeEvent', 'PoweredOn');

      expect(await statusPromise).toBe('ready');
    },
  );

  test.each([
    [30, [ACCESS_FINE_LOCATION]],
    [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
  ])('on Android API %i requests %j', async (apiLevel, permissions) => {
    setPlatform('android', apiLevel);
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue(
        Object.fromEntries(permissions.map(name => [name, 'granted'])),
      );

    expect(await bluetooth.requestAccess()).toBe('ready');
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(
      permissions,
    );
  });

  test('returns denied when Android refuses one permission', async () => {
    setPlatform('android', 36);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      [BLUETOOTH_SCAN]: 'granted',
      [BLUETOOTH_CONNECT]: 'never_ask_again',
    });

    expect(await bluetooth.requestAccess()).toBe('denied');
  });
});

describe('startScan', () => {
  let callbacks;

  beforeEach(() => {
    callbacks = { onDevice: jest.fn(), onError: jest.fn() };
  });

  test('sets no service filter', () => {
    bluetooth.startScan(callbacks);

    expect(nativeBluetooth.startDeviceScan.mock.lastCall[0]).toBeNull();
  });

  test.each([
    [{ name: 'Cached', localName: 'Advertised' }, 'Advertised'],
    [{ name: 'Cached', localName: null }, 'Cached'],
    [{}, null],
  ])('names the device %j as %s', (names, expectedName) => {
    bluetooth.startScan(callbacks);

    emitNativeEvent('ScanEvent', [null, { id: 'A1', rssi: -60, ...names }]);

    expect(callbacks.onDevice).toHaveBeenCalledWith({
      id: 'A1',
      name: expectedName,
      rssi: -60,
    });
  });

  test('passes a scan failure to onError', () => {
    bluetooth.startScan(callbacks);

    emitNativeEvent('ScanEvent', ['{"errorCode":601}', null]);

    expect(callbacks.onError).toHaveBeenCalledWith(expect.any(Error));
  });

  test('returns a function that stops the scan', () => {
    const stopScan = bluetooth.startScan(callbacks);

    stopScan();

    expect(nativeBluetooth.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});
