// applianceStatus caches what computeApplianceStatus derives from a history.
// Every transaction that changes tests must refresh their appliances.
import { groupItems } from '../domain/collections';
import { computeApplianceStatus } from '../domain/dueDates';
import { getDisplayStatus } from '../domain/outcome';
import { executeForValues, replaceRows } from './statements';
import { loadMeasurementsByTestId } from './testDetails';

async function loadHistories(executor, applianceUuids) {
  const tests = await executeForValues(
    executor,
    applianceUuids,
    placeholders => `
      SELECT id, applianceUuid, testedAt, visualStatus, electricalStatus, overallStatus,
        statedFailure, visualRetestMonths, electricalRetestMonths, notes
      FROM testRecord WHERE applianceUuid IN (${placeholders})
      ORDER BY applianceUuid, testedAt, sequence`,
  );
  const histories = groupItems(tests, test => test.applianceUuid);

  // Measurements affect the status only of an appliance that has ever failed.
  const testsOfFailedAppliances = [...histories.values()]
    .filter(history => history.some(test => test.overallStatus === 'fail'))
    .flat();
  const measurementsByTestId = await loadMeasurementsByTestId(
    executor,
    testsOfFailedAppliances.map(test => test.id),
  );
  for (const test of testsOfFailedAppliances) {
    test.measurements = measurementsByTestId.get(test.id) ?? [];
  }
  return histories;
}

function toStatusRow([applianceUuid, history]) {
  const latestTest = history.at(-1);
  const status = computeApplianceStatus(history);
  return {
    applianceUuid,
    latestTestId: latestTest.id,
    latestTestedAt: latestTest.testedAt,
    latestStatus: getDisplayStatus(latestTest),
    ...status,
    isFailed: Number(status.isFailed),
  };
}

export async function refreshApplianceStatuses(executor, applianceUuids) {
  const histories = await loadHistories(executor, applianceUuids);
  await replaceRows(
    executor,
    'applianceStatus',
    [...histories].map(toStatusRow),
  );
  await executeForValues(
    executor,
    applianceUuids.filter(applianceUuid => !histories.has(applianceUuid)),
    placeholders =>
      `DELETE FROM applianceStatus WHERE applianceUuid IN (${placeholders})`,
  );
}
