// Triggers set a signature's isChanged when a signed test is edited or deleted.
import { groupItems } from '../domain/collections';
import { isSameTestSet } from '../domain/job/jobSummary';
import { insertRows, selectFirstRow } from './statements';

export async function insertSignature(executor, { testIds, ...signature }) {
  await insertRows(executor, 'signature', [signature]);
  await insertRows(
    executor,
    'signedTest',
    testIds.map(testId => ({ signatureId: signature.id, testId })),
  );
}

/** Lists a site's signatures, newest first. */
export async function listSignatures(executor, siteId) {
  const rows = await executor.execute(
    `SELECT id, signerName, signedAt, imagePath, isChanged,
       (SELECT count(*) FROM signedTest WHERE signatureId = signature.id) AS testCount
     FROM signature WHERE siteId = ? ORDER BY signedAt DESC, rowid DESC`,
    [siteId],
  );
  return rows.map(row => ({ ...row, isChanged: row.isChanged === 1 }));
}

/** Lists the IDs of the signatures that were given for exactly `testIds`. */
export async function listMatchingSignatureIds(executor, testIds) {
  if (testIds.length === 0) {
    return [];
  }
  const rows = await executor.execute(
    `SELECT signatureId, testId FROM signedTest
     WHERE signatureId IN (SELECT signatureId FROM signedTest WHERE testId = ?)`,
    [testIds[0]],
  );
  return [...groupItems(rows, row => row.signatureId)]
    .filter(([, signedTests]) =>
      isSameTestSet(
        signedTests.map(row => row.testId),
        testIds,
      ),
    )
    .map(([signatureId]) => signatureId);
}

/** Returns whether changing the test would mark a signature as changed. */
export async function isTestSigned(executor, testId) {
  const row = await selectFirstRow(
    executor,
    `SELECT signatureId FROM signedTest JOIN signature ON signature.id = signatureId
     WHERE testId = ? AND NOT isChanged LIMIT 1`,
    [testId],
  );
  return row !== null;
}
