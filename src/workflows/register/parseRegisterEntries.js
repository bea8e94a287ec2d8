import { readCellText } from '../../formats/register/cellText';
import { classifyDateOrder } from '../../formats/register/dateCells';
import { createRowParser } from '../../formats/register/parseRegisterRow';
import { MALFORMED_ROW_ERROR_CODE } from '../../formats/register/rowErrors';
import { DATE_KEYS } from '../../formats/register/rowValues';
import { processEachItem, scaleProgress } from '../progress';

/** Dates are day-first unless more of them prove the opposite. */
async function detectDateOrder(register, mapping, reportProgress) {
  const dateIndexes = DATE_KEYS.map(key => mapping.indexOf(key)).filter(
    index => index !== -1,
  );
  const counts = { dayFirst: 0, monthFirst: 0, ambiguous: 0 };
  await processEachItem(register.rows, reportProgress, ({ cells }) => {
    for (const index of dateIndexes) {
      const order = classifyDateOrder(readCellText(cells[index]));
      if (order) {
        counts[order] += 1;
      }
    }
  });
  const isMonthFirst = counts.monthFirst > counts.dayFirst;
  const orderText = isMonthFirst ? 'month first' : 'day first';
  const hasOrder = Object.values(counts).some(count => count > 0);
  return {
    isMonthFirst,
    hasAmbiguousDates: counts.ambiguous > 0,
    description: `Dates are read ${hasOrder ? orderText : 'as written'}`,
  };
}

/** The example is a date that could be read either way, if there is one. */
function buildDateReading(entries, dateIndex, dateOrder) {
  const getDateText = entry => readCellText(entry.cells[dateIndex]);
  const isAmbiguous = entry =>
    classifyDateOrder(getDateText(entry)) === 'ambiguous';
  const example =
    (dateOrder.hasAmbiguousDates && entries.find(isAmbiguous)) ||
    entries.find(entry => entry.timestamp !== null);
  return example
    ? {
        description: dateOrder.description,
        exampleText: getDateText(example),
        exampleInstant: new Date(example.timestamp).toISOString(),
      }
    : null;
}

/** Returns `{ entries, skippedRows, dateReading }`, in the order of the file. */
export async function parseRegisterEntries(register, mapping, reportProgress) {
  const dateOrder = await detectDateOrder(
    register,
    mapping,
    scaleProgress(reportProgress, 0, 0.1),
  );
  const parseRow = createRowParser({
    headers: register.headers,
    mapping,
    isMonthFirst: dateOrder.isMonthFirst,
  });
  const entries = [];
  const skippedRows = [];
  await processEachItem(
    register.rows,
    scaleProgress(reportProgress, 0.1, 1),
    row => {
      try {
        entries.push(parseRow(row));
      } catch (error) {
        if (error.code !== MALFORMED_ROW_ERROR_CODE) {
          throw error;
        }
        skippedRows.push({
          lineNumber: row.lineNumber,
          reason: error.userMessage,
        });
      }
    },
  );
  return {
    entries,
    skippedRows,
    dateReading: buildDateReading(
      entries,
      mapping.indexOf('testDate'),
      dateOrder,
    ),
  };
}
