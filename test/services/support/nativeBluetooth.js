// The native half of react-native-ble-plx. Import this file before any module
// that imports the library.
import { DeviceEventEmitter, NativeModules } from 'react-native';

export const nativeBluetooth = {
  DisconnectionEvent: 'DisconnectionEvent',
  ReadEvent: 'ReadEvent',
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener() {},
  removeListeners() {},
};

NativeModules.BlePlx = nativeBluetooth;

export function emitNativeEvent(eventName, payload) {
  DeviceEventEmitter.emit(eventName, payload);
}

export function resetNativeBluetooth() {
  const getDevice = async id => ({ id });

  DeviceEventEmitter.removeAllListeners();
  Object.assign(nativeBluetooth, {
    createClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    connectToDevice: jest.fn(getDevice),
    cancelDeviceConnection: jest.fn(getDevice),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(getDevice),
    servicesForDevice: jest.fn(async () => [{ uuid: 'FFE0' }]),
    writeCharacteristicForDevice: jest.fn(async () => ({})),
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    cancelTransaction: jest.fn(),
  });
}
