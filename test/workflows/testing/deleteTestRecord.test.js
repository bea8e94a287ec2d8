import { changeTestType } from '../../../src/domain/draft/draftMeasurements';
import {
  markAppliancesAbsent,
  moveAppliance,
  relabelAppliance,
} from '../../../src/workflows/records/appliances';
import { deleteLocation } from '../../../src/workflows/records/locations';
import { deleteTestRecord } from '../../../src/workflows/testing/deleteTestRecord';
import { describeOnPlatforms } from '../../support/describeOnPlatforms';
import { FAILING_RESULTS } from '../../support/drafts';
import {
  findTestedAppliance,
  saveDraft,
  saveNewTest,
  saveRetest,
  startDraft,
  storeSiblingSite,
} from '../../support/testingSteps';

describeOnPlatforms('deleteTestRecord', context => {
  let firstTest;
  const findAppliance = () => findTestedAppliance(context, firstTest);
  const undoSave = ({ id, undoData }) =>
    deleteTestRecord(context, { testId: id, undoData });

  async function saveClassIIKettle() {
    const testDraft = changeTestType(await startDraft(context), 'ClassII');
    return saveDraft(context, testDraft, { results: ['>299'] });
  }

  beforeEach(async () => {
    firstTest = await saveNewTest(context, {
      locationName: 'Kitchen',
      testedAt: '2026-01-09T10:00:00.000Z',
    });
  });

  test('deleting the only test leaves an untested appliance', async () => {
    await deleteTestRecord(context, { testId: firstTest.id });
    expect(await findAppliance()).toMatchObject({
      latestStatus: null,
      dueDate: null,
    });
  });

  test('deleting the pass after a failure makes the appliance failed again', async () => {
    await saveRetest(context, firstTest, {
      results: FAILING_RESULTS,
      repairCodes: ['R'],
    });
    const { id: testId } = await saveRetest(context, firstTest);
    await deleteTestRecord(context, { testId });
    expect(await findAppliance()).toMatchObject({ isFailed: 1, dueDate: null });
  });

  test('undo removes a new appliance and frees its ID', async () => {
    await undoSave(firstTest);
    expect(await findAppliance()).toBeNull();
    expect((await startDraft(context)).applianceId).toBe('A0001');
  });

  test('a repeated undo does nothing', async () => {
    await undoSave(firstTest);
    await expect(undoSave(firstTest)).resolves.toBeUndefined();
  });

  test('undo keeps a new appliance that has another test', async () => {
    const retest = await saveRetest(context, firstTest);
    await undoSave(firstTest);
    expect((await findAppliance()).latestTestId).toBe(retest.id);
  });

  test('undo restores the details, site, location, absence and due dates', async () => {
    await markAppliancesAbsent(context, {
      siteId: context.site.id,
      applianceUuids: [firstTest.applianceUuid],
      absenceReason: 'disposed',
    });
    const appliance = await findAppliance();
    const { id: siteId } = await storeSiblingSite(context);
    await undoSave(
      await saveRetest(context, firstTest, {
        siteId,
        locationName: 'Yard',
        serial: 'S1',
      }),
    );
    expect(await findAppliance()).toEqual(appliance);
  });

  test('undo keeps a later relabelling', async () => {
    const retest = await saveRetest(context, firstTest);
    await relabelAppliance(context, { ...retest, applianceId: 'B1' });
    await undoSave(retest);
    expect((await findAppliance()).applianceId).toBe('B1');
  });

  test('undo keeps the site together with a later move to one of its locations', async () => {
    const { id: siteId } = await storeSiblingSite(context);
    const retest = await saveRetest(context, firstTest, { siteId });
    await moveAppliance(context, { ...retest, locationName: 'Yard' });
    await undoSave(retest);
    expect(await findAppliance()).toMatchObject({
      siteId,
      locationName: 'Yard',
    });
  });

  test('undo succeeds after the previous location was deleted', async () => {
    const { locationId } = await findAppliance();
    const retest = await saveRetest(context, firstTest, {
      locationName: 'Office',
    });
    await deleteLocation(context, locationId);
    await undoSave(retest);
    expect(await findAppliance()).toMatchObject({
      latestTestId: firstTest.id,
      locationId: null,
    });
  });

  test.each([
    ['newest', [1, 0]],
    ['oldest', [0, 1]],
  ])(
    'undoing two saves, %s first, restores the profile of their description',
    async (name, indexes) => {
      const saves = [await saveClassIIKettle(), await saveClassIIKettle()];
      for (const index of indexes) {
        await undoSave(saves[index]);
      }
      expect((await startDraft(context)).testType).toBe('ClassI');
    },
  );
});
