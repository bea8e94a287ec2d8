import {
  findTestRecord,
  updateTestRecord,
} from '../../../src/database/testRecords';
import { describeOnPlatforms } from '../../support/describeOnPlatforms';
import {
  buildMeasurement,
  storeAppliance,
  storeTestRecord,
} from '../../support/factories';

describeOnPlatforms('a stored pass', context => {
  let testRecord;

  beforeEach(async () => {
    testRecord = await storeTestRecord(
      context,
      await storeAppliance(context, context.site),
    );
  });

  test.each([
    ['testRecord', "visualStatus = 'fail'"],
    ['testRecord', 'visualStatus = NULL'],
    ['testRecord', "electricalStatus = 'fail'"],
    ['testRecord', "statedFailure = 'tester'"],
    ['testRecord', 'visualRetestMonths = 0'],
    ['testRecord', 'electricalRetestMonths = 61'],
    ['testRecord', "applianceUuid = 'unknown'"],
    ['measurement', "result = ''"],
    ['measurement', '"limit" = 0'],
    ['appliance', "applianceId = ''"],
  ])('rejects %s with %s', async (table, assignment) => {
    await expect(
      context.database.execute(`UPDATE ${table} SET ${assignment}`),
    ).rejects.toThrow('constraint failed');
  });

  test('keeps its ID unique within the customer in any letter case', async () => {
    await expect(
      storeAppliance(context, context.site, { applianceId: 'ab0001' }),
    ).rejects.toThrow('UNIQUE');
  });

  test('becomes a failure with a failing row, whatever status the caller gives', async () => {
    const measurements = [buildMeasurement('insulation', '0.5', 1)];
    await updateTestRecord(context.database, { ...testRecord, measurements });
    expect(await findTestRecord(context.database, testRecord.id)).toMatchObject(
      { electricalStatus: 'fail', overallStatus: 'fail' },
    );
  });

  test('rejects a result that cannot be evaluated', async () => {
    const measurements = [buildMeasurement('insulation', 'high', 1)];
    await expect(
      updateTestRecord(context.database, { ...testRecord, measurements }),
    ).rejects.toThrow('NOT NULL');
  });
});
