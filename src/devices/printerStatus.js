import { UserFacingError } from '../domain/UserFacingError';

const STX = '\x02';
const ETX = '\x03';

// The reply to ~HS is three framed strings, of 12, 11 and 2 fields.
const HOST_STATUS_PATTERN = new RegExp(
  [12, 11, 2]
    .map(fieldCount => `${STX}(\\w+(?:,\\w+){${fieldCount - 1}})${ETX}\r\n`)
    .join(''),
);

// An open or empty printer also pauses itself, so `paused` comes after those.
const FAULT_FLAGS = [
  { code: 'headOpen', stringIndex: 1, fieldIndex: 2 },
  { code: 'paperOut', stringIndex: 0, fieldIndex: 1 },
  { code: 'ribbonOut', stringIndex: 1, fieldIndex: 3 },
  { code: 'paused', stringIndex: 0, fieldIndex: 2 },
  { code: 'bufferFull', stringIndex: 0, fieldIndex: 5 },
];

const FAULT_MESSAGES = {
  headOpen: 'The printer’s cover is open. Close it and try again.',
  paperOut: 'The printer is out of labels. Load a roll and try again.',
  ribbonOut: 'The printer is out of ribbon. Replace it and try again.',
  paused: 'The printer is paused. Resume it and try again.',
  bufferFull: 'The printer is busy. Wait for it to finish and try again.',
  silent:
    'The printer is not responding. Check that it has labels and that its cover is closed.',
};

/** Returns 'ready' or a fault code; null until `text` holds a whole reply. */
export function parsePrinterStatus(text) {
  const match = HOST_STATUS_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const strings = match.slice(1).map(fields => fields.split(','));
  const fault = FAULT_FLAGS.find(
    ({ stringIndex, fieldIndex }) => strings[stringIndex][fieldIndex] !== '0',
  );
  return fault?.code ?? 'ready';
}

export function createPrinterError(code) {
  return new UserFacingError(`Printer status is ${code}`, {
    userMessage: FAULT_MESSAGES[code],
    code,
  });
}
