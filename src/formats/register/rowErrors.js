import { UserFacingError } from '../../domain/UserFacingError';

export const MALFORMED_ROW_ERROR_CODE = 'malformedRow';

const MAX_QUOTED_LENGTH = 40;

/** `reason` is shown beside the line number in the list of skipped rows. */
export function createRowError(reason) {
  return new UserFacingError(`Register row is malformed: ${reason}`, {
    userMessage: reason,
    code: MALFORMED_ROW_ERROR_CODE,
  });
}

export function createCellError(text, { header }, expectation) {
  const quotedText =
    text.length > MAX_QUOTED_LENGTH
      ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
      : text;
  return createRowError(`${header}: “${quotedText}” is not ${expectation}`);
}
