// `deviceKind` is 'tester' or 'printer'.
import { UserFacingError } from '../domain/UserFacingError';

function describeConnectionError(code, deviceKind) {
  return {
    poweredOff: `Bluetooth is off. Turn it on to use the ${deviceKind}.`,
    unsupported: 'This phone does not support Bluetooth Low Energy.',
    denied: `Plugmark needs Bluetooth permission to use the ${deviceKind}. Allow it in your phone’s settings.`,
    unreachable: `Could not reach the ${deviceKind}. Check that it is switched on and nearby.`,
    wrongDevice: `That device is not a supported ${deviceKind}.`,
    disconnected:
      deviceKind === 'tester'
        ? 'Tester disconnected – test not recorded'
        : 'The printer disconnected. Check that it is switched on and nearby.',
  }[code];
}

export function createConnectionError(code, deviceKind, message) {
  return new UserFacingError(message, {
    userMessage: describeConnectionError(code, deviceKind),
    code,
  });
}

export async function assertBluetoothAccess(bluetooth, deviceKind) {
  const status = await bluetooth.requestAccess();
  if (status !== 'ready') {
    throw createConnectionError(
      status,
      deviceKind,
      `Bluetooth access status is ${status}`,
    );
  }
}
