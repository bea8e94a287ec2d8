import { detectColumnMapping } from '../../../../src/formats/register/columnMapping';
import { createRowParser } from '../../../../src/formats/register/parseRegisterRow';

const PASSING_CELLS = {
  'Asset Id': 'A1',
  'Test Date': '2023-05-01',
  'Pass/Fail': 'Pass',
};

/** Parses a passing row, with `overrides` as cell text by header. */
export function parseCells(overrides) {
  const cellsByHeader = { ...PASSING_CELLS, ...overrides };
  const headers = Object.keys(cellsByHeader);
  const row = { lineNumber: 2, cells: Object.values(cellsByHeader) };
  const mapping = detectColumnMapping({ headers, rows: [row] });
  return createRowParser({ headers, mapping, isMonthFirst: false })(row);
}
