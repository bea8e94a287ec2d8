import { splitIntoChunks } from '../../../src/domain/collections';
import { PRINTER } from './printer';
import { TESTER } from './tester';

export { PRINTER_STATES } from './printer';
export { TESTER_SCENARIOS } from './testerScripts';

const MAX_FRAGMENT_BYTES = 20;

const SPEAKER = {
  id: 'speaker-1',
  name: 'Kitchen Speaker',
  rssi: -81,
  serviceUuid: '0000180f-0000-1000-8000-00805f9b34fb',
  isPoweredOn: () => true,
  openSession: () => ({ receiveText() {} }),
};

const DEVICES = [TESTER, PRINTER, SPEAKER];

function isReachable(device, control) {
  return (
    control.accessStatus === 'ready' &&
    control.areDevicesInRange &&
    device.isPoweredOn(control)
  );
}

function assertCharacteristic(device, expectedUuid, request) {
  const { serviceUuid, characteristicUuid } = request;
  if (
    serviceUuid !== device.serviceUuid ||
    characteristicUuid !== expectedUuid
  ) {
    throw new Error(
      `Device ${device.id} does not support this operation on ${serviceUuid}/${characteristicUuid}`,
    );
  }
}

/** `dropCallbacks` holds the function that drops each open connection. */
function openConnection({ device, control, dropCallbacks, onDisconnect }) {
  const monitors = [];
  const session = device.openSession({ control, sendText, dropConnection });
  const isOpen = () => dropCallbacks.has(dropConnection);
  dropCallbacks.add(dropConnection);

  function closeConnection() {
    dropCallbacks.delete(dropConnection);
    session.close?.();
  }

  function dropConnection() {
    if (isOpen()) {
      closeConnection();
      onDisconnect();
    }
  }

  function sendText(text) {
    const bytes = Uint8Array.from(text, character => character.charCodeAt(0));
    for (const fragment of splitIntoChunks(bytes, MAX_FRAGMENT_BYTES)) {
      // Unlike a timer, a promise also delivers under Jest's fake timers.
      Promise.resolve().then(() => {
        if (isOpen()) {
          monitors.forEach(onBytes => onBytes(fragment));
        }
      });
    }
  }

  return {
    serviceUuids: [device.serviceUuid],
    disconnect: async () => closeConnection(),

    async write({ bytes, ...request }) {
      assertCharacteristic(device, device.writeUuid, request);
      if (bytes.length > MAX_FRAGMENT_BYTES) {
        throw new RangeError(
          `bytes.length must be at most ${MAX_FRAGMENT_BYTES}, received ${bytes.length}`,
        );
      }
      if (!isReachable(device, control)) {
        dropConnection();
      }
      if (!isOpen()) {
        throw new Error(`Connection to device ${device.id} is closed`);
      }
      session.receiveText(String.fromCharCode(...bytes));
    },

    monitor(request, onBytes) {
      assertCharacteristic(device, device.notifyUuid, request);
      monitors.push(onBytes);
    },
  };
}

/**
 * A `bluetooth` service with a simulated tester, printer and speaker in range.
 * `control` is read at the time of each use, so assign to its fields freely.
 */
export function createBluetooth() {
  const dropCallbacks = new Set();
  const control = {
    accessStatus: 'ready',
    areDevicesInRange: true,
    stepDelayMs: 400,
    testerScenario: 'pass',
    printerState: 'ready',
    printedLabels: [],
    dropConnections: () =>
      dropCallbacks.forEach(dropConnection => dropConnection()),
  };
  const listReachableDevices = () =>
    DEVICES.filter(device => isReachable(device, control));

  const bluetooth = {
    requestAccess: async () => control.accessStatus,

    startScan({ onDevice }) {
      let isScanning = true;
      for (const { id, name, rssi } of listReachableDevices()) {
        Promise.resolve().then(
          () => isScanning && onDevice({ id, name, rssi }),
        );
      }
      return () => {
        isScanning = false;
      };
    },

    async connect(deviceId, { onDisconnect }) {
      const device = listReachableDevices().find(({ id }) => id === deviceId);
      if (!device) {
        throw new Error(`Device ${deviceId} is not reachable`);
      }
      return openConnection({ device, control, dropCallbacks, onDisconnect });
    },
  };
  return { bluetooth, control };
}
