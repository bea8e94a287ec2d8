// The conventions inside a cell, shared by export and import.
import Papa from 'papaparse';

/**
 * An export puts an apostrophe before text that matches, so that a spreadsheet
 * does not run it. Apostrophes already there match too, to keep that reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const CODE_LIST_FORMAT = { delimiter: ',', newline: '\n' };

/** Trims a cell, which may be missing, and reverses the formula escape. */
export function readCellText(cell) {
  const text = cell ? cell.trim() : '';
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Joins one value for each repeated reading; null if every value is null. */
export function joinRepeatedValues(values) {
  return values.some(value => value !== null) ? values.join(' | ') : null;
}

export function splitRepeatedValues(text) {
  return text.split('|').map(part => part.trim());
}

export function formatCodeList(codes) {
  return codes.length > 0 ? Papa.unparse([codes], CODE_LIST_FORMAT) : null;
}

export function parseCodeList(text) {
  return Papa.parse(text, { ...CODE_LIST_FORMAT })
    .data.flat()
    .map(code => code.trim())
    .filter(Boolean);
}
