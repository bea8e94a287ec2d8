// Released: change the schema in a new migration, never here.
import { insertRows } from '../statements';
import { DEFAULT_LISTS } from './001-defaultLists';

const STATEMENTS = [
  `CREATE TABLE databaseState (
    revision INTEGER NOT NULL,
    importRevision INTEGER,
    importSummary TEXT,
    pendingSettings TEXT
  )`,
  'INSERT INTO databaseState (revision) VALUES (0)',

  `CREATE TABLE customer (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    contact TEXT,
    phone TEXT,
    email TEXT,
    address TEXT,
    createdAt TEXT NOT NULL
  )`,

  `CREATE TABLE site (
    id TEXT PRIMARY KEY NOT NULL,
    customerId TEXT NOT NULL REFERENCES customer (id),
    name TEXT NOT NULL CHECK (name <> ''),
    address TEXT,
    UNIQUE (customerId, id)
  )`,

  `CREATE TABLE location (
    id TEXT PRIMARY KEY NOT NULL,
    siteId TEXT NOT NULL REFERENCES site (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> '')
  )`,
  'CREATE INDEX locationBySite ON location (siteId)',

  `CREATE TABLE appliance (
    id TEXT PRIMARY KEY NOT NULL,
    customerId TEXT NOT NULL,
    siteId TEXT NOT NULL,
    locationId TEXT REFERENCES location (id) ON DELETE SET NULL,
    applianceId TEXT NOT NULL CHECK (applianceId <> ''),
    applianceIdKey TEXT NOT NULL,
    description TEXT NOT NULL,
    make TEXT,
    model TEXT,
    serial TEXT,
    fuseA REAL CHECK (fuseA > 0),
    pricePence INTEGER CHECK (pricePence >= 0),
    notes TEXT,
    testType TEXT CHECK (testType IN ('ClassI', 'ClassII', 'Lead', 'PRCD')),
    absenceReason TEXT CHECK (absenceReason IN ('notFound', 'inUse', 'disposed')),
    absenceDate TEXT,
    searchText TEXT NOT NULL,
    UNIQUE (applianceIdKey, customerId),
    FOREIGN KEY (customerId, siteId) REFERENCES site (customerId, id) ON DELETE CASCADE
  )`,
  'CREATE INDEX applianceBySite ON appliance (siteId, customerId)',
  `CREATE INDEX applianceInUseBySite ON appliance (siteId, id, absenceReason)
    WHERE absenceReason IS NOT 'disposed'`,
  'CREATE INDEX applianceByLocation ON appliance (locationId)',
  // searchText holds the ID, description and serial; this index covers a search.
  'CREATE INDEX applianceBySearchText ON appliance (searchText)',

  `CREATE TABLE testRecord (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    applianceUuid TEXT NOT NULL REFERENCES appliance (id) ON DELETE CASCADE,
    siteId TEXT NOT NULL REFERENCES site (id) ON DELETE CASCADE,
    locationName TEXT,
    testedAt TEXT NOT NULL,
    savedAt TEXT NOT NULL,
    testType TEXT CHECK (testType IN ('ClassI', 'ClassII', 'Lead', 'PRCD')),
    visualMode TEXT NOT NULL CHECK (visualMode IN ('basic', 'extended')),
    visualStatus TEXT CHECK (visualStatus IN ('pass', 'fail')),
    electricalStatus TEXT NOT NULL CHECK (electricalStatus IN ('pass', 'fail', 'notTested')),
    overallStatus TEXT NOT NULL CHECK (overallStatus IN ('pass', 'fail')),
    statedFailure TEXT CHECK (statedFailure IN ('file', 'tester')),
    visualRetestMonths INTEGER CHECK (visualRetestMonths BETWEEN 1 AND 60),
    electricalRetestMonths INTEGER CHECK (electricalRetestMonths BETWEEN 1 AND 60),
    cableLengthMetres REAL,
    cableAreaMm2 REAL,
    repairCodes TEXT,
    chargeCode TEXT,
    repairInfo TEXT,
    notes TEXT,
    source TEXT NOT NULL CHECK (source IN ('manual', 'tester', 'import')),
    engineerName TEXT,
    instrumentName TEXT,
    instrumentSerial TEXT,
    calibrationDate TEXT,
    calibrationDueDate TEXT,
    importKey TEXT,
    CHECK (overallStatus = 'fail' OR
      (visualStatus IS 'pass' AND electricalStatus <> 'fail' AND statedFailure IS NULL))
  )`,
  // The trailing columns let a filter skip rows without reading them.
  `CREATE INDEX testByDate ON testRecord
    (testedAt, sequence, overallStatus, electricalStatus, testType)`,
  'CREATE INDEX testBySite ON testRecord (siteId, testedAt)',
  'CREATE INDEX testByAppliance ON testRecord (applianceUuid, testedAt)',
  'CREATE INDEX testBySaveTime ON testRecord (savedAt)',

  `CREATE TABLE measurement (
    testId TEXT NOT NULL REFERENCES testRecord (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('earthBond', 'insulation', 'substituteLeakage',
      'touchCurrent', 'polarity', 'prcdTrip1x', 'prcdTrip5x')),
    "limit" REAL CHECK ("limit" > 0),
    result TEXT CHECK (result <> ''),
    unit TEXT NOT NULL,
    passed INTEGER CHECK (passed IN (0, 1)),
    testVoltage INTEGER,
    PRIMARY KEY (testId, position)
  ) WITHOUT ROWID`,

  `CREATE TABLE visualAnswer (
    testId TEXT NOT NULL REFERENCES testRecord (id) ON DELETE CASCADE,
    questionCode TEXT NOT NULL,
    answer TEXT NOT NULL CHECK (answer IN ('pass', 'fail', 'na')),
    PRIMARY KEY (testId, questionCode)
  ) WITHOUT ROWID`,

  `CREATE TABLE photo (
    id TEXT PRIMARY KEY NOT NULL,
    testId TEXT NOT NULL REFERENCES testRecord (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    arrows TEXT NOT NULL
  )`,
  'CREATE INDEX photoByTest ON photo (testId)',

  `CREATE TABLE applianceStatus (
    applianceUuid TEXT PRIMARY KEY NOT NULL REFERENCES appliance (id) ON DELETE CASCADE,
    latestTestId TEXT NOT NULL,
    latestTestedAt TEXT NOT NULL,
    latestStatus TEXT NOT NULL CHECK (latestStatus IN ('pass', 'visualOnly', 'fail')),
    isFailed INTEGER NOT NULL,
    visualDueDate TEXT,
    electricalDueDate TEXT,
    dueDate TEXT
  ) WITHOUT ROWID`,

  `CREATE TABLE signature (
    id TEXT PRIMARY KEY NOT NULL,
    siteId TEXT NOT NULL REFERENCES site (id) ON DELETE CASCADE,
    signedAt TEXT NOT NULL,
    signerName TEXT NOT NULL,
    imagePath TEXT NOT NULL,
    isChanged INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX signatureBySite ON signature (siteId, signedAt)',

  // testId has no foreign key: the list of what was signed outlives a test.
  `CREATE TABLE signedTest (
    signatureId TEXT NOT NULL REFERENCES signature (id) ON DELETE CASCADE,
    testId TEXT NOT NULL,
    PRIMARY KEY (signatureId, testId)
  ) WITHOUT ROWID`,
  'CREATE INDEX signedTestByTest ON signedTest (testId)',
  `CREATE TRIGGER markSignatureOnTestEdit AFTER UPDATE OF savedAt ON testRecord BEGIN
    UPDATE signature SET isChanged = 1
    WHERE id IN (SELECT signatureId FROM signedTest WHERE testId = OLD.id);
  END`,
  `CREATE TRIGGER markSignatureOnTestDelete AFTER DELETE ON testRecord BEGIN
    UPDATE signature SET isChanged = 1
    WHERE id IN (SELECT signatureId FROM signedTest WHERE testId = OLD.id);
  END`,

  `CREATE TABLE report (
    id TEXT PRIMARY KEY NOT NULL,
    siteId TEXT NOT NULL REFERENCES site (id) ON DELETE CASCADE,
    certificateNumber INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    issuedAt TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL,
    applianceCount INTEGER NOT NULL,
    contentHash TEXT NOT NULL,
    filePath TEXT NOT NULL,
    UNIQUE (certificateNumber, revision)
  )`,
  'CREATE INDEX reportBySite ON report (siteId, issuedAt)',

  `CREATE TABLE visit (
    siteId TEXT PRIMARY KEY NOT NULL REFERENCES site (id) ON DELETE CASCADE,
    startDate TEXT NOT NULL,
    activityDate TEXT NOT NULL,
    scope TEXT NOT NULL CHECK (scope IN ('due', 'all'))
  )`,

  `CREATE TABLE printJob (
    sequence INTEGER PRIMARY KEY,
    applianceUuid TEXT NOT NULL UNIQUE REFERENCES appliance (id) ON DELETE CASCADE
  )`,

  `CREATE TABLE customTestSetup (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    sequenceName TEXT NOT NULL CHECK (sequenceName <> ''),
    testType TEXT NOT NULL CHECK (testType IN ('ClassI', 'ClassII', 'Lead', 'PRCD')),
    steps TEXT NOT NULL
  )`,

  `CREATE TABLE descriptionProfile (
    descriptionKey TEXT PRIMARY KEY NOT NULL,
    profile TEXT NOT NULL
  )`,

  `CREATE TABLE listItem (
    id TEXT PRIMARY KEY NOT NULL,
    listType TEXT NOT NULL CHECK (listType IN ('description', 'site', 'location', 'fuse',
      'repairCode', 'chargeCode')),
    value TEXT NOT NULL CHECK (value <> ''),
    description TEXT,
    sort INTEGER NOT NULL,
    UNIQUE (listType, value)
  )`,
];

export async function createSchema(executor, { generateUuid }) {
  for (const statement of STATEMENTS) {
    await executor.execute(statement);
  }
  const listItems = Object.entries(DEFAULT_LISTS).flatMap(([listType, items]) =>
    items.map(({ value, description = null }, sort) => ({
      id: generateUuid(),
      listType,
      value,
      description,
      sort,
    })),
  );
  await insertRows(executor, 'listItem', listItems);
}
