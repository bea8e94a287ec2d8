import { countSiteContents, listSites } from '../../../src/database/sites';
import { deleteSite, saveSite } from '../../../src/workflows/records/sites';
import { describeOnPlatforms } from '../../support/describeOnPlatforms';
import {
  countRows,
  findTestedAppliance,
  saveNewTest,
  saveRetest,
  storeSiblingSite,
} from '../../support/testingSteps';

describeOnPlatforms('sites', context => {
  test('a customer name selects the existing customer or creates one', async () => {
    await saveSite(context, { customerName: 'acme test ltd', name: 'Depot' });
    await saveSite(context, { customerName: 'Birch Ltd', name: 'Depot' });
    expect(await listSites(context.database)).toMatchObject([
      { customerId: context.site.customerId, name: 'Depot' },
      { customerId: context.site.customerId, name: 'Riverside Office' },
      { customerName: 'Birch Ltd', name: 'Depot' },
    ]);
  });

  test('a name is unique within its customer', async () => {
    await expect(
      saveSite(context, { ...context.site, id: null }),
    ).rejects.toMatchObject({ code: 'duplicate' });
  });

  test('the confirmation counts exactly the tests that deletion removes', async () => {
    const atDepot = { siteId: (await storeSiblingSite(context)).id };
    await saveRetest(context, await saveNewTest(context, atDepot));
    await saveRetest(context, await saveNewTest(context), atDepot);
    expect(await countSiteContents(context.database, context.site.id)).toEqual({
      applianceCount: 1,
      testCount: 3,
      reportCount: 0,
    });
    await deleteSite(context, context.site.id);
    expect(await countRows(context, 'testRecord')).toBe(1);
  });

  test('deletion updates the due dates of an appliance that moved away', async () => {
    const { id: siteId } = await storeSiblingSite(context);
    const firstTest = await saveNewTest(context);
    await saveRetest(context, firstTest, { siteId, results: [] });
    await deleteSite(context, context.site.id);
    expect(await findTestedAppliance(context, firstTest)).toMatchObject({
      visualDueDate: '2028-01-09',
      electricalDueDate: null,
    });
  });
});
