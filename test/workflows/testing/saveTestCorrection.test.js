import {
  insertSignature,
  listSignatures,
} from '../../../src/database/signatures';
import { findTestRecord } from '../../../src/database/testRecords';
import { formatApplianceDetails } from '../../../src/domain/applianceDetails';
import {
  moveAppliance,
  relabelAppliance,
  saveApplianceDetails,
} from '../../../src/workflows/records/appliances';
import { deleteLocation } from '../../../src/workflows/records/locations';
import { deleteTestRecord } from '../../../src/workflows/testing/deleteTestRecord';
import { describeOnPlatforms, NOW } from '../../support/describeOnPlatforms';
import {
  buildMeasurement,
  storeAppliance,
  storeTestRecord,
} from '../../support/factories';
import {
  correctTest,
  countRows,
  findTestedAppliance,
  saveNewTest,
} from '../../support/testingSteps';

describeOnPlatforms('saveTestCorrection', context => {
  let testRecord;
  const findAppliance = () => findTestedAppliance(context, testRecord);

  beforeEach(async () => {
    testRecord = await saveNewTest(context, { locationName: 'Kitchen' });
  });

  test.each([
    ['a failure stated by a file', { source: 'import', statedFailure: 'file' }],
    [
      'a failure stated by the tester',
      { source: 'tester', statedFailure: 'tester', repairCodes: ['X'] },
    ],
    [
      'an imported pass without a class, limits or periods',
      {
        source: 'import',
        testType: null,
        measurements: [buildMeasurement('earthBond', '0.3')],
      },
    ],
  ])('editing the note of %s changes nothing else', async (name, fields) => {
    const appliance = await storeAppliance(context, context.site);
    const storedTest = await storeTestRecord(context, appliance, {
      ...fields,
      visualRetestMonths: null,
      electricalRetestMonths: null,
    });
    await correctTest(context, storedTest, { notes: 'Checked' });
    expect(await findTestRecord(context.database, storedTest.id)).toEqual({
      ...storedTest,
      notes: 'Checked',
      savedAt: NOW,
    });
  });

  test('a reading corrected to a failure fails the appliance', async () => {
    await correctTest(context, testRecord, {
      measurements: [buildMeasurement('insulation', '0.5', 1)],
      repairCodes: ['X'],
    });
    expect(await findAppliance()).toMatchObject({
      latestStatus: 'fail',
      dueDate: null,
    });
  });

  test('a corrected date moves the due date', async () => {
    await correctTest(context, testRecord, {
      testedAt: new Date(2026, 5, 1).toISOString(),
    });
    expect((await findAppliance()).dueDate).toBe('2027-06-01');
  });

  test('a corrected ID relabels the appliance', async () => {
    await correctTest(context, testRecord, { idText: ' B1 ' });
    expect((await findAppliance()).applianceId).toBe('B1');
  });

  test('the ID of another appliance is refused', async () => {
    await saveNewTest(context);
    await expect(
      correctTest(context, testRecord, { idText: 'a0002' }),
    ).rejects.toMatchObject({ code: 'duplicate' });
  });

  test('an ID and details changed while the draft was open are kept', async () => {
    const { applianceUuid } = testRecord;
    const form = formatApplianceDetails({ description: 'Urn' });
    await relabelAppliance(context, { applianceUuid, applianceId: 'B1' });
    await saveApplianceDetails(context, { applianceUuid, form });
    await correctTest(context, testRecord, { notes: 'Checked' });
    expect(await findAppliance()).toMatchObject({
      applianceId: 'B1',
      description: 'Urn',
    });
  });

  test('a corrected location moves the appliance', async () => {
    await correctTest(context, testRecord, { locationName: 'Office' });
    expect((await findAppliance()).locationName).toBe('Office');
  });

  test('a corrected location does not reverse a later move', async () => {
    await moveAppliance(context, { ...testRecord, locationName: 'Store' });
    await correctTest(context, testRecord, { locationName: 'Office' });
    expect((await findAppliance()).locationName).toBe('Store');
  });

  test('an edit does not recreate a deleted location', async () => {
    await deleteLocation(context, (await findAppliance()).locationId);
    await correctTest(context, testRecord, { notes: 'Checked' });
    expect(await countRows(context, 'location')).toBe(0);
  });

  test('an edit of a deleted test says so', async () => {
    await deleteTestRecord(context, { testId: testRecord.id });
    await expect(correctTest(context, testRecord)).rejects.toMatchObject({
      userMessage: 'This test has been deleted.',
    });
  });

  test.each([
    ['editing', () => correctTest(context, testRecord, { notes: 'Checked' })],
    ['deleting', () => deleteTestRecord(context, { testId: testRecord.id })],
  ])(
    '%s a signed test marks its signature as changed',
    async (name, changeTest) => {
      const { database, site } = context;
      await insertSignature(database, {
        id: 'signature-1',
        siteId: site.id,
        signedAt: NOW,
        signerName: 'Site Manager',
        imagePath: 'signatures/1.png',
        testIds: [testRecord.id],
      });
      await changeTest();
      expect(await listSignatures(database, site.id)).toMatchObject([
        { isChanged: true },
      ]);
    },
  );
});
