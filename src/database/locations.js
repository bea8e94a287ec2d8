import { deleteRow, insertRows, updateRow } from './statements';

export function listLocations(executor, siteId) {
  return executor.execute(
    `SELECT location.*,
       (SELECT count(*) FROM appliance WHERE locationId = location.id) AS applianceCount
     FROM location WHERE siteId = ? ORDER BY name COLLATE NOCASE`,
    [siteId],
  );
}

export function insertLocations(executor, locations) {
  return insertRows(executor, 'location', locations);
}

/** Test records keep the name that the location had when they were made. */
export function renameLocation(executor, { id, name }) {
  return updateRow(executor, 'location', { id, name });
}

export function deleteLocationRow(executor, locationId) {
  return deleteRow(executor, 'location', locationId);
}
