// A row is `{ lineNumber, cells }`. A register is `{ headers, headerKey, rows,
// unreadableRows }`, the last being `{ lineNumber, reason }` entries.
import { createMatchKey } from '../../domain/text';
import { UserFacingError } from '../../domain/UserFacingError';
import { readCellText } from './cellText';
import { matchHeader } from './headers';

export const HEADER_SEARCH_ROW_COUNT = 30;

const hasText = cell => cell.trim() !== '';

export function isBlankRow(cells) {
  return !cells.some(hasText);
}

/** Counts the recognised fields; the number of filled cells breaks a tie. */
function scoreHeaderRow(cells) {
  const filledCells = cells.filter(hasText);
  const keys = filledCells.map(cell => matchHeader(cell)?.key).filter(Boolean);
  return new Set(keys).size + Math.min(filledCells.length, 3) / 4;
}

/** Returns `{ index, score }` for the first of the best header candidates. */
export function findHeaderRow(rows) {
  const scores = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => scoreHeaderRow(row.cells));
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

/** Drops trailing columns that are wholly empty, and names the unnamed ones. */
function listHeaders(headerCells, rows) {
  const usedColumnCount = rows.reduce(
    (count, { cells }) =>
      cells.length > count
        ? Math.max(count, cells.findLastIndex(hasText) + 1)
        : count,
    headerCells.findLastIndex(hasText) + 1,
  );
  return headerCells
    .slice(0, usedColumnCount)
    .map((cell, index) => readCellText(cell) || `Column ${index + 1}`);
}

/** Builds a register from non-blank `rows`, without titles or repeated headers. */
export function buildRegister({ rows, unreadableRows }) {
  const { index } = findHeaderRow(rows);
  const headerCells = rows[index]?.cells ?? [];
  const isRepeatedHeader = ({ cells }) =>
    headerCells.every((cell, column) => cell.trim() === cells[column]?.trim());
  const dataRows = rows.slice(index + 1).filter(row => !isRepeatedHeader(row));
  if (dataRows.length === 0) {
    const [unreadableRow] = unreadableRows;
    throw new UserFacingError('The register has no readable data rows', {
      userMessage: unreadableRow
        ? `This file cannot be read at line ${unreadableRow.lineNumber}. ${unreadableRow.reason}.`
        : 'This file has no rows to import. It needs a row of column headings, then one row for each appliance or test.',
    });
  }
  const headers = listHeaders(headerCells, dataRows);
  return {
    headers,
    headerKey: JSON.stringify(headers.map(createMatchKey)),
    rows: dataRows,
    unreadableRows,
  };
}
