import { findTestRecord } from '../../../src/database/testRecords';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { fillMissingAttribution } from '../../../src/workflows/job/fillMissingAttribution';
import {
  storeAppliance,
  storeSite,
  storeTestRecord,
} from '../../support/factories';
import { createLegacyRuntime } from '../../support/runtimes';

async function fillTest(testFields, calibrationDate = '2026-01-05') {
  const runtime = await createLegacyRuntime('android');
  const site = await storeSite(runtime);
  const { id } = await storeTestRecord(
    runtime,
    await storeAppliance(runtime, site),
    testFields,
  );
  await fillMissingAttribution(runtime, {
    siteId: site.id,
    dateRange: { startDate: '2026-03-10', endDate: '2026-03-10' },
    settings: {
      ...DEFAULT_SETTINGS,
      engineerName: 'Engineer 2',
      instruments: [
        {
          id: 'instrument-1',
          make: 'Metrel',
          model: 'MI 3360',
          calibrationDate,
        },
      ],
      currentInstrumentId: 'instrument-1',
    },
  });
  return findTestRecord(runtime.database, id);
}

test('a test without an engineer gets the current engineer and instrument', async () => {
  expect(await fillTest({})).toMatchObject({
    engineerName: 'Engineer 2',
    instrumentName: 'Metrel MI 3360',
  });
});

test('a calibration made after the test is not added', async () => {
  expect(await fillTest({}, '2026-06-01')).toMatchObject({
    engineerName: 'Engineer 2',
    calibrationDate: null,
  });
});

test('a recorded engineer is kept', async () => {
  expect(await fillTest({ engineerName: 'Engineer 1' })).toMatchObject({
    engineerName: 'Engineer 1',
    instrumentName: null,
  });
});

test('an imported test is not claimed', async () => {
  expect(await fillTest({ source: 'import' })).toMatchObject({
    engineerName: null,
  });
});
