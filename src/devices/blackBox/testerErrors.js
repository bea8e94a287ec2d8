import { UserFacingError } from '../../domain/UserFacingError';

const MAX_DETAIL_LENGTH = 120;

const MESSAGE_BUILDERS = {
  busy: () => 'A test is already running',
  noSetup: () => 'Choose a test setup and run it first',
  stopped: () => 'Test stopped – test not recorded',
  timeout: () => 'The tester stopped responding – test not recorded',
  aborted: () => 'The tester did not finish the sequence – test not recorded',
  unreadableReply: () =>
    'The tester’s reply was unreadable – test not recorded',
  errorReply: errorText =>
    `The tester reported an error (${errorText}) – test not recorded`,
  sequenceRejected: sequenceName =>
    `The tester could not start “${sequenceName}”. Check that it has an Auto Sequence with exactly that name.`,
  unknownUnit: kindLabel =>
    `${kindLabel} arrived in an unknown unit – test not recorded`,
  missingReading: kindLabel =>
    `${kindLabel} is missing from the tester’s readings – test not recorded`,
};

/** `detail` is the text that the user message of `code` quotes, if any. */
export function createTesterError(code, message, detail = '') {
  return new UserFacingError(message, {
    userMessage: MESSAGE_BUILDERS[code](detail.slice(0, MAX_DETAIL_LENGTH)),
    code,
  });
}
