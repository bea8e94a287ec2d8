import { countTests, readTestBatches } from '../../database/testSearch';
import {
  formatCsvHeader,
  formatCsvRows,
  listExportFields,
} from '../../formats/register/formatTestsCsv';
import { allocateOutgoingPath, discardPath } from '../storage/dataFiles';
import { createProgressReporter } from '../progress';

/**
 * Writes the tests that match `filter`, oldest first, one page at a time. A
 * failed or cancelled export leaves no partial file.
 */
export async function exportTestsCsv(
  { database, services },
  { filter, fileName, isCustomerCopy = false, onProgress, signal },
) {
  const { fileSystem } = services;
  const reportProgress = createProgressReporter({ onProgress, signal });
  await reportProgress(0);
  const fields = listExportFields({ isCustomerCopy });
  const expectedCount = await countTests(database, filter);
  const path = await allocateOutgoingPath(services, fileName);
  let testCount = 0;
  try {
    await fileSystem.writeText(path, formatCsvHeader(fields));
    await readTestBatches(database, filter, async testRecords => {
      await fileSystem.appendText(path, formatCsvRows(fields, testRecords));
      testCount += testRecords.length;
      await reportProgress(Math.min(testCount / expectedCount, 1));
    });
  } catch (error) {
    await discardPath(services, path);
    throw error;
  }
  return { path, name: fileName, mimeType: 'text/csv', testCount };
}
