import { listLocations } from '../../../src/database/locations';
import { findTestRecord } from '../../../src/database/testRecords';
import {
  deleteLocation,
  saveLocation,
} from '../../../src/workflows/records/locations';
import { describeOnPlatforms } from '../../support/describeOnPlatforms';
import { findTestedAppliance, saveNewTest } from '../../support/testingSteps';

describeOnPlatforms('locations', context => {
  let testRecord;
  let location;

  beforeEach(async () => {
    testRecord = await saveNewTest(context, { locationName: 'Café' });
    [location] = await listLocations(context.database, context.site.id);
  });

  test('a test reuses a location whose name differs only in case', async () => {
    await saveNewTest(context, { locationName: ' CAFÉ ' });
    expect(
      await listLocations(context.database, context.site.id),
    ).toMatchObject([{ name: 'Café', applianceCount: 2 }]);
  });

  test('a name is unique within its site', async () => {
    await expect(
      saveLocation(context, { ...location, id: null }),
    ).rejects.toMatchObject({ code: 'duplicate' });
  });

  test('renaming reaches the appliance but not its test', async () => {
    await saveLocation(context, { ...location, name: 'Canteen' });
    expect(await findTestedAppliance(context, testRecord)).toMatchObject({
      locationName: 'Canteen',
    });
    expect(await findTestRecord(context.database, testRecord.id)).toMatchObject(
      { locationName: 'Café' },
    );
  });

  test('deletion leaves its appliances at the site', async () => {
    await deleteLocation(context, location.id);
    expect(await findTestedAppliance(context, testRecord)).toMatchObject({
      siteId: context.site.id,
      locationId: null,
    });
  });
});
