import { createDatabase } from '../database/createDatabase';
import { createLabelPrinter } from '../devices/createLabelPrinter';
import { createTesterLink } from '../devices/createTesterLink';
import { LIVE_FILE_NAME, settleReplacement } from './storage/databaseFiles';

/** Creates the long-lived objects that every workflow receives. */
export function createRuntime(services) {
  async function openDatabase(fileName) {
    await settleReplacement(services);
    return services.sqlite.openDatabase(fileName);
  }

  return {
    services,
    database: createDatabase({ openDatabase }, LIVE_FILE_NAME),
    testerLink: createTesterLink(services.bluetooth),
    labelPrinter: createLabelPrinter(services.bluetooth),
  };
}
