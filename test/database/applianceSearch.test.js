import { insertAppliances } from '../../src/database/appliances';
import { searchAppliances } from '../../src/database/applianceSearch';
import { describeOnPlatforms } from '../support/describeOnPlatforms';
import { storeAppliance } from '../support/factories';
import { storeForeignSite } from '../support/testingSteps';

describeOnPlatforms('searchAppliances', context => {
  let foreignSite;

  async function listMatchingIds(filter) {
    const { appliances } = await searchAppliances(context.database, filter);
    return appliances.map(({ applianceId }) => applianceId);
  }

  beforeEach(async () => {
    foreignSite = await storeForeignSite(context);
    await storeAppliance(context, foreignSite);
    await storeAppliance(context, context.site, {
      applianceId: 'X_72',
      description: "Chef's ЧАЙНИК",
      serial: 'SN50%9',
    });
  });

  test.each(['x_7', '_', "'", 'чайник', ' n50', '%'])(
    '%p finds only the untested appliance that contains it',
    async searchText => {
      expect(await listMatchingIds({ searchText })).toEqual(['X_72']);
    },
  );

  test('siteId limits the search to that site', async () => {
    expect(await listMatchingIds({ siteId: foreignSite.id })).toEqual([
      'AB0001',
    ]);
  });

  test('pages of 50 lose no appliance when an ID spans two pages', async () => {
    const { database, site } = context;
    await insertAppliances(
      database,
      [site, foreignSite].flatMap(({ id: siteId, customerId }) =>
        Array.from({ length: 30 }, (_, index) => ({
          id: `${siteId}-${index}`,
          siteId,
          customerId,
          applianceId: `M${index}`,
          description: '',
        })),
      ),
    );
    const firstPage = await searchAppliances(database, {});
    const lastPage = await searchAppliances(database, {}, firstPage.nextCursor);
    const uuids = [...firstPage.appliances, ...lastPage.appliances].map(
      ({ id }) => id,
    );
    expect(firstPage.appliances).toHaveLength(50);
    expect(lastPage.appliances).toHaveLength(12);
    expect(lastPage.nextCursor).toBeNull();
    expect(new Set(uuids).size).toBe(62);
  });
});
