import { createBluetooth } from './bluetooth/createBluetooth';
import { createArchive } from './createArchive';
import { createFileSystem } from './createFileSystem';
import { createMediaServices } from './createMediaServices';
import { createOutputServices } from './createOutputServices';
import { createSqlite } from './createSqlite';
import { createSystem } from './createSystem';
import { createUpload } from './createUpload';
import { createUuidGenerator } from './createUuidGenerator';
import { createMemoryHost } from './createMemoryHost';

/**
 * Creates the stand-in `services` that are not views, and the `simulator` that
 * controls and observes them. `engine` is a loaded sql.js module. `host`
 * supplies what differs between a browser and Node.
 */
export function createStandIns({
  engine,
  platform,
  uuidSeed = 1,
  host = createMemoryHost(),
}) {
  const state = {
    cameraStatus: 'granted',
    calendarStatus: 'granted',
    hasWritableCalendar: true,
    isMailAvailable: true,
    isSpeechAvailable: true,
    nextPhoto: null,
    nextFile: null,
  };
  const outbox = {
    speech: [],
    mail: [],
    shares: [],
    savedFiles: [],
    viewedFiles: [],
    calendarEvents: [],
  };
  const { fileSystem, disk } = createFileSystem({
    initialFiles: host.initialFiles,
    onChange: host.onFileChange,
  });
  const sqlite = createSqlite({
    engine,
    disk,
    platform,
    onCommit: host.onCommit,
  });
  const bluetooth = createBluetooth();
  const { system, events } = createSystem();

  return {
    services: {
      fileSystem,
      system,
      sqlite: sqlite.sqlite,
      bluetooth: bluetooth.bluetooth,
      keyValueStorage: host.keyValueStorage,
      generateUuid: createUuidGenerator(uuidSeed),
      archive: createArchive(disk),
      upload: createUpload(disk),
      ...createMediaServices({ state, outbox, disk, host }),
      ...createOutputServices({ state, outbox, disk, host }),
    },
    simulator: {
      state,
      outbox,
      disk,
      events,
      sqlite: sqlite.control,
      bluetooth: bluetooth.control,
    },
  };
}
