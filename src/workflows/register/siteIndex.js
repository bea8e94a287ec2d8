import { listCustomers } from '../../database/customers';
import { listAllLocations } from '../../database/registerQueries';
import { listSites } from '../../database/sites';
import { createMatchKey } from '../../domain/text';

/** Finds rows by name within their parent, and collects the ones it creates. */
function createNameIndex(storedRows, parentField, generateUuid) {
  const createKey = (name, parentId) => `${parentId} ${createMatchKey(name)}`;
  const rowsById = new Map(storedRows.map(row => [row.id, row]));
  const rowsByKey = new Map(
    storedRows.map(row => [createKey(row.name, row[parentField]), row]),
  );
  const newRows = [];
  return {
    newRows,
    findById: id => rowsById.get(id),
    findOrCreate(name, parentId) {
      const key = createKey(name, parentId);
      if (!rowsByKey.has(key)) {
        const row = {
          id: generateUuid(),
          name,
          ...(parentField && { [parentField]: parentId }),
        };
        rowsByKey.set(key, row);
        rowsById.set(row.id, row);
        newRows.push(row);
      }
      return rowsByKey.get(key);
    },
  };
}

/** Loads the customers, sites and locations that a plan resolves names in. */
export async function loadSiteIndex({ database, services }) {
  const { generateUuid } = services;
  return {
    customers: createNameIndex(
      await listCustomers(database),
      null,
      generateUuid,
    ),
    sites: createNameIndex(
      await listSites(database),
      'customerId',
      generateUuid,
    ),
    locations: createNameIndex(
      await listAllLocations(database),
      'siteId',
      generateUuid,
    ),
  };
}
