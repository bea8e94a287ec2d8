import { findTestRecord } from '../../../src/database/testRecords';
import { applyCable } from '../../../src/domain/draft/draftMeasurements';
import { passUnansweredQuestions } from '../../../src/domain/visualQuestions';
import {
  deleteAppliance,
  saveApplianceDetails,
} from '../../../src/workflows/records/appliances';
import { describeOnPlatforms, NOW } from '../../support/describeOnPlatforms';
import { FAILING_RESULTS, TEN_METRE_CABLE } from '../../support/drafts';
import { storeAppliance } from '../../support/factories';
import {
  countRows,
  findTestedAppliance,
  saveDraft,
  saveNewTest,
  saveRetest,
  startDraft,
  storeForeignSite,
  storeSiblingSite,
} from '../../support/testingSteps';

const FAILURE = { results: FAILING_RESULTS, repairCodes: ['X'] };
const getJuneInstant = (day, hour) =>
  new Date(2026, 5, day, hour).toISOString();

describeOnPlatforms('saveTestRecord', context => {
  test('it stores every field of the draft', async () => {
    const fields = {
      visualMode: 'extended',
      visualAnswers: passUnansweredQuestions({ cord_grip: 'na' }),
      repairCodes: ['P', 'F', 'G'],
      chargeCode: 'U1',
      repairInfo: 'New plug',
      notes: 'Descaled',
      serial: '007',
      locationName: 'Kitchen',
    };
    const testDraft = applyCable(await startDraft(context), TEN_METRE_CABLE);
    expect(
      await saveDraft(context, testDraft, {
        ...fields,
        results: ['0,21', '> 19.99'],
        priceText: '19.99',
        fuseText: '13',
      }),
    ).toMatchObject({
      ...fields,
      id: testDraft.id,
      testedAt: NOW,
      overallStatus: 'pass',
      pricePence: 1999,
      fuseA: 13,
      cableLengthMetres: 10,
      cableAreaMm2: 1.5,
      measurements: [
        { result: '0.21', limit: 0.21 },
        { result: '>19.99', limit: 1, testVoltage: 500 },
        { result: null, limit: 0.75 },
      ],
    });
  });

  test('a failure without a repair code or note is refused', async () => {
    await expect(
      saveNewTest(context, { results: FAILING_RESULTS }),
    ).rejects.toThrow('invalid repair');
  });

  test('a failure has no retest periods', async () => {
    expect(await saveNewTest(context, FAILURE)).toMatchObject({
      overallStatus: 'fail',
      visualRetestMonths: null,
      electricalRetestMonths: null,
    });
  });

  test('saving a draft twice stores one record', async () => {
    const testDraft = await startDraft(context);
    await Promise.all([
      saveDraft(context, testDraft),
      saveDraft(context, testDraft),
    ]);
    expect(await countRows(context, 'testRecord')).toBe(1);
  });

  test('a failed write stores nothing', async () => {
    context.simulator.sqlite.shouldFailNextWrite = true;
    await expect(
      saveNewTest(context, { locationName: 'Kitchen' }),
    ).rejects.toThrow('SQLITE_FULL');
    for (const table of ['appliance', 'testRecord', 'location', 'visit']) {
      expect(await countRows(context, table)).toBe(0);
    }
  });

  test('a new appliance cannot take an ID of the same customer', async () => {
    await storeAppliance(context, await storeSiblingSite(context));
    await expect(
      saveNewTest(context, { applianceId: 'ab0001', idText: 'ab0001' }),
    ).rejects.toMatchObject({ code: 'duplicate' });
  });

  test('the ID of another customer gives a separate appliance', async () => {
    await storeAppliance(context, await storeForeignSite(context));
    await saveNewTest(context, { applianceId: 'AB0001', idText: 'AB0001' });
    expect(await countRows(context, 'appliance')).toBe(2);
  });

  test('a typed ID that was not looked up is refused', async () => {
    await expect(saveNewTest(context, { idText: 'B1' })).rejects.toThrow(
      'idText "B1" differs',
    );
  });

  test('a retest elsewhere moves the appliance but not its earlier test', async () => {
    const firstTest = await saveNewTest(context, { locationName: 'Kitchen' });
    const placement = {
      siteId: (await storeSiblingSite(context)).id,
      locationName: 'Yard',
    };
    await saveRetest(context, firstTest, placement);
    expect(await findTestedAppliance(context, firstTest)).toMatchObject(
      placement,
    );
    expect(await findTestRecord(context.database, firstTest.id)).toMatchObject({
      siteId: context.site.id,
      locationName: 'Kitchen',
    });
  });

  test('a retest keeps the extra fields that it did not edit', async () => {
    const firstTest = await saveNewTest(context, {
      make: 'Acme',
      serial: 'S1',
      priceText: '0',
    });
    expect(await saveRetest(context, firstTest, { serial: '' })).toMatchObject({
      make: 'Acme',
      serial: null,
      pricePence: 0,
    });
  });

  test('a retest keeps details that were edited while its draft was open', async () => {
    const { applianceUuid } = await saveNewTest(context);
    const testDraft = await startDraft(context, { applianceUuid });
    await saveApplianceDetails(context, {
      applianceUuid,
      form: { ...testDraft, serial: 'S1' },
    });
    expect(await saveDraft(context, testDraft, { make: 'Acme' })).toMatchObject(
      { serial: 'S1', make: 'Acme' },
    );
  });

  test('a retest whose appliance was deleted is stored with its details', async () => {
    const { applianceUuid } = await saveNewTest(context, { serial: 'S1' });
    const testDraft = await startDraft(context, { applianceUuid });
    await deleteAppliance(context, applianceUuid);
    expect(await saveDraft(context, testDraft)).toMatchObject({
      applianceId: 'A0001',
      description: 'Kettle',
      serial: 'S1',
    });
  });

  test('a visual-only pass after a stored electrical failure is refused', async () => {
    const failedTest = await saveNewTest(context, FAILURE);
    await expect(
      saveRetest(context, failedTest, { results: [] }),
    ).rejects.toThrow('invalid earlierFailure');
  });

  test('a failure follows an earlier pass although the clock was set back', async () => {
    const passedTest = await saveNewTest(context, {
      testedAt: '2027-01-09T10:10:00.000Z',
    });
    await saveRetest(context, passedTest, FAILURE);
    expect((await findTestedAppliance(context, passedTest)).isFailed).toBe(1);
  });
});

