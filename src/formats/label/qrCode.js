import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

export const QR_ERROR_CORRECTION = 'M';

// Capacities at level M from version 1, as far as the longest appliance ID needs.
const MODES = [
  { mode: 'numeric', pattern: /^\d+$/, capacities: [34, 63] },
  {
    mode: 'alphanumeric',
    pattern: /^[A-Z0-9 $%*+./:-]+$/,
    capacities: [20, 38, 61],
  },
  {
    mode: 'byte',
    pattern: /^/,
    capacities: [14, 26, 42, 62, 84, 106, 122, 152],
  },
];

/** Returns `{ mode, byteCount, moduleCount }` of the smallest single-mode symbol. */
export function measureQrCode(value) {
  const { mode, capacities } = MODES.find(({ pattern }) => pattern.test(value));
  const byteCount = utf8fromStringLoose(value).length;
  const version = capacities.findIndex(capacity => byteCount <= capacity) + 1;
  if (version === 0) {
    throw new RangeError(
      `value must have at most ${capacities.at(
        -1,
      )} bytes, received ${byteCount}`,
    );
  }
  return { mode, byteCount, moduleCount: 17 + 4 * version };
}
