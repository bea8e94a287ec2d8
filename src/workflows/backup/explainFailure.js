import { UserFacingError } from '../../domain/UserFacingError';

/** Runs `task`, and gives `userMessage` to a failure that has none. */
export async function explainFailure(userMessage, task) {
  try {
    return await task();
  } catch (error) {
    throw error instanceof UserFacingError
      ? error
      : new UserFacingError(error.message, { userMessage });
  }
}
