import initSqlJs from 'sql.js';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createRuntime } from '../../src/workflows/createRuntime';
import { createStandIns } from './createStandIns';

/**
 * Creates the app's runtime in Node, on an empty migrated database. The result
 * also carries `simulator`. `options` are those of createStandIns.
 */
export async function createHeadlessRuntime(options = {}) {
  const { services, simulator } = createStandIns({
    ...options,
    engine: options.engine ?? (await initSqlJs()),
  });
  const runtime = createRuntime(services);
  await migrateDatabase(runtime.database, services);
  return { ...runtime, simulator };
}
