// A job is the tests made at one site in a date range. The screen, the email
// and the report all show the summary that summarizeJob derives from them.
import { groupItems, removeDuplicates } from '../collections';
import { toLocalDate } from '../dates';
import { computeApplianceStatus } from '../dueDates';
import { getDisplayStatus, STATUS_LABELS } from '../outcome';
import { UserFacingError } from '../UserFacingError';
import { describeEarlierFailure, listFailureReasons } from '../failureReasons';
import { sortNaturally } from './sortNaturally';

/** The keys are in the order in which a summary lists its appliances. */
export const JOB_STATUS_LABELS = {
  fail: STATUS_LABELS.fail,
  repaired: STATUS_LABELS.repaired,
  visualOnly: STATUS_LABELS.visualOnly,
  pass: STATUS_LABELS.pass,
};

const INSTRUMENT_FIELDS = [
  'instrumentName',
  'instrumentSerial',
  'calibrationDate',
  'calibrationDueDate',
];

function compareTestOrder(left, right) {
  return (
    Date.parse(left.testedAt) - Date.parse(right.testedAt) ||
    left.sequence - right.sequence
  );
}

/** "Repaired" implies an electrical pass, so a visual-only pass outranks it. */
function getPassingStatus(tests) {
  const status = getDisplayStatus(tests.at(-1));
  const hasFailed = tests.some(test => test.overallStatus === 'fail');
  return status === 'pass' && hasFailed ? 'repaired' : status;
}

function summarizeAppliance(tests, otherTests = []) {
  const latestTest = tests.at(-1);
  const history = [...otherTests, ...tests]
    .filter(test => compareTestOrder(test, latestTest) <= 0)
    .sort(compareTestOrder);
  const { isFailed, ...dueDates } = computeApplianceStatus(history);
  const earlierFailureReason = describeEarlierFailure(history);
  return {
    latestTest,
    earlierTests: tests.slice(0, -1),
    status: isFailed ? 'fail' : getPassingStatus(tests),
    failureReasons: removeDuplicates(
      [...tests.flatMap(listFailureReasons), earlierFailureReason].filter(
        Boolean,
      ),
    ),
    earlierFailureReason,
    ...dueDates,
  };
}

function countCodes(codes, listItems) {
  const codeTotals = [...groupItems(codes, code => code)].map(
    ([code, occurrences]) => ({
      code,
      description:
        listItems.find(({ value }) => value === code)?.description ?? null,
      count: occurrences.length,
    }),
  );
  return sortNaturally(codeTotals, ({ code }) => code);
}

/** Lists each recorded combination of `fields`, with its `testCount`. */
function countTestsByFields(tests, fields) {
  const groups = groupItems(
    tests.filter(test => fields.some(field => test[field])),
    test => JSON.stringify(fields.map(field => test[field])),
  );
  return [...groups.values()].map(group => ({
    ...Object.fromEntries(fields.map(field => [field, group[0][field]])),
    testCount: group.length,
  }));
}

function getTestDateRange(tests) {
  return tests.length === 0
    ? null
    : {
        startDate: toLocalDate(tests[0].testedAt),
        endDate: toLocalDate(tests.at(-1).testedAt),
      };
}

function findFirstDueDate(appliances) {
  const dueDates = appliances.map(({ dueDate }) => dueDate).filter(Boolean);
  return dueDates.sort()[0] ?? null;
}

/** An imported test may be someone else's work, so it does not count. */
export function isUnattributedTest({ engineerName, source }) {
  return !engineerName && source !== 'import';
}

export function findLastSavedAt(tests) {
  const saveTimes = tests.map(({ savedAt }) => savedAt);
  return saveTimes.sort().at(-1) ?? null;
}

/** Compares two duplicate-free lists of test IDs without regard to order. */
export function isSameTestSet(leftIds, rightIds) {
  const rightIdSet = new Set(rightIds);
  return (
    leftIds.length === rightIds.length &&
    leftIds.every(id => rightIdSet.has(id))
  );
}

export function assertJobHasTests({ testIds }) {
  if (testIds.length === 0) {
    throw new UserFacingError('testIds must not be empty', {
      userMessage: 'There are no tests at this site on these dates.',
    });
  }
}

/**
 * Summarises a job's `tests`, oldest first. `otherTests` are the same
 * appliances' tests outside the job, which can leave a failure unresolved or
 * set an electrical due date. `repairCodes` and `chargeCodes` are list items.
 */
export function summarizeJob({
  tests,
  otherTests,
  outstandingAppliances,
  repairCodes,
  chargeCodes,
}) {
  const getApplianceUuid = test => test.applianceUuid;
  const otherTestsByAppliance = groupItems(otherTests, getApplianceUuid);
  const appliances = sortNaturally(
    [...groupItems(tests, getApplianceUuid)].map(([uuid, applianceTests]) =>
      summarizeAppliance(applianceTests, otherTestsByAppliance.get(uuid)),
    ),
    ({ latestTest }) => latestTest.applianceId,
  );
  const filterByStatus = status =>
    appliances.filter(appliance => appliance.status === status);

  return {
    testIds: tests.map(test => test.id),
    lastSavedAt: findLastSavedAt(tests),
    testDateRange: getTestDateRange(tests),
    firstDueDate: findFirstDueDate(appliances),
    totals: {
      applianceCount: appliances.length,
      passedCount: filterByStatus('pass').length,
      visualOnlyCount: filterByStatus('visualOnly').length,
      repairedCount: filterByStatus('repaired').length,
      failedCount: filterByStatus('fail').length,
      testCount: tests.length,
    },
    appliances: Object.keys(JOB_STATUS_LABELS).flatMap(filterByStatus),
    outstandingAppliances,
    repairCodeTotals: countCodes(
      tests.flatMap(test => test.repairCodes),
      repairCodes,
    ),
    chargeCodeTotals: countCodes(
      tests.map(test => test.chargeCode).filter(Boolean),
      chargeCodes,
    ),
    unattributedTestCount: tests.filter(isUnattributedTest).length,
    engineers: countTestsByFields(tests, ['engineerName']),
    instruments: countTestsByFields(tests, INSTRUMENT_FIELDS),
  };
}
