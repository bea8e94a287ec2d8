/**
 * An expected failure. `message` is for developers, and `userMessage` is the
 * only text that reaches the screen.
 */
export class UserFacingError extends Error {
  constructor(message, { userMessage, code = null }) {
    super(message);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
    this.code = code;
  }
}

export const CANCELLED_ERROR_CODE = 'cancelled';

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new UserFacingError('The operation was aborted by its signal', {
      userMessage: 'Cancelled. Nothing was changed.',
      code: CANCELLED_ERROR_CODE,
    });
  }
}
