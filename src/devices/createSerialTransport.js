import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { splitIntoChunks } from '../domain/collections';
import { createTaskQueue } from '../domain/createTaskQueue';
import {
  assertBluetoothAccess,
  createConnectionError,
} from './connectionErrors';

const MAX_WRITE_BYTES = 20;

/**
 * A text stream to one Bluetooth device at a time.
 *
 * @param options.deviceKind 'tester' or 'printer'.
 * @param options.profiles The accepted GATT layouts, each
 *   `{ serviceUuid, writeUuid, notifyUuid, withResponse }`.
 * @param options.verifyDevice Optional handshake. A rejection fails `connect`.
 * @param options.onStatus Receives 'connecting', 'connected' or 'disconnected'.
 * @param options.onText Receives each fragment, one character a byte.
 * @param options.onClose Receives the error for any operation in progress.
 */
export function createSerialTransport(
  bluetooth,
  { deviceKind, profiles, verifyDevice, onStatus, onText, onClose },
) {
  const enqueueLinkChange = createTaskQueue();
  let activeLink = null;

  const createError = (code, message) =>
    createConnectionError(code, deviceKind, message);
  const createClosedError = cause =>
    createError('disconnected', `${deviceKind} link closed: ${cause}`);

  async function closeLink(link, cause) {
    if (link && link === activeLink) {
      activeLink = null;
      onClose(createClosedError(cause));
      onStatus('disconnected');
      await link.connection?.disconnect();
    }
  }

  async function openLink(link) {
    const connection = await bluetooth.connect(link.deviceId, {
      onDisconnect: () => closeLink(link, 'dropped'),
    });
    const profile = profiles.find(({ serviceUuid }) =>
      connection.serviceUuids.includes(serviceUuid),
    );
    Object.assign(link, { connection, profile });
    if (!profile) {
      throw createError(
        'wrongDevice',
        `Device ${link.deviceId} has no ${deviceKind} service`,
      );
    }
    connection.monitor(
      {
        serviceUuid: profile.serviceUuid,
        characteristicUuid: profile.notifyUuid,
      },
      bytes => onText(String.fromCharCode(...bytes)),
    );
    await verifyDevice?.();
    if (link !== activeLink) {
      throw createClosedError('dropped while connecting');
    }
  }

  async function connect(deviceId) {
    if (activeLink?.deviceId === deviceId) {
      return;
    }
    await assertBluetoothAccess(bluetooth, deviceKind);
    await closeLink(activeLink, `replaced by device ${deviceId}`);
    const link = { deviceId, isReady: false, enqueueWrite: createTaskQueue() };
    activeLink = link;
    onStatus('connecting');
    try {
      await openLink(link);
    } catch (error) {
      await closeLink(link, error.message);
      throw error.code === 'wrongDevice'
        ? error
        : createError('unreachable', `Device ${deviceId}: ${error.message}`);
    }
    link.isReady = true;
    onStatus('connected');
  }

  async function writeFragments({ connection, profile }, text) {
    const fragments = splitIntoChunks(
      utf8fromStringLoose(text),
      MAX_WRITE_BYTES,
    );
    for (const bytes of fragments) {
      await connection.write({
        serviceUuid: profile.serviceUuid,
        characteristicUuid: profile.writeUuid,
        bytes,
        withResponse: profile.withResponse,
      });
    }
  }

  /** Texts never interleave. A failure may leave half of one, so it closes the link. */
  async function writeText(text) {
    const link = activeLink;
    if (!link?.profile) {
      throw createClosedError('not connected');
    }
    try {
      await link.enqueueWrite(() => writeFragments(link, text));
    } catch (error) {
      await closeLink(link, error.message);
      throw createClosedError(error.message);
    }
  }

  return {
    connect: deviceId => enqueueLinkChange(() => connect(deviceId)),
    disconnect: () =>
      enqueueLinkChange(() => closeLink(activeLink, 'requested')),
    writeText,

    assertConnected() {
      if (!activeLink?.isReady) {
        throw createClosedError('not connected');
      }
    },
  };
}
