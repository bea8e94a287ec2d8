// Metrel's Black Box protocol: ASCII lines of fields joined by '; ' and ended
// by CR. A field is `NAME`, `NAME id`, `NAME = value` or `NAME id = value`.
const MAX_LINE_LENGTH = 4096;

export function escapeText(text) {
  return text.replace(/[\r\n;%]/g, encodeURIComponent);
}

function unescapeText(text) {
  return text.replace(/%(0D|0A|3B|25)/g, decodeURIComponent);
}

export function formatLine(...fields) {
  return `${['BB', ...fields].join('; ')}\r`;
}

/** Splits `text` into its complete `lines` and the unterminated `remainder`. */
export function splitLines(text) {
  const lines = text.split('\r');
  // One character over the maximum is enough for parseLine to reject the line.
  const remainder = lines.pop().slice(0, MAX_LINE_LENGTH + 1);
  return { lines: lines.filter(line => line.trim() !== ''), remainder };
}

function parseField(text) {
  const [key, ...valueParts] = text.split('=');
  const [name, ...idParts] = key.trim().split(' ');
  return {
    name,
    id: idParts.join(' '),
    value: unescapeText(valueParts.join('=').trim()),
  };
}

/**
 * Returns the `{ name, id, value }` fields after `BB`, with '' for an absent
 * part. A line that is not of this protocol has no fields.
 */
export function parseLine(line) {
  const [prefix, ...fields] = line.split(';');
  return prefix.trim() === 'BB' && line.length <= MAX_LINE_LENGTH
    ? fields.map(parseField)
    : [];
}

/** Returns the code and description of an ERROR line; null for any other line. */
export function parseErrorText(line) {
  const match = /^BB; ERROR\b(.*)/.exec(line.trim());
  return match && unescapeText(match[1].trim());
}
