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

/** Returns the type of the newest appliance with this description, if any. */
export async function findDescriptionTestType(executor, description) {
  const row = await selectFirstRow(
    executor,
    `SELECT testType FROM appliance
     WHERE rowid IN (SELECT rowid FROM appliance WHERE instr(searchText, ?))
       AND description = ? COLLATE NOCASE AND testType IS NOT NULL
     ORDER BY rowid DESC LIMIT 1`,
    [createMatchKey(description), description],
  );
  return row?.testType;
}
