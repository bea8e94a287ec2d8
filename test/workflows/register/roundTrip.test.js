import fc from 'fast-check';
import { CABLE_AREAS_MM2 } from '../../../src/domain/cableResistance';
import {
  MEASUREMENT_KINDS,
  TEST_TYPES,
} from '../../../src/domain/measurementKinds';
import { getResultWords } from '../../../src/domain/measurements';
import { VISUAL_QUESTIONS } from '../../../src/domain/visualQuestions';
import {
  buildTestRecord,
  storeAppliance,
  storeTestRecord,
} from '../../support/factories';
import {
  createImportRuntime,
  exportText,
  importFile,
  listTests,
} from './support/imports';

const text = fc
  .string({
    unit: fc.constantFrom(...'aZ0 ,;|"\'=+-@\n\t£Ωé漢🔌\\%?'),
    minLength: 1,
  })
  .map(value => value.trim())
  .filter(Boolean);
const optionalText = fc.option(
  fc.oneof(text, fc.constantFrom('-', 'N/A', '007')),
);
const decimal = fc.integer({ min: 1, max: 99999 }).map(value => value / 100);
const months = fc.option(fc.integer({ min: 1, max: 60 }));
const instant = fc.oneof(
  fc
    .integer({ min: 1e9, max: 1.7e9 })
    .map(seconds => new Date(seconds * 1000).toISOString()),
  // In London, 01:30 on this day happened twice.
  fc.constantFrom('2023-10-29T00:30:00.000Z', '2023-10-29T01:30:00.000Z'),
);
const localDate = fc.option(instant.map(value => value.slice(0, 10)));

function generateMeasurements(kind) {
  const word = fc.constantFrom(null, ...Object.values(getResultWords(kind)));
  const reading = fc
    .tuple(fc.constantFrom('', '<', '>'), decimal)
    .map(([comparator, value]) => comparator + value.toFixed(2));
  const measurement = fc.record({
    kind: fc.constant(kind),
    result: kind === 'polarity' ? word : fc.oneof(word, reading),
    limit: kind === 'polarity' ? fc.constant(null) : fc.option(decimal),
    testVoltage:
      kind === 'insulation'
        ? fc.constantFrom(null, 250, 500)
        : fc.constant(null),
  });
  return fc.oneof(
    fc.constant([]),
    fc.constant([]),
    fc.array(measurement, { maxLength: 3 }),
  );
}

const visualCheck = fc.oneof(
  fc.record({ visualStatus: fc.constantFrom('pass', 'pass', 'fail', null) }),
  fc.record({
    visualMode: fc.constant('extended'),
    visualAnswers: fc.record(
      Object.fromEntries(
        VISUAL_QUESTIONS.map(({ code }, index) => [
          code,
          fc.constantFrom('pass', index === 0 ? 'fail' : 'na'),
        ]),
      ),
    ),
  }),
);

const testFields = fc
  .tuple(
    visualCheck,
    fc.record({
      testedAt: instant,
      locationName: optionalText,
      testType: fc.constantFrom(null, ...Object.keys(TEST_TYPES)),
      measurements: fc
        .tuple(...Object.keys(MEASUREMENT_KINDS).map(generateMeasurements))
        .map(lists => lists.flat()),
      statedFailure: fc.constantFrom(null, null, null, 'file', 'tester'),
      visualRetestMonths: months,
      electricalRetestMonths: months,
      cableLengthMetres: fc.constantFrom(null, 0.1, 12.5, 100),
      cableAreaMm2: fc.constantFrom(null, ...CABLE_AREAS_MM2),
      repairCodes: fc.array(text, { maxLength: 3 }),
      chargeCode: optionalText,
      repairInfo: optionalText,
      notes: optionalText,
      source: fc.constantFrom('manual', 'tester', 'import'),
      engineerName: optionalText,
      instrumentName: optionalText,
      instrumentSerial: optionalText,
      calibrationDate: localDate,
      calibrationDueDate: localDate,
    }),
  )
  .map(([visualFields, otherFields]) => ({ ...visualFields, ...otherFields }))
  .filter(fields => buildTestRecord(fields).overallStatus !== null);

const appliances = fc.uniqueArray(
  fc.record({
    applianceId: text.filter(value => !/[\n\t]/.test(value)),
    description: optionalText.map(value => value ?? ''),
    make: optionalText,
    model: optionalText,
    serial: optionalText,
    notes: optionalText,
    fuseA: fc.option(decimal),
    pricePence: fc.option(fc.nat(999999)),
    tests: fc.array(testFields, { minLength: 1, maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 4, selector: ({ applianceId }) => applianceId },
);

/** Drops the fields that belong to one database and are not exported. */
async function listExportedFields(runtime) {
  return (await listTests(runtime)).map(
    ({
      sequence,
      applianceUuid,
      siteId,
      customerId,
      savedAt,
      importKey,
      ...fields
    }) => fields,
  );
}

async function expectRoundTrip(applianceList) {
  const source = await createImportRuntime();
  const target = await createImportRuntime({ uuidSeed: 2 });
  for (const { tests, ...details } of applianceList) {
    const appliance = await storeAppliance(source, source.site, details);
    for (const fields of tests) {
      await storeTestRecord(source, appliance, fields);
    }
  }
  const { skippedRows } = await importFile(target, await exportText(source));
  expect(skippedRows).toEqual([]);
  expect(await listExportedFields(target)).toEqual(
    await listExportedFields(source),
  );
  await Promise.all([source.database.close(), target.database.close()]);
}

test('export then import preserves every exported field', () =>
  fc.assert(fc.asyncProperty(appliances, expectRoundTrip), {
    seed: 1,
    numRuns: 100,
  }));

test('export then import preserves a quotation mark and a comma', () =>
  expectRoundTrip([{ description: '24" monitor, black', tests: [{}] }]));
