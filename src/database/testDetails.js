// The child rows of a test record: measurements, visual answers and photos.
import { groupItems } from '../domain/collections';
import { MEASUREMENT_KINDS } from '../domain/measurementKinds';
import { evaluateMeasurement } from '../domain/measurements';
import { executeForValues, insertRows } from './statements';

const PASSED_BY_STATUS = { pass: 1, fail: 0 };

function toMeasurementRows({ id, measurements }) {
  return measurements.map((measurement, position) => ({
    testId: id,
    position,
    kind: measurement.kind,
    limit: measurement.limit,
    result: measurement.result,
    unit: MEASUREMENT_KINDS[measurement.kind].unit,
    passed: PASSED_BY_STATUS[evaluateMeasurement(measurement)],
    testVoltage: measurement.testVoltage,
  }));
}

function toVisualAnswerRows({ id, visualAnswers }) {
  return Object.entries(visualAnswers).map(([questionCode, answer]) => ({
    testId: id,
    questionCode,
    answer,
  }));
}

function toPhotoRows({ id: testId, photos }) {
  return photos.map(({ id, filePath, width, height, arrows }) => ({
    id,
    testId,
    filePath,
    width,
    height,
    arrows: JSON.stringify(arrows),
  }));
}

export async function insertTestDetails(executor, testRecords) {
  await insertRows(
    executor,
    'measurement',
    testRecords.flatMap(toMeasurementRows),
  );
  await insertRows(
    executor,
    'visualAnswer',
    testRecords.flatMap(toVisualAnswerRows),
  );
  await insertRows(executor, 'photo', testRecords.flatMap(toPhotoRows));
}

export async function deleteTestDetails(executor, testId) {
  for (const table of ['measurement', 'visualAnswer', 'photo']) {
    await executor.execute(`DELETE FROM ${table} WHERE testId = ?`, [testId]);
  }
}

async function loadRowsByTestId(executor, testIds, buildSql) {
  return groupItems(
    await executeForValues(executor, testIds, buildSql),
    row => row.testId,
  );
}

export function loadMeasurementsByTestId(executor, testIds) {
  return loadRowsByTestId(
    executor,
    testIds,
    placeholders => `
      SELECT testId, kind, "limit", result, testVoltage FROM measurement
      WHERE testId IN (${placeholders}) ORDER BY testId, position`,
  );
}

/** Turns testRecord rows into whole test records, with three queries a chunk. */
export async function attachTestDetails(executor, testRows) {
  const testIds = testRows.map(row => row.id);
  const measurements = await loadMeasurementsByTestId(executor, testIds);
  const visualAnswers = await loadRowsByTestId(
    executor,
    testRows.filter(row => row.visualMode === 'extended').map(row => row.id),
    placeholders =>
      `SELECT * FROM visualAnswer WHERE testId IN (${placeholders})`,
  );
  const photos = await loadRowsByTestId(
    executor,
    testIds,
    placeholders =>
      `SELECT * FROM photo WHERE testId IN (${placeholders}) ORDER BY rowid`,
  );
  return testRows.map(row =>
    Object.assign(row, {
      repairCodes: row.repairCodes ? JSON.parse(row.repairCodes) : [],
      measurements: (measurements.get(row.id) ?? []).map(
        ({ kind, limit, result, testVoltage }) => ({
          kind,
          limit,
          result,
          testVoltage,
        }),
      ),
      visualAnswers: Object.fromEntries(
        (visualAnswers.get(row.id) ?? []).map(({ questionCode, answer }) => [
          questionCode,
          answer,
        ]),
      ),
      photos: (photos.get(row.id) ?? []).map(
        ({ testId, arrows, ...photo }) => ({
          ...photo,
          arrows: JSON.parse(arrows),
        }),
      ),
    }),
  );
}
