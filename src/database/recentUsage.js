// Suggestions from the most recently stored tests. Each query reads a bounded
// number of rows, however large the database is.
import { selectFirstRow } from './statements';
import { buildDateCondition } from './testFilter';

const RECENT_TESTS =
  '(SELECT * FROM testRecord ORDER BY sequence DESC LIMIT 300)';

export async function listCommonDescriptions(executor) {
  const rows = await executor.execute(
    `SELECT description FROM ${RECENT_TESTS} AS recent
     CROSS JOIN appliance ON appliance.id = recent.applianceUuid
     WHERE description <> '' GROUP BY description COLLATE NOCASE
     ORDER BY count(*) DESC, description LIMIT 12`,
  );
  return rows.map(row => row.description);
}

export async function listRecentResults(executor, kind) {
  const rows = await executor.execute(
    `SELECT result FROM ${RECENT_TESTS} AS recent
     CROSS JOIN measurement ON testId = recent.id
     WHERE kind = ? AND result GLOB '*[0-9]'
     GROUP BY result ORDER BY max(sequence) DESC LIMIT 4`,
    [kind],
  );
  return rows.map(row => row.result);
}

export function listRecentCables(executor) {
  return executor.execute(
    `SELECT cableLengthMetres AS lengthMetres, cableAreaMm2 AS areaMm2 FROM ${RECENT_TESTS}
     WHERE lengthMetres IS NOT NULL AND areaMm2 IS NOT NULL
     GROUP BY lengthMetres, areaMm2 ORDER BY max(sequence) DESC LIMIT 3`,
  );
}

export function findLastRetestPeriods(executor, siteId) {
  return selectFirstRow(
    executor,
    `SELECT visualRetestMonths, electricalRetestMonths FROM testRecord
     WHERE siteId = ? AND visualRetestMonths > 0 AND electricalRetestMonths > 0
     ORDER BY testedAt DESC, sequence DESC LIMIT 1`,
    [siteId],
  );
}

/**
 * Returns the location of the site's last test on `localDate`; null without one,
 * or if that location has since been renamed or deleted.
 */
export async function findLastLocationName(executor, siteId, localDate) {
  const { sql, parameters } = buildDateCondition({
    startDate: localDate,
    endDate: localDate,
  });
  const row = await selectFirstRow(
    executor,
    `SELECT (SELECT name FROM location
       WHERE siteId = testRecord.siteId AND name = locationName COLLATE NOCASE) AS name
     FROM testRecord WHERE siteId = ? AND ${sql}
     ORDER BY testedAt DESC, sequence DESC LIMIT 1`,
    [siteId, ...parameters],
  );
  return row?.name ?? null;
}
