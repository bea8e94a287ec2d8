// Applies entries, oldest first, to the in-memory appliance states.
import { toLocalDate } from '../../domain/dates';
import { createMatchKey } from '../../domain/text';
import { inferTestType } from '../../formats/register/buildImportedTest';
import { processEachItem } from '../progress';

function createState({ customerId, details }, generateUuid) {
  return {
    stored: null,
    planned: {
      id: generateUuid(),
      customerId,
      applianceId: details.applianceId,
      description: '',
    },
    storedTests: [],
    latestTimestamp: -Infinity,
  };
}

/** Finds an entry's appliance by its stored test, its ID or its previous ID. */
function resolveState(entry, { applianceIndex, generateUuid }) {
  const { idKey, details, storedTest } = entry;
  if (storedTest) {
    return applianceIndex.findByUuid(storedTest.applianceUuid);
  }
  const statesByIdKey = applianceIndex.getStatesByIdKey(entry.customerId);
  if (!statesByIdKey.has(idKey)) {
    statesByIdKey.set(
      idKey,
      statesByIdKey.get(createMatchKey(details.oldApplianceId ?? '')) ??
        createState(entry, generateUuid),
    );
  }
  return statesByIdKey.get(idKey);
}

/** A blank cell keeps an appliance at its site. No column means the chosen site. */
function resolveSiteId({ customerId, details }, { planned }, context) {
  const { siteIndex, defaultSite, hasSiteColumn } = context;
  if (details.siteName) {
    return siteIndex.sites.findOrCreate(details.siteName, customerId).id;
  }
  const isSiteChosen = !hasSiteColumn && customerId === defaultSite.customerId;
  return planned.siteId && !isSiteChosen
    ? planned.siteId
    : siteIndex.sites.findOrCreate(defaultSite.name, customerId).id;
}

function resolveLocationId({ details }, { planned }, siteId, { siteIndex }) {
  if (details.locationName) {
    return siteIndex.locations.findOrCreate(details.locationName, siteId).id;
  }
  return siteId === planned.siteId ? planned.locationId : null;
}

/** Gives the appliance the row's ID if the row names its present one as old. */
function resolveApplianceId(entry, state, { applianceIndex }) {
  const { idKey, details } = entry;
  const { applianceId } = state.planned;
  const oldIdKey =
    details.oldApplianceId && createMatchKey(details.oldApplianceId);
  const statesByIdKey = applianceIndex.getStatesByIdKey(entry.customerId);
  if (
    oldIdKey &&
    oldIdKey !== idKey &&
    oldIdKey === createMatchKey(applianceId) &&
    statesByIdKey.get(idKey) === state
  ) {
    statesByIdKey.delete(oldIdKey);
    return details.applianceId;
  }
  return applianceId;
}

function applyDetails(entry, state, siteId, context) {
  const { details, timestamp } = entry;
  const { planned } = state;
  const newTest = entry.storedTest ? null : entry.test;
  const statedType = details.testType === 'unknown' ? null : details.testType;
  const isFoundAgain =
    newTest &&
    planned.absenceDate &&
    toLocalDate(timestamp) > planned.absenceDate;
  state.planned = {
    id: planned.id,
    customerId: planned.customerId,
    siteId,
    locationId: resolveLocationId(entry, state, siteId, context),
    applianceId: resolveApplianceId(entry, state, context),
    description: details.description ?? planned.description,
    make: details.make ?? planned.make,
    model: details.model ?? planned.model,
    serial: details.serial ?? planned.serial,
    fuseA: details.fuseA ?? planned.fuseA,
    pricePence: details.pricePence ?? planned.pricePence,
    notes: details.applianceNotes ?? planned.notes,
    testType: statedType ?? newTest?.testType ?? planned.testType,
    absenceReason: isFoundAgain ? null : planned.absenceReason,
    absenceDate: isFoundAgain ? null : planned.absenceDate,
  };
}

/** Returns the entry's `test` with the fields that say where and when it was. */
function planTest(entry, state, siteId, { generateUuid, nowTimestamp }) {
  const { test, details } = entry;
  if (!details.testType && state.stored) {
    test.testType = inferTestType(test.measurements, state.stored.testType);
  }
  return Object.assign(test, {
    id: entry.reference ?? generateUuid(),
    applianceUuid: state.planned.id,
    siteId,
    // A time later today would outrank a test that is made after the import.
    testedAt: new Date(Math.min(entry.timestamp, nowTimestamp)).toISOString(),
    importKey: entry.importKey,
  });
}

/** Whether the row is one that the phone has already seen, details included. */
function isAlreadyApplied({ storedTest, reference, importKey }) {
  return (
    storedTest !== undefined &&
    (storedTest.id === reference || storedTest.importKey === importKey)
  );
}

function isOlderThanLatestTest({ storedTest, timestamp }, state) {
  const rowTimestamp = storedTest ? Date.parse(storedTest.testedAt) : timestamp;
  return rowTimestamp !== null && rowTimestamp < state.latestTimestamp;
}

/**
 * Returns the new `testRecords`, the `states` that rows were applied to, and
 * `applianceCount`, the number of appliances that the entries name.
 */
export async function mergeEntries(entries, context, reportProgress) {
  const testRecords = [];
  const states = new Set();
  const applianceUuids = new Set();

  await processEachItem(entries, reportProgress, entry => {
    const state = resolveState(entry, context);
    applianceUuids.add(entry.storedTest?.applianceUuid ?? state.planned.id);
    if (isAlreadyApplied(entry)) {
      return;
    }
    const isCurrent = !isOlderThanLatestTest(entry, state);
    const hasNewTest = entry.test !== null && !entry.storedTest;
    if (!isCurrent && !hasNewTest) {
      return;
    }
    const siteId = resolveSiteId(entry, state, context);
    if (hasNewTest) {
      testRecords.push(planTest(entry, state, siteId, context));
      state.latestTimestamp = Math.max(state.latestTimestamp, entry.timestamp);
    }
    if (isCurrent) {
      applyDetails(entry, state, siteId, context);
      states.add(state);
    }
  });
  return {
    testRecords,
    states: [...states],
    applianceCount: applianceUuids.size,
  };
}
