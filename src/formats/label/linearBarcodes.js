// An encoder returns the widths in dots of alternating bars and spaces, starting
// with a bar, or null if its symbology cannot carry `value`.
import { CODE128B } from 'jsbarcode/bin/barcodes/CODE128/index.js';

// Decoders read Code 39's $, /, + and % as shift characters.
const CODE_39_VALUE_PATTERN = /^[A-Z0-9.-]+$/;
const CODE_128_VALUE_PATTERN = /^[ -~]+$/;

// A Code 39 character has five bars and four spaces. Its row here is the index
// of its one wide space, and its column selects its two wide bars.
const CODE_39_ROWS = ['UVWXYZ-. *', '1234567890', 'ABCDEFGHIJ', 'KLMNOPQRST'];
const CODE_39_BARS_BY_COLUMN = [
  'WnnnW',
  'nWnnW',
  'WWnnn',
  'nnWnW',
  'WnWnn',
  'nWWnn',
  'nnnWW',
  'WnnWn',
  'nWnWn',
  'nnWWn',
];
const CODE_39_WIDE_RATIO = 2.5;

export function getCode39WideWidth(moduleWidth) {
  return Math.floor(moduleWidth * CODE_39_WIDE_RATIO);
}

/** The last of the ten widths is the gap before the next character. */
function encodeCode39Character(character, moduleWidth) {
  const rowIndex = CODE_39_ROWS.findIndex(row => row.includes(character));
  const columnIndex = CODE_39_ROWS[rowIndex].indexOf(character);
  const getWidth = isWide =>
    isWide ? getCode39WideWidth(moduleWidth) : moduleWidth;
  return [...CODE_39_BARS_BY_COLUMN[columnIndex]].flatMap((bar, index) => [
    getWidth(bar === 'W'),
    getWidth(index === rowIndex),
  ]);
}

function encodeCode39(value, moduleWidth) {
  if (!CODE_39_VALUE_PATTERN.test(value)) {
    return null;
  }
  return [...`*${value}*`]
    .flatMap(character => encodeCode39Character(character, moduleWidth))
    .slice(0, -1);
}

/** Subset B throughout, as in the ZPL, so that both draw the same bars. */
function encodeCode128(value, moduleWidth) {
  if (!CODE_128_VALUE_PATTERN.test(value)) {
    return null;
  }
  const { data: modules } = new CODE128B(value, {}).encode();
  return modules.match(/1+|0+/g).map(run => run.length * moduleWidth);
}

const ENCODERS = { Code39: encodeCode39, Code128: encodeCode128 };

/** Returns `{ width, bars: [{ x, width }] }` from `x`, or null if unencodable. */
export function layOutBars({ format, value, x, moduleWidth }) {
  const elementWidths = ENCODERS[format](value, moduleWidth);
  if (!elementWidths) {
    return null;
  }
  const bars = [];
  let width = 0;
  elementWidths.forEach((elementWidth, index) => {
    if (index % 2 === 0) {
      bars.push({ x: x + width, width: elementWidth });
    }
    width += elementWidth;
  });
  return { width, bars };
}
