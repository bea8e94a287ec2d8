import { insertAppliances } from '../../src/database/appliances';
import { refreshApplianceStatuses } from '../../src/database/applianceStatuses';
import { insertCustomers } from '../../src/database/customers';
import { findSite, insertSites } from '../../src/database/sites';
import {
  findTestRecord,
  insertTestRecords,
} from '../../src/database/testRecords';
import { computeOutcome } from '../../src/domain/outcome';

const DEFAULT_INSTANT = '2026-03-10T10:00:00.000Z';

export function buildMeasurement(kind, result, limit = null) {
  return {
    kind,
    limit,
    result,
    testVoltage: kind === 'insulation' ? 500 : null,
  };
}

/** Builds a passing Class I record as the repositories return it. */
export function buildTestRecord(overrides = {}) {
  const testRecord = {
    id: 'test-1',
    applianceUuid: 'appliance-1',
    applianceId: 'AB0001',
    description: 'Kettle',
    make: null,
    model: null,
    serial: null,
    fuseA: null,
    pricePence: null,
    applianceNotes: null,
    customerName: 'Acme Test Ltd',
    siteId: 'site-1',
    siteName: 'Riverside Office',
    locationName: 'Kitchen',
    testedAt: DEFAULT_INSTANT,
    savedAt: DEFAULT_INSTANT,
    testType: 'ClassI',
    visualMode: 'basic',
    visualStatus: 'pass',
    visualAnswers: {},
    measurements: [
      buildMeasurement('earthBond', '0.05', 0.1),
      buildMeasurement('insulation', '>19.99', 1),
    ],
    statedFailure: null,
    visualRetestMonths: 12,
    electricalRetestMonths: 12,
    cableLengthMetres: null,
    cableAreaMm2: null,
    repairCodes: [],
    chargeCode: null,
    repairInfo: null,
    notes: null,
    photos: [],
    source: 'manual',
    engineerName: null,
    instrumentName: null,
    instrumentSerial: null,
    calibrationDate: null,
    calibrationDueDate: null,
    ...overrides,
  };
  return { ...testRecord, ...computeOutcome(testRecord) };
}

/** Stores a site, under a new customer unless `customerId` is given. */
export function storeSite(
  { database, services },
  {
    customerId,
    customerName = 'Acme Test Ltd',
    name = 'Riverside Office',
  } = {},
) {
  return database.runTransaction(async executor => {
    const site = {
      id: services.generateUuid(),
      customerId: customerId ?? services.generateUuid(),
      name,
    };
    if (!customerId) {
      await insertCustomers(executor, [
        { id: site.customerId, name: customerName, createdAt: DEFAULT_INSTANT },
      ]);
    }
    await insertSites(executor, [site]);
    return findSite(executor, site.id);
  });
}

export async function storeAppliance(
  { database, services },
  site,
  overrides = {},
) {
  const appliance = {
    id: services.generateUuid(),
    customerId: site.customerId,
    siteId: site.id,
    applianceId: 'AB0001',
    description: 'Kettle',
    ...overrides,
  };
  await database.runTransaction(executor =>
    insertAppliances(executor, [appliance]),
  );
  return appliance;
}

export function storeTestRecord(
  { database, services },
  appliance,
  overrides = {},
) {
  const testRecord = buildTestRecord({
    id: services.generateUuid(),
    applianceUuid: appliance.id,
    siteId: appliance.siteId,
    ...overrides,
  });
  return database.runTransaction(async executor => {
    await insertTestRecords(executor, [testRecord]);
    await refreshApplianceStatuses(executor, [appliance.id]);
    return findTestRecord(executor, testRecord.id);
  });
}
