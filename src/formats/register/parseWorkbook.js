// The mini build reads .xlsx and .ods, but not the binary .xls and .xlsb.
import { read, SSF } from '@e965/xlsx/dist/xlsx.mini.min.js';
import { findHeaderRow, isBlankRow } from './buildRegister';
import { formatSerialDate } from './dateCells';

const MIN_REGISTER_FIELD_COUNT = 2;
const DAYS_FROM_1900_TO_1904 = 1462;

function formatCell(cell, epochOffsetDays) {
  if (cell?.t !== 'n') {
    return (cell?.t === 's' ? cell.v : cell?.w) ?? '';
  }
  if (cell.z && SSF.is_date(cell.z)) {
    return formatSerialDate(cell.v < 1 ? cell.v : cell.v + epochOffsetDays);
  }
  // The displayed text keeps an ID's leading zeros, but may round a reading.
  return /^[\d.]+$/.test(cell.w) && Number(cell.w) === cell.v
    ? cell.w
    : String(Number(Number(cell.v).toPrecision(15)));
}

function listSheetRows(sheet, epochOffsetDays) {
  return (sheet['!data'] ?? [])
    .map((cells, rowIndex) => ({
      lineNumber: rowIndex + 1,
      cells: Array.from(cells, cell => formatCell(cell, epochOffsetDays)),
    }))
    .filter(row => !isBlankRow(row.cells));
}

/**
 * Returns `{ rows, unreadableRows }` for the sheet with the most recognised
 * columns. Every other sheet that looks like a register is reported as unread.
 */
export function parseWorkbook(bytes) {
  const workbook = read(bytes, {
    type: 'array',
    dense: true,
    cellNF: true,
    cellFormula: false,
    cellHTML: false,
  });
  const epochOffsetDays = workbook.Workbook?.WBProps?.date1904
    ? DAYS_FROM_1900_TO_1904
    : 0;
  const sheets = workbook.SheetNames.map(name => {
    const rows = listSheetRows(workbook.Sheets[name], epochOffsetDays);
    return { name, rows, headerRow: findHeaderRow(rows) };
  });
  const bestSheet = sheets.reduce((best, sheet) =>
    sheet.headerRow.score > best.headerRow.score ? sheet : best,
  );
  const unreadableRows = sheets
    .filter(
      sheet =>
        sheet !== bestSheet &&
        sheet.headerRow.score >= MIN_REGISTER_FIELD_COUNT,
    )
    .map(({ name, rows, headerRow }) => ({
      lineNumber: rows[headerRow.index].lineNumber,
      reason: `The sheet “${name}” was not read, only “${bestSheet.name}”. Save it as its own file to import it`,
    }));
  return { rows: bestSheet.rows, unreadableRows };
}
