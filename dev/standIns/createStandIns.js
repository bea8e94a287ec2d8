import { createFileSystem } from './createFileSystem';
import { createSqlite } from './createSqlite';
import { createUuidGenerator } from './createUuidGenerator';

/** Creates stand-in `services`, and the `simulator` that controls them. */
export function createStandIns({ engine, platform, uuidSeed = 1 }) {
  const { fileSystem, disk } = createFileSystem();
  const { sqlite, control } = createSqlite({ engine, disk, platform });
  return {
    services: {
      fileSystem,
      sqlite,
      generateUuid: createUuidGenerator(uuidSeed),
    },
    simulator: { disk, sqlite: control },
  };
}
