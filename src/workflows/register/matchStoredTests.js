// Each pass sets `entry.storedTest` on the entries that it recognises. A stored
// test answers for one entry only, so equal tests in one file are all kept.
import { listTestsByIds } from '../../database/registerQueries';
import { loadMeasurementsByTestId } from '../../database/testDetails';
import { toLocalDate } from '../../domain/dates';
import {
  createResultsKey,
  getTestIdentity,
} from '../../formats/register/importKeys';
import { listMappedKinds } from '../../formats/register/measurementCells';
import { processEachItem, processInBatches, scaleProgress } from './progress';

const MILLISECONDS_PER_MINUTE = 60 * 1000;
const LONGEST_DAY_MILLISECONDS = 25 * 60 * MILLISECONDS_PER_MINUTE;

function claimTest(entry, candidates, claimedIds) {
  entry.storedTest = candidates.find(test => !claimedIds.has(test.id));
  if (entry.storedTest) {
    claimedIds.add(entry.storedTest.id);
  }
}

function matchByReference(entries, { database, claimedIds }, reportProgress) {
  return processInBatches(
    entries.filter(entry => entry.reference),
    reportProgress,
    async batch => {
      const entriesById = new Map(batch.map(entry => [entry.reference, entry]));
      const tests = await listTestsByIds(database, [...entriesById.keys()]);
      tests.forEach(test =>
        claimTest(entriesById.get(test.id), [test], claimedIds),
      );
    },
  );
}

async function matchByImportKey(entries, context, reportProgress) {
  const createKey = (customerId, importKey) =>
    `${customerId} ${getTestIdentity(importKey)}`;
  const testsByKey = new Map();
  await processEachItem(
    context.applianceIndex.storedStates,
    scaleProgress(reportProgress, 0, 0.5),
    ({ stored, storedTests }) => {
      for (const test of storedTests.filter(({ importKey }) => importKey)) {
        const key = createKey(stored.customerId, test.importKey);
        testsByKey.set(key, [...(testsByKey.get(key) ?? []), test]);
      }
    },
  );
  await processEachItem(
    testsByKey.size > 0 ? entries : [],
    scaleProgress(reportProgress, 0.5, 1),
    entry => {
      const key = createKey(entry.customerId, entry.importKey);
      claimTest(entry, testsByKey.get(key) ?? [], context.claimedIds);
    },
  );
}

/** Compares to the minute, or to the day for a row that gives no time. */
function isSameTime({ timestamp, hasTime }, testedAt) {
  const storedTimestamp = Date.parse(testedAt);
  if (hasTime) {
    return (
      Math.floor(storedTimestamp / MILLISECONDS_PER_MINUTE) ===
      Math.floor(timestamp / MILLISECONDS_PER_MINUTE)
    );
  }
  return (
    Math.abs(storedTimestamp - timestamp) < LONGEST_DAY_MILLISECONDS &&
    toLocalDate(storedTimestamp) === toLocalDate(timestamp)
  );
}

function listSimilarTests(entry, { applianceIndex, claimedIds }) {
  const state = applianceIndex
    .getStatesByIdKey(entry.customerId)
    .get(entry.idKey);
  const isFailure = entry.values.outcome === 'fail';
  return (state?.storedTests ?? []).filter(
    test =>
      !claimedIds.has(test.id) &&
      (test.overallStatus === 'fail') === isFailure &&
      isSameTime(entry, test.testedAt),
  );
}

/** Recognises a test that has been to a desktop package and lost its reference. */
function matchByContent(entries, context, reportProgress) {
  const kinds = listMappedKinds(context.mapping);
  return processInBatches(
    entries.filter(entry => !entry.reference),
    reportProgress,
    async batch => {
      const candidateLists = batch.map(entry =>
        listSimilarTests(entry, context),
      );
      const measurementsByTestId = await loadMeasurementsByTestId(
        context.database,
        [...new Set(candidateLists.flat().map(test => test.id))],
      );
      const createStoredKey = test =>
        createResultsKey(
          (measurementsByTestId.get(test.id) ?? []).filter(({ kind }) =>
            kinds.includes(kind),
          ),
        );
      batch.forEach((entry, index) => {
        const equalTests = candidateLists[index].filter(
          test =>
            createStoredKey(test) === createResultsKey(entry.test.measurements),
        );
        claimTest(entry, equalTests, context.claimedIds);
      });
    },
  );
}

const PASSES = [matchByReference, matchByImportKey, matchByContent];

/** Runs the passes, most certain first. References in `entries` are distinct. */
export async function matchStoredTests(
  entries,
  { database, applianceIndex, mapping },
  reportProgress,
) {
  const context = { database, applianceIndex, mapping, claimedIds: new Set() };
  for (const [index, matchEntries] of PASSES.entries()) {
    await matchEntries(
      entries.filter(entry => entry.test && !entry.storedTest),
      context,
      scaleProgress(
        reportProgress,
        index / PASSES.length,
        (index + 1) / PASSES.length,
      ),
    );
  }
}
