import {
  deleteAppliance,
  loadApplianceWithHistory,
  moveAppliance,
  relabelAppliance,
} from '../../../src/workflows/records/appliances';
import { describeOnPlatforms } from '../../support/describeOnPlatforms';
import {
  countRows,
  saveNewTest,
  storeForeignSite,
  storeSiblingSite,
} from '../../support/testingSteps';

describeOnPlatforms('appliances', context => {
  let applianceUuid;

  beforeEach(async () => {
    ({ applianceUuid } = await saveNewTest(context, {
      locationName: 'Kitchen',
    }));
  });

  test('relabelling keeps the history', async () => {
    await relabelAppliance(context, { applianceUuid, applianceId: ' B1 ' });
    expect(
      await loadApplianceWithHistory(context, applianceUuid),
    ).toMatchObject({
      appliance: { applianceId: 'B1', dueDate: '2028-01-09' },
      history: [{ applianceId: 'B1' }],
    });
  });

  test('relabelling to the ID of another appliance is refused', async () => {
    await saveNewTest(context);
    await expect(
      relabelAppliance(context, { applianceUuid, applianceId: 'a0002' }),
    ).rejects.toMatchObject({ code: 'duplicate' });
  });

  test('a move does not rewrite the history', async () => {
    const { id: siteId } = await storeSiblingSite(context);
    await moveAppliance(context, { applianceUuid, siteId, locationName: '' });
    expect(
      await loadApplianceWithHistory(context, applianceUuid),
    ).toMatchObject({
      appliance: { siteName: 'Depot', locationName: null },
      history: [{ siteName: 'Riverside Office', locationName: 'Kitchen' }],
    });
  });

  test('a move to another customer is refused', async () => {
    const { id: siteId } = await storeForeignSite(context);
    await expect(
      moveAppliance(context, { applianceUuid, siteId, locationName: '' }),
    ).rejects.toThrow('FOREIGN KEY');
  });

  test('deletion removes its tests and no others', async () => {
    await saveNewTest(context);
    await deleteAppliance(context, applianceUuid);
    expect(await loadApplianceWithHistory(context, applianceUuid)).toBeNull();
    expect(await countRows(context, 'testRecord')).toBe(1);
  });
});
