// Applies entries, oldest first, to the in-memory appliance states.
import { toLocalDate } from '../../domain/dates';
import { createMatchKey } from '../../domain/text';
import { inferTestType } from '../../formats/register/buildImportedTest';
import { processEachItem } from './progress';

function createState({ customerId, values }, generateUuid) {
  return {
    stored: null,
    planned: {
      id: generateUuid(),
      customerId,
      applianceId: values.applianceId,
      description: '',
    },
    storedTests: [],
    latestTimestamp: -Infinity,
  };
}

/**
 * Finds an entry's appliance by its stored test, its ID or its previous ID, and
 * files it under that ID, so that the following rows reach the same appliance.
 */
function resolveState(entry, { applianceIndex, generateUuid }) {
  const { idKey, values, storedTest } = entry;
  const statesByIdKey = applianceIndex.getStatesByIdKey(entry.customerId);
  const state = storedTest
    ? applianceIndex.findByUuid(storedTest.applianceUuid)
    : statesByIdKey.get(idKey) ??
      statesByIdKey.get(createMatchKey(values.oldApplianceId ?? '')) ??
      createState(entry, generateUuid);
  if (
    state?.planned.customerId === entry.customerId &&
    !statesByIdKey.has(idKey)
  ) {
    statesByIdKey.set(idKey, state);
  }
  return state;
}

/** A blank cell keeps an appliance at its site. No column means the chosen site. */
function resolveSiteId({ customerId, values }, { planned }, context) {
  const { siteIndex, defaultSite, hasSiteColumn } = context;
  if (values.siteName) {
    return siteIndex.sites.findOrCreate(values.siteName, customerId).id;
  }
  const isSiteChosen = !hasSiteColumn && customerId === defaultSite.customerId;
  return planned.siteId && !isSiteChosen
    ? planned.siteId
    : siteIndex.sites.findOrCreate(defaultSite.name, customerId).id;
}

function resolveLocationId({ values }, { planned }, siteId, { siteIndex }) {
  if (values.locationName) {
    return siteIndex.locations.findOrCreate(values.locationName, siteId).id;
  }
  return siteId === planned.siteId ? planned.locationId : null;
}

/** Gives the appliance the row's ID if the row names its present one as old. */
function resolveApplianceId(entry, state, { applianceIndex }) {
  const { idKey, values } = entry;
  const { applianceId } = state.planned;
  const oldIdKey =
    values.oldApplianceId && createMatchKey(values.oldApplianceId);
  const statesByIdKey = applianceIndex.getStatesByIdKey(entry.customerId);
  if (
    oldIdKey &&
    oldIdKey !== idKey &&
    oldIdKey === createMatchKey(applianceId) &&
    statesByIdKey.get(idKey) === state
  ) {
    statesByIdKey.delete(oldIdKey);
    return values.applianceId;
  }
  return applianceId;
}

function applyDetails(entry, state, siteId, context) {
  const { values, timestamp } = entry;
  const { planned } = state;
  const newTest = entry.storedTest ? null : entry.test;
  const statedType = values.testType === 'unknown' ? null : values.testType;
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
    description: values.description ?? planned.description,
    make: values.make ?? planned.make,
    model: values.model ?? planned.model,
    serial: values.serial ?? planned.serial,
    fuseA: values.fuseA ?? planned.fuseA,
    pricePence: values.pricePence ?? planned.pricePence,
    notes: values.applianceNotes ?? planned.notes,
    testType: statedType ?? newTest?.testType ?? planned.testType,
    absenceReason: isFoundAgain ? null : planned.absenceReason,
    absenceDate: isFoundAgain ? null : planned.absenceDate,
  };
}

/** Returns the entry's `test` with the fields that say where and when it was. */
function planTest(entry, state, siteId, { generateUuid, nowTimestamp }) {
  const { test, values } = entry;
  if (!values.testType && state.stored) {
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
