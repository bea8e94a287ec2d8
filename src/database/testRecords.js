// A test record is a testRecord row with `repairCodes`, `measurements` and
// `photos` as arrays and `visualAnswers` as an object. One that was read also
// carries the appliance, site and customer fields of SELECT_TEST_RECORDS.
import { computeOutcome } from '../domain/outcome';
import {
  deleteRow,
  executeForValues,
  insertRows,
  updateRow,
} from './statements';
import {
  attachTestDetails,
  deleteTestDetails,
  insertTestDetails,
} from './testDetails';

// CROSS JOIN fixes the join order, so that testRecord's indexes drive the query.
export const SELECT_TEST_RECORDS = `
  SELECT testRecord.*, appliance.applianceId, appliance.description, appliance.make,
    appliance.model, appliance.serial, appliance.fuseA, appliance.pricePence,
    appliance.notes AS applianceNotes, site.name AS siteName, site.customerId,
    customer.name AS customerName
  FROM testRecord
  CROSS JOIN appliance ON appliance.id = testRecord.applianceUuid
  CROSS JOIN site ON site.id = testRecord.siteId
  CROSS JOIN customer ON customer.id = site.customerId`;

/** The statuses are always recomputed, so no caller can store a wrong one. */
function toTestRow(testRecord) {
  const { visualStatus, electricalStatus, overallStatus } =
    computeOutcome(testRecord);
  const { repairCodes } = testRecord;
  return {
    id: testRecord.id,
    applianceUuid: testRecord.applianceUuid,
    siteId: testRecord.siteId,
    locationName: testRecord.locationName,
    testedAt: testRecord.testedAt,
    savedAt: testRecord.savedAt,
    testType: testRecord.testType,
    visualMode: testRecord.visualMode,
    visualStatus,
    electricalStatus,
    overallStatus,
    statedFailure: testRecord.statedFailure,
    visualRetestMonths: testRecord.visualRetestMonths,
    electricalRetestMonths: testRecord.electricalRetestMonths,
    cableLengthMetres: testRecord.cableLengthMetres,
    cableAreaMm2: testRecord.cableAreaMm2,
    repairCodes: repairCodes.length > 0 ? JSON.stringify(repairCodes) : null,
    chargeCode: testRecord.chargeCode,
    repairInfo: testRecord.repairInfo,
    notes: testRecord.notes,
    source: testRecord.source,
    engineerName: testRecord.engineerName,
    instrumentName: testRecord.instrumentName,
    instrumentSerial: testRecord.instrumentSerial,
    calibrationDate: testRecord.calibrationDate,
    calibrationDueDate: testRecord.calibrationDueDate,
    importKey: testRecord.importKey,
  };
}

export async function insertTestRecords(executor, testRecords) {
  await insertRows(executor, 'testRecord', testRecords.map(toTestRow));
  await insertTestDetails(executor, testRecords);
}

/** Overwrites every stored field, so `testRecord` must be complete. */
export async function updateTestRecord(executor, testRecord) {
  await updateRow(executor, 'testRecord', toTestRow(testRecord));
  await deleteTestDetails(executor, testRecord.id);
  await insertTestDetails(executor, [testRecord]);
}

/** Sets `fields` that have no bearing on the outcome. */
export function updateTestAttribution(executor, testRecords, fields) {
  const assignments = Object.keys(fields)
    .map(column => `${column} = ?`)
    .join();
  return executeForValues(
    executor,
    testRecords.map(({ id }) => id),
    placeholders =>
      `UPDATE testRecord SET ${assignments} WHERE id IN (${placeholders})`,
    Object.values(fields),
  );
}

export function deleteTestRow(executor, testId) {
  return deleteRow(executor, 'testRecord', testId);
}

export async function findTestRecord(executor, testId) {
  const rows = await executor.execute(
    `${SELECT_TEST_RECORDS} WHERE testRecord.id = ?`,
    [testId],
  );
  const [testRecord = null] = await attachTestDetails(executor, rows);
  return testRecord;
}

/** Lists an appliance's test records, oldest first. */
export async function listApplianceHistory(executor, applianceUuid) {
  const rows = await executor.execute(
    `${SELECT_TEST_RECORDS} WHERE applianceUuid = ? ORDER BY testedAt, sequence`,
    [applianceUuid],
  );
  return attachTestDetails(executor, rows);
}
