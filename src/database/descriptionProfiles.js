import { createMatchKey } from '../domain/text';
import { replaceRows, selectFirstRow } from './statements';

export async function findDescriptionProfile(executor, description) {
  const row = await selectFirstRow(
    executor,
    'SELECT profile FROM descriptionProfile WHERE descriptionKey = ?',
    [createMatchKey(description)],
  );
  return row && JSON.parse(row.profile);
}

/** A null `profile` returns the description to its default. */
export function setDescriptionProfile(executor, description, profile) {
  return replaceRows(executor, 'descriptionProfile', [
    {
      descriptionKey: createMatchKey(description),
      profile: JSON.stringify(profile),
    },
  ]);
}
