import {
  deleteTestSetupRow,
  listTestSetups,
  replaceTestSetup,
} from '../../database/testSetups';
import { findSetupError } from '../../domain/testSetups';
import { UserFacingError } from '../../domain/UserFacingError';
import { assertUniqueName } from './assertUniqueName';

/** Stores a custom setup, as a new one if `form` has no `id`, and returns it. */
export async function saveTestSetup({ database, services }, form) {
  const setup = {
    id: form.id ?? services.generateUuid(),
    name: form.name.trim(),
    sequenceName: form.sequenceName.trim(),
    testType: form.testType,
    steps: form.steps.map(({ kind, limit = null }) => ({ kind, limit })),
  };
  const userMessage = findSetupError(setup);
  if (userMessage) {
    throw new UserFacingError(`setup ${JSON.stringify(setup)} is invalid`, {
      userMessage,
      code: 'invalidSetup',
    });
  }
  await database.runTransaction(async executor => {
    assertUniqueName(await listTestSetups(executor), setup);
    await replaceTestSetup(executor, setup);
  });
  return setup;
}

export async function deleteTestSetup({ database }, setupId) {
  await database.runTransaction(executor =>
    deleteTestSetupRow(executor, setupId),
  );
}
