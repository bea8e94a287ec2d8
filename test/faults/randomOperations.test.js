import fc from 'fast-check';
import { createHeadlessRuntime } from '../../dev/standIns/createHeadlessRuntime';
import { checkIntegrity } from '../../src/database/migrateDatabase';
import { setClock } from '../workflows/backup/support/phones';
import { EMPTY_RECORDS, listExpectedRows } from './support/recordModel';
import { RECORD_OPERATIONS } from './support/recordOperations';
import { TRANSFER_OPERATIONS } from './support/transferOperations';
import { OUTCOMES } from './support/userActions';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 30);

// Each step takes an hour, so a run crosses midnight and the spring clock change.
const START_INSTANT = '2026-03-28T09:00:00Z';
const STEP_DURATION_MS = 60 * 60 * 1000;

const OPERATIONS = { ...RECORD_OPERATIONS, ...TRANSFER_OPERATIONS };

const FIRST_STEP = { name: 'addSite', customerName: 'Acme', rowIndex: 0 };

// The small sets make labels collide and tests share a time.
const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  rowIndex: fc.nat(100),
  customerName: fc.constantFrom('Acme', 'Birch'),
  applianceId: fc.constantFrom('A1', 'a1', '572', '00572', 'Ж_1%', 'ж_1%'),
  outcome: fc.constantFrom(...OUTCOMES),
  earlierTime: fc.constantFrom(
    null,
    null,
    '2026-01-05T10:00:00.000Z',
    '2026-02-05T10:00:00.000Z',
  ),
  isUndone: fc.constantFrom(false, false, false, true),
});

function resolveChoices({ records, backups, replacedStates }, step) {
  const selectRow = rows => rows[step.rowIndex % rows.length];
  return {
    ...step,
    testedAt: step.earlierTime ?? new Date().toISOString(),
    site: selectRow(records.sites),
    appliance: selectRow(records.appliances),
    test: selectRow(records.tests),
    manualTest: selectRow(records.tests.filter(test => !test.isImported)),
    backup: selectRow(backups),
    replacedRecords: replacedStates.at(-1),
  };
}

async function listStoredRows({ execute }) {
  return {
    sites: await execute('SELECT id, customerId FROM site ORDER BY id'),
    appliances: await execute(
      `SELECT id, siteId, applianceId, latestTestId, isFailed
       FROM appliance LEFT JOIN applianceStatus ON applianceUuid = id ORDER BY id`,
    ),
    tests: await execute(
      `SELECT testRecord.id, applianceUuid, siteId, testedAt, overallStatus,
         filePath AS photoPath
       FROM testRecord LEFT JOIN photo ON testId = testRecord.id ORDER BY testRecord.id`,
    ),
    signatures: await execute(
      'SELECT id, isChanged FROM signature ORDER BY id',
    ),
  };
}

async function expectAgreement({ runtime, records, photoFiles }) {
  expect(await listStoredRows(runtime.database)).toEqual(
    listExpectedRows(records),
  );
  expect(runtime.simulator.disk.listFilePaths('/data/photos').sort()).toEqual(
    [...photoFiles].map(path => `/data/${path}`).sort(),
  );
}

async function runSteps(platform, steps, executedNames) {
  setClock(START_INSTANT);
  const context = {
    runtime: await createHeadlessRuntime({ platform }),
    records: EMPTY_RECORDS,
    photoFiles: new Set(),
    backups: [],
    replacedStates: [],
  };
  for (const step of [FIRST_STEP, ...steps]) {
    jest.setSystemTime(Date.now() + STEP_DURATION_MS);
    const { requiredChoice, run } = OPERATIONS[step.name];
    const choices = resolveChoices(context, step);
    if (!requiredChoice || choices[requiredChoice]) {
      context.records = await run(context, choices);
      executedNames.add(step.name);
      await expectAgreement(context);
    }
  }
  await checkIntegrity(context.runtime.database);
  await context.runtime.database.close();
}

afterEach(() => jest.useRealTimers());

test('the stored records agree with the model after every operation', async () => {
  const executedNames = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('android', 'ios'),
      fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
      (platform, steps) => runSteps(platform, steps, executedNames),
    ),
    { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true },
  );
  expect(executedNames).toEqual(new Set(Object.keys(OPERATIONS)));
});
