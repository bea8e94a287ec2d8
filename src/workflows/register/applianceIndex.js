// An appliance state is `{ stored, planned, storedTests, latestTimestamp }`.
// `stored` is null for a new appliance, and `planned` is what the import leaves.
// matchStoredTests adds `unclaimedTestsByDay` as a cache.
import { readAppliancePages } from '../../database/registerQueries';
import { groupItems } from '../../domain/collections';

/** Loads the state of every appliance of the customers in `customerIds`. */
export async function loadApplianceIndex(database, customerIds, onPage) {
  const statesByUuid = new Map();
  const statesByCustomer = new Map(customerIds.map(id => [id, new Map()]));

  await readAppliancePages(database, customerIds, (appliances, tests) => {
    const testsByAppliance = groupItems(tests, test => test.applianceUuid);
    for (const stored of appliances) {
      const storedTests = testsByAppliance.get(stored.id) ?? [];
      const latestTest = storedTests.at(-1);
      const state = {
        stored,
        planned: stored,
        storedTests,
        latestTimestamp: latestTest
          ? Date.parse(latestTest.testedAt)
          : -Infinity,
      };
      statesByUuid.set(stored.id, state);
      statesByCustomer.get(stored.customerId).set(stored.applianceIdKey, state);
    }
    return onPage();
  });

  return {
    storedStates: [...statesByUuid.values()],
    findByUuid: applianceUuid => statesByUuid.get(applianceUuid),
    /** Returns the customer's mutable Map from appliance ID key to state. */
    getStatesByIdKey: customerId => statesByCustomer.get(customerId),
  };
}
