import { assertBluetoothAccess } from './connectionErrors';

const SCAN_DURATION_MS = 8000;

/**
 * Calls `onChange(devices)` for each newly found device that has a name, and
 * resolves when the scan times out or `signal` aborts it.
 */
export async function scanForDevices(
  bluetooth,
  { deviceKind, signal, onChange },
) {
  await assertBluetoothAccess(bluetooth, deviceKind);
  if (signal.aborted) {
    return;
  }
  const devicesById = new Map();
  let stopScan;
  let timeoutId;

  function addDevice(device) {
    if (device.name && !devicesById.has(device.id)) {
      devicesById.set(device.id, device);
      onChange([...devicesById.values()]);
    }
  }

  try {
    await new Promise((resolve, reject) => {
      timeoutId = setTimeout(resolve, SCAN_DURATION_MS);
      signal.addEventListener('abort', resolve);
      stopScan = bluetooth.startScan({ onDevice: addDevice, onError: reject });
    });
  } finally {
    clearTimeout(timeoutId);
    stopScan?.();
  }
}