describeOnPlatforms('a backdated test', context => {
  test('is due from its own date', async () => {
    const testRecord = await saveNewTest(context, {
      testedAt: getJuneInstant(1, 0),
    });
    expect((await findTestedAppliance(context, testRecord)).dueDate).toBe(
      '2027-06-01',
    );
  });

  test('changes neither the status nor the location from a later test', async () => {
    const failedTest = await saveNewTest(context, {
      ...FAILURE,
      locationName: 'Kitchen',
    });
    await saveRetest(context, failedTest, {
      testedAt: getJuneInstant(1, 9),
      locationName: 'Office',
    });
    expect(await findTestedAppliance(context, failedTest)).toMatchObject({
      latestTestId: failedTest.id,
      isFailed: 1,
      locationName: 'Kitchen',
    });
  });

  test('follows the tests already stored for its day, whatever its time of day', async () => {
    const passedTest = await saveNewTest(context, {
      testedAt: getJuneInstant(1, 15),
    });
    await saveRetest(context, passedTest, {
      ...FAILURE,
      testedAt: getJuneInstant(1, 9),
    });
    expect((await findTestedAppliance(context, passedTest)).isFailed).toBe(1);
  });

  test('that fails electrically is not cleared by a later visual-only pass', async () => {
    const visualTest = await saveNewTest(context, { results: [] });
    await saveRetest(context, visualTest, {
      ...FAILURE,
      testedAt: getJuneInstant(1, 9),
    });
    expect(await findTestedAppliance(context, visualTest)).toMatchObject({
      isFailed: 1,
      dueDate: null,
    });
  });
});
