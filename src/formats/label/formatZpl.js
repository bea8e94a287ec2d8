import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { getCode39WideWidth } from './linearBarcodes';
import { measureQrCode } from './qrCode';

// A printer draws a QR code lower than its origin by the ^BY bar height.
const QR_VERTICAL_OFFSET = 10;

function escapeBytes(text) {
  return Array.from(
    utf8fromStringLoose(text),
    byte => `_${byte.toString(16).toUpperCase().padStart(2, '0')}`,
  ).join('');
}

/** Escapes command prefixes and non-ASCII text, so that data stays data. */
function formatFieldData(data) {
  return `^FH^FD${data.replace(/[\^~_]|[^ -~]+/g, escapeBytes)}^FS`;
}

function formatText({ text, x, y, fontSize }) {
  return `^FT${x},${y}^A0N,${fontSize},${fontSize}${formatFieldData(text)}`;
}

/** Manual input mode fixes the symbol's version, and so its size. */
function formatQrCode({ value, x, y, moduleWidth, errorCorrection }) {
  const { mode, byteCount } = measureQrCode(value);
  const modePrefix = {
    numeric: 'N',
    alphanumeric: 'A',
    byte: `B${String(byteCount).padStart(4, '0')}`,
  }[mode];
  return [
    `^BY2,2,${QR_VERTICAL_OFFSET}`,
    `^FO${x},${y - QR_VERTICAL_OFFSET}`,
    `^BQN,2,${moduleWidth}`,
    formatFieldData(`${errorCorrection}M,${modePrefix}${value}`),
  ].join('');
}

function formatCode39({ value, x, y, height, moduleWidth }) {
  // ^BY takes the ratio in tenths, and the printer rounds a wide bar down.
  const ratio =
    Math.ceil((10 * getCode39WideWidth(moduleWidth)) / moduleWidth) / 10;
  return [
    `^BY${moduleWidth},${ratio}`,
    `^FO${x},${y}`,
    `^B3N,N,${height},N,N`,
    formatFieldData(value),
  ].join('');
}

/** In ^BC data, '>:' selects subset B and '>0' is a literal '>'. */
function formatCode128({ value, x, y, height, moduleWidth }) {
  return [
    `^BY${moduleWidth}`,
    `^FO${x},${y}`,
    `^BCN,${height},N,N,N`,
    formatFieldData(`>:${value.replaceAll('>', '>0')}`),
  ].join('');
}

const BARCODE_FORMATTERS = {
  QR: formatQrCode,
  Code39: formatCode39,
  Code128: formatCode128,
};

/** Converts the result of layOutLabel to one ZPL format, in ASCII. */
export function formatZpl({ width, height, texts, barcode }) {
  return [
    `^XA^CI28^PW${width}^LL${height}^LH0,0`,
    ...texts.map(formatText),
    BARCODE_FORMATTERS[barcode.format](barcode),
    '^XZ',
  ].join('');
}
