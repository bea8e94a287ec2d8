// The expected records as plain arrays. It imports nothing from src/, and its
// functions return new objects, so a backup of the model is a reference to it.

export const EMPTY_RECORDS = {
  sites: [],
  appliances: [],
  tests: [],
  signatures: [],
};

const sortById = rows => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));
const isFailure = ({ outcome }) => outcome.endsWith('Failure');

export function addRow(records, table, row) {
  return { ...records, [table]: [...records[table], row] };
}

export function updateRow(records, table, changes) {
  return {
    ...records,
    [table]: records[table].map(row =>
      row.id === changes.id ? { ...row, ...changes } : row,
    ),
  };
}

export function markSignaturesChanged(records, testIds) {
  const signatures = records.signatures.map(signature =>
    signature.testIds.some(id => testIds.includes(id))
      ? { ...signature, isChanged: true }
      : signature,
  );
  return { ...records, signatures };
}

/** Deletes the row with `id` from its table, and every row that depends on it. */
export function deleteRow(records, id) {
  const isKept = row => row.id !== id && row.siteId !== id;
  const appliances = records.appliances.filter(isKept);
  const tests = records.tests.filter(
    test =>
      isKept(test) &&
      appliances.some(appliance => appliance.id === test.applianceUuid),
  );
  return markSignaturesChanged(
    {
      sites: records.sites.filter(isKept),
      appliances,
      tests,
      signatures: records.signatures.filter(isKept),
    },
    records.tests.filter(test => !tests.includes(test)).map(test => test.id),
  );
}

export function findApplianceByLabel(records, customerId, applianceId) {
  return records.appliances.find(
    appliance =>
      appliance.customerId === customerId &&
      appliance.applianceId.toLowerCase() === applianceId.toLowerCase(),
  );
}

/** The sort is stable, so simultaneous tests keep their insertion order. */
function listHistory({ tests }, applianceUuid) {
  return tests
    .filter(test => test.applianceUuid === applianceUuid)
    .sort((a, b) => Date.parse(a.testedAt) - Date.parse(b.testedAt));
}

function hasElectricalFailure(history) {
  const lastElectricalTest = history.findLast(
    ({ outcome }) => !outcome.startsWith('visual'),
  );
  return lastElectricalTest?.outcome === 'insulationFailure';
}

/** A visual check cannot pass an appliance that has failed electrically. */
export function isTestAllowed(records, testId) {
  const test = records.tests.find(({ id }) => id === testId);
  const history = listHistory(records, test.applianceUuid);
  const earlierTests = history.slice(0, history.indexOf(test));
  return test.outcome !== 'visualOnly' || !hasElectricalFailure(earlierTests);
}

function describeAppliance(records, { id, siteId, applianceId }) {
  const history = listHistory(records, id);
  const latestTest = history.at(-1);
  return {
    id,
    siteId,
    applianceId,
    latestTestId: latestTest?.id ?? null,
    isFailed: latestTest
      ? Number(isFailure(latestTest) || hasElectricalFailure(history))
      : null,
  };
}

/** Returns the rows that the database must hold, each table sorted by ID. */
export function listExpectedRows(records) {
  return {
    sites: sortById(records.sites),
    appliances: sortById(records.appliances).map(appliance =>
      describeAppliance(records, appliance),
    ),
    tests: sortById(records.tests).map(test => ({
      id: test.id,
      applianceUuid: test.applianceUuid,
      siteId: test.siteId,
      testedAt: test.testedAt,
      overallStatus: isFailure(test) ? 'fail' : 'pass',
      photoPath: test.photoPath,
    })),
    signatures: sortById(records.signatures).map(({ id, isChanged }) => ({
      id,
      isChanged: Number(isChanged),
    })),
  };
}

export function listPhotoPaths({ tests }) {
  return tests.map(test => test.photoPath).filter(Boolean);
}
