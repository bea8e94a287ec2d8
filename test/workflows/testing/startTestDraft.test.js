import fc from 'fast-check';
import {
  applyCable,
  setLimit,
} from '../../../src/domain/draft/draftMeasurements';
import { saveLocation } from '../../../src/workflows/records/locations';
import {
  generateApplianceId,
  lookUpApplianceId,
} from '../../../src/workflows/testing/startTestDraft';
import { describeOnPlatforms } from '../../support/describeOnPlatforms';
import { listRowValues, TEN_METRE_CABLE } from '../../support/drafts';
import { storeAppliance } from '../../support/factories';
import {
  findTestedAppliance,
  saveDraft,
  saveNewTest,
  startDraft,
  storeForeignSite,
  storeSiblingSite,
} from '../../support/testingSteps';

describeOnPlatforms('generateApplianceId', context => {
  test('the ID advances only after a save', async () => {
    await startDraft(context);
    expect((await saveNewTest(context)).applianceId).toBe('A0001');
    expect((await startDraft(context)).applianceId).toBe('A0002');
  });

  test('it is the first ID in sequence that no customer uses in any letter case', async () => {
    const sites = [context.site, await storeForeignSite(context)];
    const settingsArbitrary = fc.record({
      idPrefix: fc.constantFrom(
        '',
        'Ab',
        'Lab ',
        '1',
        '%d',
        "o'_?",
        'Ж',
        'οδος',
      ),
      nextIdNumber: fc.constantFrom(0, 1, 7, 98, 9997, 999999998),
      idPadding: fc.integer({ min: 1, max: 9 }),
    });
    const property = fc.asyncProperty(
      settingsArbitrary,
      fc.subarray([0, 1, 2, 3, 4]),
      async (settings, usedOffsets) => {
        const { idPrefix, nextIdNumber, idPadding } = settings;
        const formatId = offset =>
          idPrefix + String(nextIdNumber + offset).padStart(idPadding, '0');
        await context.database.execute('DELETE FROM appliance');
        for (const offset of usedOffsets) {
          await storeAppliance(context, sites[offset % 2], {
            applianceId: formatId(offset).toUpperCase(),
          });
        }
        const freeOffset = [0, 1, 2, 3, 4, 5].find(
          offset => !usedOffsets.includes(offset),
        );
        expect(await generateApplianceId(context, settings)).toEqual({
          number: nextIdNumber + freeOffset,
          applianceId: formatId(freeOffset),
        });
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 80 });
  });
});

describeOnPlatforms('lookUpApplianceId', context => {
  const lookUpId = applianceId =>
    lookUpApplianceId(context, { siteId: context.site.id, applianceId });

  test.each([
    ['É 1/2>?', ' é 1/2>? ', true],
    ['00572', '572', false],
    ['A1', 'A_', false],
  ])('the stored ID %p matches %p: %p', async (applianceId, text, expected) => {
    await storeAppliance(context, context.site, { applianceId });
    expect((await lookUpId(text)).ownAppliance !== null).toBe(expected);
  });

  test('it separates the current customer, at any site, from other customers', async () => {
    await storeAppliance(context, await storeSiblingSite(context));
    await storeAppliance(context, await storeForeignSite(context));
    expect(await lookUpId('AB0001')).toMatchObject({
      ownAppliance: { siteName: 'Depot' },
      foreignAppliances: [{ customerName: 'Birch Ltd' }],
    });
  });
});

describeOnPlatforms('startTestDraft', context => {
  test('a new appliance has the periods last used at its site', async () => {
    const periods = { visualRetestMonths: 6, electricalRetestMonths: 24 };
    await saveNewTest(context);
    await saveNewTest(context, periods);
    await saveNewTest(context, { visualStatus: 'fail', repairCodes: ['X'] });
    expect(await startDraft(context)).toMatchObject(periods);
  });

  test('the first test at a site has no periods', async () => {
    await saveNewTest(context);
    const { id: siteId } = await storeSiblingSite(context);
    expect(await startDraft(context, { siteId })).toMatchObject({
      visualRetestMonths: null,
      electricalRetestMonths: null,
    });
  });

  test('a description passes on a named limit but no calculated limit', async () => {
    const testDraft = applyCable(await startDraft(context), TEN_METRE_CABLE);
    await saveDraft(context, setLimit(testDraft, 2, 3.5));
    expect(await startDraft(context, { description: 'KETTLE' })).toMatchObject({
      cable: null,
      measurements: [{ limit: 0.1 }, { limit: 1 }, { limit: 3.5 }],
    });
  });

  test('a visual-only test does not change the rows of a description', async () => {
    await saveNewTest(context, { results: [] });
    expect(listRowValues(await startDraft(context), 'isPerformed')).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('a retest continues in the location of the last test today', async () => {
    const { applianceUuid } = await saveNewTest(context, {
      locationName: 'Kitchen',
    });
    await saveNewTest(context, { locationName: 'Office' });
    expect((await startDraft(context, { applianceUuid })).locationName).toBe(
      'Office',
    );
  });

  test('the first retest of a day is in the location of its appliance', async () => {
    const { applianceUuid } = await saveNewTest(context, {
      locationName: 'Kitchen',
    });
    await saveNewTest(context, { locationName: 'Office' });
    jest.setSystemTime(new Date('2027-01-10T10:00Z'));
    expect((await startDraft(context, { applianceUuid })).locationName).toBe(
      'Kitchen',
    );
  });

  test('the former name of a renamed location is not offered', async () => {
    const testRecord = await saveNewTest(context, { locationName: 'Kitchn' });
    const { locationId, siteId } = await findTestedAppliance(
      context,
      testRecord,
    );
    await saveLocation(context, { id: locationId, siteId, name: 'Kitchen' });
    expect((await startDraft(context)).locationName).toBe('');
  });
});
