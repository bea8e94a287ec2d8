// Each pass sets `entry.storedTest` on the entries that it recognises. A stored
// test answers for one entry only, so equal tests in one file are all kept.
import { listTestsByIds } from '../../database/registerQueries';
import { loadMeasurementsByTestId } from '../../database/testDetails';
import { groupItems, removeDuplicates } from '../../domain/collections';
import {
  createResultsKey,
  getTestIdentity,
} from '../../formats/register/importKeys';
import { listMappedKinds } from '../../formats/register/measurementCells';
import { processEachItem, processInBatches, scaleProgress } from '../progress';

const getDayStart = time => new Date(time).setHours(0, 0, 0, 0);
const getMinuteStart = time => new Date(time).setUTCSeconds(0, 0);

function claimTest(entry, test, claimedIds) {
  if (test) {
    entry.storedTest = test;
    claimedIds.add(test.id);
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
        claimTest(entriesById.get(test.id), test, claimedIds),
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
      for (const test of storedTests) {
        if (test.importKey && !context.claimedIds.has(test.id)) {
          const key = createKey(stored.customerId, test.importKey);
          const equalTests = testsByKey.get(key) ?? [];
          equalTests.push(test);
          testsByKey.set(key, equalTests);
        }
      }
    },
  );
  await processEachItem(
    testsByKey.size > 0 ? entries : [],
    scaleProgress(reportProgress, 0.5, 1),
    entry => {
      const key = createKey(entry.customerId, entry.importKey);
      claimTest(entry, testsByKey.get(key)?.shift(), context.claimedIds);
    },
  );
}

/** Compares to the minute, or to the day for a row that gives no time. */
function listSimilarTests(entry, { applianceIndex, claimedIds }) {
  const { customerId, idKey, timestamp, hasTime, isFailure } = entry;
  const state = applianceIndex.getStatesByIdKey(customerId).get(idKey);
  if (!state) {
    return [];
  }
  state.unclaimedTestsByDay ??= groupItems(
    state.storedTests.filter(test => !claimedIds.has(test.id)),
    test => getDayStart(test.testedAt),
  );
  return (state.unclaimedTestsByDay.get(getDayStart(timestamp)) ?? []).filter(
    test =>
      (test.overallStatus === 'fail') === isFailure &&
      (!hasTime || getMinuteStart(test.testedAt) === getMinuteStart(timestamp)),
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
        removeDuplicates(candidateLists.flat().map(test => test.id)),
      );
      const createStoredKey = test =>
        createResultsKey(
          (measurementsByTestId.get(test.id) ?? []).filter(({ kind }) =>
            kinds.includes(kind),
          ),
        );
      batch.forEach((entry, index) => {
        const equalTest = candidateLists[index].find(
          test =>
            !context.claimedIds.has(test.id) &&
            createStoredKey(test) === createResultsKey(entry.test.measurements),
        );
        claimTest(entry, equalTest, context.claimedIds);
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
