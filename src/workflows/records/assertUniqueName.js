import { isSameText } from '../../domain/text';
import { UserFacingError } from '../../domain/UserFacingError';

export const DUPLICATE_ERROR_CODE = 'duplicate';

/** Throws if a sibling other than `record` has the same text in `field`. */
export function assertUniqueName(siblings, record, field = 'name') {
  const duplicate = siblings.find(
    sibling =>
      sibling.id !== record.id && isSameText(sibling[field], record[field]),
  );
  if (duplicate) {
    throw new UserFacingError(
      `${field} "${record[field]}" is used by row ${duplicate.id}`,
      {
        userMessage: `“${duplicate[field]}” is already in use`,
        code: DUPLICATE_ERROR_CODE,
      },
    );
  }
}
