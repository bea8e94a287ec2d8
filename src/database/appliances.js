import { createMatchKey } from '../domain/text';
import { deleteRow, insertRows, selectFirstRow, updateRow } from './statements';

export const SELECT_APPLIANCES = `
  SELECT appliance.*, location.name AS locationName, site.name AS siteName,
    customer.name AS customerName, latestTestId, latestTestedAt, latestStatus,
    isFailed, visualDueDate, electricalDueDate, dueDate
  FROM appliance
  CROSS JOIN site ON site.id = appliance.siteId
  CROSS JOIN customer ON customer.id = appliance.customerId
  LEFT JOIN location ON location.id = appliance.locationId
  LEFT JOIN applianceStatus ON applianceStatus.applianceUuid = appliance.id`;

/** Picks the stored fields of `appliance` and derives its two match columns. */
export function toApplianceRow(appliance) {
  const { applianceId, description, serial } = appliance;
  return {
    id: appliance.id,
    customerId: appliance.customerId,
    siteId: appliance.siteId,
    locationId: appliance.locationId,
    applianceId,
    applianceIdKey: createMatchKey(applianceId),
    description,
    make: appliance.make,
    model: appliance.model,
    serial,
    fuseA: appliance.fuseA,
    pricePence: appliance.pricePence,
    notes: appliance.notes,
    testType: appliance.testType,
    absenceReason: appliance.absenceReason,
    absenceDate: appliance.absenceDate,
    searchText: createMatchKey([applianceId, description, serial].join('\n')),
  };
}

export function insertAppliances(executor, appliances) {
  return insertRows(executor, 'appliance', appliances.map(toApplianceRow));
}

/** Overwrites every stored field, so `appliance` must be complete. */
export function updateAppliance(executor, appliance) {
  return updateRow(executor, 'appliance', toApplianceRow(appliance));
}

export function deleteApplianceRow(executor, applianceUuid) {
  return deleteRow(executor, 'appliance', applianceUuid);
}

export function findAppliance(executor, applianceUuid) {
  return selectFirstRow(
    executor,
    `${SELECT_APPLIANCES} WHERE appliance.id = ?`,
    [applianceUuid],
  );
}

/** Lists every customer's appliance that carries `applianceId`. */
export function listAppliancesByLabelId(executor, applianceId) {
  return executor.execute(`${SELECT_APPLIANCES} WHERE applianceIdKey = ?`, [
    createMatchKey(applianceId),
  ]);
}

/** Returns the first number from `nextIdNumber` whose ID no customer uses. */
export async function findFreeIdNumber(
  executor,
  { idPrefix, nextIdNumber, idPadding },
) {
  // The digit stops createMatchKey from trimming a space that ends the prefix.
  const prefixKey = createMatchKey(`${idPrefix}0`).slice(0, -1);
  const row = await selectFirstRow(
    executor,
    `WITH RECURSIVE candidate (number) AS (
       SELECT CAST(? AS INTEGER)
       UNION ALL
       SELECT number + 1 FROM candidate WHERE EXISTS (
         SELECT 1 FROM appliance WHERE applianceIdKey = ? || printf(?, number))
     )
     SELECT max(number) AS number FROM candidate`,
    [nextIdNumber, prefixKey, `%0${idPadding}d`],
  );
  return row.number;
}
