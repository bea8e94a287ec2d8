import { executeForValues, insertRows, selectFirstRow } from './statements';

const TEST_ID_PAGE_SIZE = 5000;

const SELECT_LABELS = `
  SELECT applianceUuid, latestTestId || ' ' || latestStatus || ' ' || isFailed AS resultKey
  FROM applianceStatus`;

/** Returns when the oldest test not in the last backup was saved, or null. */
export async function findOldestUnbackedSaveTime(executor, lastBackupAt) {
  const { savedAt } = await selectFirstRow(
    executor,
    'SELECT min(savedAt) AS savedAt FROM testRecord WHERE savedAt > ?',
    [lastBackupAt ?? ''],
  );
  return savedAt;
}

export function countDatabaseContents(executor) {
  return selectFirstRow(
    executor,
    `SELECT
       (SELECT count(*) FROM customer) AS customerCount,
       (SELECT count(*) FROM site) AS siteCount,
       (SELECT count(*) FROM appliance) AS applianceCount,
       (SELECT count(*) FROM testRecord) AS testCount,
       (SELECT count(*) FROM photo) AS photoCount,
       (SELECT count(*) FROM signature) AS signatureCount,
       (SELECT count(*) FROM report) AS reportCount,
       (SELECT max(testedAt) FROM testRecord) AS latestTestedAt`,
  );
}

/** Returns the relative path of every file that a row names. */
export async function listDataFilePaths(executor) {
  const rows = await executor.execute(
    `SELECT filePath FROM photo
     UNION SELECT imagePath FROM signature
     UNION SELECT filePath FROM report`,
  );
  return rows.map(row => row.filePath);
}

export async function listAllTestIds(executor) {
  const testIds = [];
  let rows;
  do {
    rows = await executor.execute(
      `SELECT id FROM testRecord WHERE id > ? ORDER BY id LIMIT ${TEST_ID_PAGE_SIZE}`,
      [testIds.at(-1) ?? ''],
    );
    testIds.push(...rows.map(row => row.id));
  } while (rows.length === TEST_ID_PAGE_SIZE);
  return testIds;
}

export async function countAbsentTests(executor, testIds) {
  const rows = await executeForValues(
    executor,
    testIds,
    placeholders =>
      `SELECT count(*) AS testCount FROM testRecord WHERE id IN (${placeholders})`,
  );
  return rows.reduce((count, row) => count - row.testCount, testIds.length);
}

/** Returns each trigger's name, and each column's as "table.column". */
export async function listSchemaNames(executor) {
  const schemaObjects = await executor.execute(
    `SELECT type, name FROM sqlite_master
     WHERE type IN ('table', 'trigger') AND name <> 'android_metadata'
     ORDER BY name`,
  );
  const names = [];
  for (const { type, name } of schemaObjects) {
    if (type === 'trigger') {
      names.push(name);
    } else {
      const columns = await executor.execute(
        `PRAGMA table_info("${name.replaceAll('"', '""')}")`,
      );
      names.push(...columns.map(column => `${name}.${column.name}`));
    }
  }
  return names;
}

/** Returns the label queue in order, with the result that each label shows. */
export function listQueuedLabels(executor) {
  return executor.execute(
    `${SELECT_LABELS} JOIN printJob USING (applianceUuid) ORDER BY sequence`,
  );
}

/** Queues only those `queuedLabels` that would show the same result here. */
export async function replaceLabelQueue(executor, queuedLabels) {
  const labels = await executeForValues(
    executor,
    queuedLabels.map(label => label.applianceUuid),
    placeholders => `${SELECT_LABELS} WHERE applianceUuid IN (${placeholders})`,
  );
  const resultKeysByUuid = new Map(
    labels.map(label => [label.applianceUuid, label.resultKey]),
  );
  const printJobs = queuedLabels
    .filter(
      label => resultKeysByUuid.get(label.applianceUuid) === label.resultKey,
    )
    .map(({ applianceUuid }) => ({ applianceUuid }));
  await executor.execute('DELETE FROM printJob');
  await insertRows(executor, 'printJob', printJobs);
}
