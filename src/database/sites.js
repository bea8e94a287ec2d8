import { deleteRow, insertRows, selectFirstRow, updateRow } from './statements';

const SELECT_SITES = `
  SELECT site.*, customer.name AS customerName
  FROM site JOIN customer ON customer.id = site.customerId`;

// Tests made at a site, and tests made elsewhere of the appliances now there.
const DEPENDENT_TEST_IDS = `
  SELECT id FROM testRecord WHERE siteId = ?
  UNION
  SELECT id FROM testRecord
  WHERE applianceUuid IN (SELECT id FROM appliance WHERE siteId = ?)`;

export function listSites(executor) {
  return executor.execute(
    `${SELECT_SITES} ORDER BY customer.name COLLATE NOCASE, site.name COLLATE NOCASE`,
  );
}

export function findSite(executor, siteId) {
  return selectFirstRow(executor, `${SELECT_SITES} WHERE site.id = ?`, [
    siteId,
  ]);
}

export function insertSites(executor, sites) {
  return insertRows(executor, 'site', sites);
}

export function updateSite(executor, site) {
  return updateRow(executor, 'site', site);
}

/** Counts what deleting the site would delete with it. */
export function countSiteContents(executor, siteId) {
  return selectFirstRow(
    executor,
    `SELECT
       (SELECT count(*) FROM appliance WHERE siteId = ?) AS applianceCount,
       (SELECT count(*) FROM (${DEPENDENT_TEST_IDS})) AS testCount,
       (SELECT count(*) FROM report WHERE siteId = ?) AS reportCount`,
    [siteId, siteId, siteId, siteId],
  );
}

export async function listSiteFilePaths(executor, siteId) {
  const rows = await executor.execute(
    `SELECT filePath FROM photo WHERE testId IN (${DEPENDENT_TEST_IDS})
     UNION ALL SELECT imagePath FROM signature WHERE siteId = ?
     UNION ALL SELECT filePath FROM report WHERE siteId = ?`,
    [siteId, siteId, siteId, siteId],
  );
  return rows.map(row => row.filePath);
}

export async function listApplianceUuidsTestedAtSite(executor, siteId) {
  const rows = await executor.execute(
    'SELECT DISTINCT applianceUuid FROM testRecord WHERE siteId = ?',
    [siteId],
  );
  return rows.map(row => row.applianceUuid);
}

export function deleteSiteRow(executor, siteId) {
  return deleteRow(executor, 'site', siteId);
}
