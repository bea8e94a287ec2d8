import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';
import { openBluetoothConnection } from './bluetoothConnection';

const ANDROID_12_API_LEVEL = 31;

// The other states, Unknown and Resetting, are transient.
const STATUS_BY_ADAPTER_STATE = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'poweredOff',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
};

async function requestAndroidPermissions() {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const permissions =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every(name => results[name] === RESULTS.GRANTED);
}

function waitForAdapterStatus(manager) {
  return new Promise(resolve => {
    const shouldEmitCurrentState = true;
    const subscription = manager.onStateChange(adapterState => {
      const status = STATUS_BY_ADAPTER_STATE[adapterState];
      if (status) {
        subscription.remove();
        resolve(status);
      }
    }, shouldEmitCurrentState);
  });
}

/** Bluetooth Low Energy. Scan or connect only after the status is `ready`. */
export function createBluetooth() {
  let manager;

  // Constructing BleManager shows the iOS permission prompt.
  function getManager() {
    manager ??= new BleManager();
    return manager;
  }

  return {
    /**
     * Prompts for permission if needed.
     * @returns {Promise<'ready' | 'poweredOff' | 'unsupported' | 'denied'>}
     */
    async requestAccess() {
      if (Platform.OS === 'android' && !(await requestAndroidPermissions())) {
        return 'denied';
      }
      return waitForAdapterStatus(getManager());
    },

    /**
     * Synchronous. Runs one unfiltered scan at a time, and calls
     * `onDevice({ id, name, rssi })` for each advertisement, so a device can
     * repeat. `name` may be null. `onError(error)` reports a failed scan.
     * @returns {() => void} Stops the scan.
     */
    startScan({ onDevice, onError }) {
      function handleScanResult(error, device) {
        if (error) {
          onError(error);
          return;
        }
        // iOS caches name; localName comes from the advertisement.
        const name = device.localName ?? device.name ?? null;
        onDevice({ id: device.id, name, rssi: device.rssi });
      }

      const options = { scanMode: ScanMode.LowLatency };
      getManager()
        .startDeviceScan(null, options, handleScanResult)
        .catch(onError);
      return () => {
        getManager().stopDeviceScan().catch(onError);
      };
    },

    /**
     * Connects with a 10 s timeout and discovers the services. `onDisconnect`
     * is called at most once, when the link or a monitor fails, and never for a
     * requested disconnect or a failed connect.
     * @returns {Promise<import('./bluetoothConnection').BluetoothConnection>}
     */
    connect(deviceId, { onDisconnect }) {
      return openBluetoothConnection(getManager(), deviceId, onDisconnect);
    },
  };
}
