import { listJobTestVersions } from '../../database/jobQueries';
import { insertSignature } from '../../database/signatures';
import { getCurrentInstant } from '../../domain/dates';
import {
  assertJobHasTests,
  findLastSavedAt,
  isSameTestSet,
} from '../../domain/job/jobSummary';
import { UserFacingError } from '../../domain/UserFacingError';
import {
  allocateDataPath,
  discardPath,
  resolveDataPath,
} from '../storage/dataFiles';

function assertSignatureIsComplete({ signerName, imageBase64 }) {
  if (signerName.trim() === '') {
    throw new UserFacingError('signerName must not be blank', {
      userMessage: 'Enter the name of the person signing.',
    });
  }
  if (!imageBase64) {
    throw new UserFacingError('imageBase64 must not be empty', {
      userMessage: 'Ask the customer to sign in the box.',
    });
  }
}

function assertTestsAreUnchanged(storedTests, { testIds, lastSavedAt }) {
  const storedIds = storedTests.map(test => test.id);
  if (
    !isSameTestSet(storedIds, testIds) ||
    findLastSavedAt(storedTests) !== lastSavedAt
  ) {
    throw new UserFacingError(
      `The stored tests differ from testIds at lastSavedAt ${lastSavedAt}`,
      {
        userMessage:
          'The tests in this job have changed. Check the summary, then sign again.',
      },
    );
  }
}

/**
 * Stores a PNG signature for the tests that were shown, and returns its ID.
 * `testIds` and `lastSavedAt` come from the summary that the signer saw.
 */
export async function saveSignature(
  { database, services },
  { siteId, dateRange, testIds, lastSavedAt, signerName, imageBase64 },
) {
  assertJobHasTests({ testIds });
  assertSignatureIsComplete({ signerName, imageBase64 });
  const signature = {
    id: services.generateUuid(),
    siteId,
    signedAt: getCurrentInstant(),
    signerName: signerName.trim(),
    imagePath: await allocateDataPath(services, 'signatures', 'png'),
    testIds,
  };
  const path = resolveDataPath(services, signature.imagePath);
  try {
    await services.fileSystem.writeBase64(path, imageBase64);
    await database.runTransaction(async executor => {
      assertTestsAreUnchanged(
        await listJobTestVersions(executor, { siteId, dateRange }),
        { testIds, lastSavedAt },
      );
      await insertSignature(executor, signature);
    });
  } catch (error) {
    await discardPath(services, path);
    throw error;
  }
  return signature.id;
}
