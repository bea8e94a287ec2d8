import { createMatchKey } from '../domain/text';
import { SELECT_APPLIANCES } from './appliances';
import { combineConditions } from './testFilter';
import { PAGE_SIZE } from './testSearch';

/** Returns one page of appliances in ID order, and the cursor of the next. */
export async function searchAppliances(
  executor,
  { searchText = '', siteId },
  cursor = null,
) {
  const searchKey = createMatchKey(searchText);
  const { sql, parameters } = combineConditions(
    searchKey && {
      sql: 'rowid IN (SELECT rowid FROM appliance WHERE instr(searchText, ?))',
      parameters: [searchKey],
    },
    siteId && { sql: 'siteId = ?', parameters: [siteId] },
    cursor && {
      sql: 'applianceIdKey >= ? AND (applianceIdKey > ? OR customerId > ?)',
      parameters: [
        cursor.applianceIdKey,
        cursor.applianceIdKey,
        cursor.customerId,
      ],
    },
  );
  const rows = await executor.execute(
    `${SELECT_APPLIANCES} WHERE appliance.rowid IN (
       SELECT rowid FROM appliance WHERE ${sql}
       ORDER BY applianceIdKey, customerId LIMIT ${PAGE_SIZE + 1})
     ORDER BY applianceIdKey, appliance.customerId`,
    parameters,
  );
  if (rows.length <= PAGE_SIZE) {
    return { appliances: rows, nextCursor: null };
  }
  const { applianceIdKey, customerId } = rows[PAGE_SIZE - 1];
  return {
    appliances: rows.slice(0, PAGE_SIZE),
    nextCursor: { applianceIdKey, customerId },
  };
}
