import initSqlJs from 'sql.js';
import { createMemoryHost } from '../../../dev/standIns/createMemoryHost';
import { createStandIns } from '../../../dev/standIns/createStandIns';
import { createUuidGenerator } from '../../../dev/standIns/createUuidGenerator';
import { checkIntegrity } from '../../../src/database/migrateDatabase';
import { prepareDatabase } from '../../../src/workflows/backup/prepareDatabase';
import { createRuntime } from '../../../src/workflows/createRuntime';
import {
  createPhoneWithJob,
  dumpRecords,
  setClock,
} from '../../workflows/backup/support/phones';
import { injectFault } from './injectFault';

const FIRST_RUN_SEED = 'first';
const REPEATED_RUN_SEED = 'repeated';

/** Returns the records and the files that they name, if SQLite's checks pass. */
export async function readCheckedRecords(runtime) {
  await checkIntegrity(runtime.database);
  const records = await dumpRecords(runtime);
  expect(Object.values(records.files)).not.toContain(null);
  return records;
}

async function createStartingPoint(prepareInput) {
  const phone = await createPhoneWithJob({ uuidSeed: 'setup' });
  const input = await prepareInput(phone);
  await phone.database.close();
  const { disk } = phone.simulator;
  const initialFiles = disk
    .listFilePaths('')
    .map(path => [path, disk.readBytes(path)]);
  return { input, initialFiles };
}

/** Returns a runtime with `fault`, and one without for the next process. */
async function createTrial(initialFiles, fault = {}) {
  const standIns = createStandIns({
    engine: await initSqlJs(),
    host: { ...createMemoryHost(), initialFiles },
  });
  const { simulator } = standIns;
  const { services, operations } = injectFault(standIns, fault);
  return {
    operations,
    runtime: { ...createRuntime(services), simulator },
    restartedRuntime: { ...createRuntime(standIns.services), simulator },
  };
}

async function sweepFaults(
  {
    prepareInput = () => {},
    runWorkflow,
    readState = readCheckedRecords,
    startApp = prepareDatabase,
  },
  isFatal,
) {
  const { input, initialFiles } = await createStartingPoint(prepareInput);
  const oldState = await readState((await createTrial(initialFiles)).runtime);

  /** Equal seeds give equal UUIDs, so that two runs can be compared. */
  function runWithSeed(runtime, seed) {
    runtime.services.generateUuid = createUuidGenerator(seed);
    return runWorkflow(runtime, input);
  }

  async function runWithoutFault(seed) {
    const { runtime, operations } = await createTrial(initialFiles);
    await runWithSeed(runtime, seed);
    return { operations: [...operations], state: await readState(runtime) };
  }

  const firstRun = await runWithoutFault(FIRST_RUN_SEED);
  const repeatedRun = await runWithoutFault(REPEATED_RUN_SEED);
  expect(firstRun.state).not.toEqual(oldState);

  async function checkFault(faultIndex) {
    const trial = await createTrial(initialFiles, { faultIndex, isFatal });
    const [{ status }] = await Promise.allSettled([
      runWithSeed(trial.runtime, FIRST_RUN_SEED),
    ]);
    const runtime = isFatal ? trial.restartedRuntime : trial.runtime;
    if (isFatal) {
      await runtime.simulator.sqlite.closeAll();
      await startApp(runtime);
    }
    if (status === 'fulfilled') {
      expect(await readState(runtime)).toEqual(firstRun.state);
    } else {
      expect(await readState(runtime)).toEqual(oldState);
      await runWithSeed(runtime, REPEATED_RUN_SEED);
      expect(await readState(runtime)).toEqual(repeatedRun.state);
    }
    await runtime.database.close();
  }

  for (const [faultIndex, operation] of firstRun.operations.entries()) {
    await checkFault(faultIndex).catch(cause => {
      throw new Error(`Fault at operation ${faultIndex}: ${operation}`, {
        cause,
      });
    });
  }
}

/**
 * Fails each database and file operation of a workflow in turn. A run that
 * resolves must leave the new state. One that rejects must leave the old state,
 * and reach the new one when it is repeated.
 *
 * `scenario.prepareInput(phone)` sets up a phone that has one signed job, and
 * returns the input of `scenario.runWorkflow(runtime, input)`. `readState` and
 * `startApp` replace the state that is compared and the start-up after a crash.
 */
export function describeFaultSweep(name, scenario) {
  describe(name, () => {
    beforeEach(() => setClock('2026-03-10T15:00:00Z'));
    afterEach(() => jest.useRealTimers());

    test('is atomic when any operation fails', () =>
      sweepFaults(scenario, false));
    test('is atomic when the process ends at any operation', () =>
      sweepFaults(scenario, true));
  });
}
