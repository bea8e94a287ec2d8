import { getDayStartInstant, getToday } from '../domain/dates';
import { getDueCutoffDate } from '../domain/dueDates';
import { resolveVisit } from '../domain/visits';
import { SELECT_APPLIANCES } from './appliances';
import { executeForValues, replaceRows, selectFirstRow } from './statements';

export async function getVisit(executor, siteId) {
  const storedVisit = await selectFirstRow(
    executor,
    'SELECT * FROM visit WHERE siteId = ?',
    [siteId],
  );
  return resolveVisit(storedVisit, getToday());
}

/** Keeps the site's visit open, or starts one, and applies `changes` to it. */
export async function recordVisitActivity(executor, siteId, changes = {}) {
  const visit = { ...(await getVisit(executor, siteId)), ...changes };
  await replaceRows(executor, 'visit', [
    { siteId, activityDate: getToday(), ...visit },
  ]);
}

/** Classifies an appliance as 'absent', 'done', 'toDo' or NULL (out of scope). */
function buildStateExpression({ startDate, scope }, referenceDate) {
  return {
    sql: `CASE
      WHEN absenceDate >= ? THEN 'absent'
      WHEN absenceReason = 'disposed' THEN NULL
      WHEN latestStatus = 'visualOnly' AND electricalDueDate <= ? THEN 'toDo'
      WHEN latestTestedAt >= ? THEN 'done'
      WHEN ? = 'all' OR dueDate IS NULL OR dueDate <= ? THEN 'toDo' END`,
    parameters: [
      startDate,
      getDueCutoffDate(referenceDate),
      getDayStartInstant(startDate),
      scope,
      getDueCutoffDate(referenceDate),
    ],
  };
}

/** Lists the appliances in the visit, each with its `visitState`. */
export function listVisitAppliances(executor, siteId, visit) {
  const state = buildStateExpression(visit, getToday());
  return executor.execute(
    `SELECT appliance.id, applianceId, description, testType, absenceReason, latestTestId,
       latestTestedAt, latestStatus, isFailed, dueDate, location.name AS locationName,
       ${state.sql} AS visitState
     FROM appliance
     LEFT JOIN applianceStatus ON applianceUuid = appliance.id
     LEFT JOIN location ON location.id = locationId
     WHERE appliance.siteId = ? AND visitState IS NOT NULL
     ORDER BY location.name IS NULL, location.name COLLATE NOCASE,
       length(applianceIdKey), applianceIdKey`,
    [...state.parameters, siteId],
  );
}

export function countVisitProgress(executor, siteId, visit) {
  const state = buildStateExpression(visit, getToday());
  return selectFirstRow(
    executor,
    `SELECT total(visitState = 'toDo') AS toDoCount, total(visitState = 'done') AS doneCount,
       total(visitState = 'done' AND isFailed) AS failedCount
     FROM (
       SELECT ${state.sql} AS visitState, isFailed
       FROM appliance LEFT JOIN applianceStatus ON applianceUuid = id WHERE siteId = ?)`,
    [...state.parameters, siteId],
  );
}

/**
 * Lists what a job left untested: appliances that were marked absent or are
 * still to do. `absenceReason` is null for those that were not marked.
 */
export async function listOutstandingAppliances(
  executor,
  { siteId, dateRange },
) {
  const visit = await getVisit(executor, siteId);
  const isDuringVisit = visit.startDate <= dateRange.endDate;
  const startDate =
    visit.startDate < dateRange.startDate
      ? visit.startDate
      : dateRange.startDate;
  const state = buildStateExpression(
    { startDate, scope: isDuringVisit ? visit.scope : 'due' },
    dateRange.endDate,
  );
  const appliances = await executor.execute(
    `${SELECT_APPLIANCES}
     WHERE appliance.siteId = ? AND ${state.sql} IN ('absent', 'toDo')
       AND (latestTestedAt IS NULL OR latestTestedAt < ?)
     ORDER BY location.name COLLATE NOCASE, applianceIdKey`,
    [siteId, ...state.parameters, getDayStartInstant(startDate)],
  );
  return appliances.map(appliance =>
    appliance.absenceDate >= startDate
      ? appliance
      : { ...appliance, absenceReason: null },
  );
}

/** A null `absenceReason` clears the mark. */
export function setAbsenceReason(executor, applianceUuids, absenceReason) {
  return executeForValues(
    executor,
    applianceUuids,
    placeholders =>
      `UPDATE appliance SET absenceReason = ?, absenceDate = ? WHERE id IN (${placeholders})`,
    [absenceReason, absenceReason && getToday()],
  );
}

/**
 * Lists the sites with appliances due by `laterDate`, most urgent first.
 * `undatedCount` counts those that are due because they failed or have no date.
 */
export function listDueSites(executor, { today, soonDate, laterDate }) {
  return executor.execute(
    `SELECT site.id, site.name, customerId, customer.name AS customerName, customer.contact,
       customer.email, overdueCount, soonCount, laterCount, undatedCount, firstDueDate
     FROM (
       SELECT siteId, min(dueDate) AS firstDueDate, total(dueDate < ?) AS overdueCount,
         total(dueDate BETWEEN ? AND ?) AS soonCount, total(dueDate > ?) AS laterCount,
         total(dueDate IS NULL) AS undatedCount
       FROM appliance LEFT JOIN applianceStatus ON applianceUuid = id
       WHERE absenceReason IS NOT 'disposed' AND (dueDate IS NULL OR dueDate <= ?)
       GROUP BY siteId)
     JOIN site ON site.id = siteId
     JOIN customer ON customer.id = customerId
     ORDER BY firstDueDate IS NULL, firstDueDate, customer.name COLLATE NOCASE`,
    [today, today, soonDate, soonDate, laterDate],
  );
}
