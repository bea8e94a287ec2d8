import { listTestRecords } from '../../database/testSearch';
import { updateTestAttribution } from '../../database/testRecords';
import { getCurrentInstant, toLocalDate } from '../../domain/dates';
import { isUnattributedTest } from '../../domain/job/jobSummary';
import { createAttribution } from '../../domain/settings';

/**
 * Gives the current engineer to a job's own tests that name none, and with it
 * the current instrument, unless that was calibrated only after the test.
 */
export function fillMissingAttribution(
  { database },
  { siteId, dateRange, settings },
) {
  const { engineerName, ...instrument } = createAttribution(settings);
  return database.runTransaction(async executor => {
    const jobTests = await listTestRecords(executor, { siteId, dateRange });
    const tests = jobTests.filter(isUnattributedTest);
    const testsWithoutInstrument = tests.filter(
      test =>
        !test.instrumentName &&
        (instrument.calibrationDate ?? '') <= toLocalDate(test.testedAt),
    );
    await updateTestAttribution(executor, tests, {
      engineerName,
      savedAt: getCurrentInstant(),
    });
    await updateTestAttribution(executor, testsWithoutInstrument, instrument);
  });
}
