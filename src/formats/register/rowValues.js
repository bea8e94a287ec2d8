import { findApplianceIdError } from '../../domain/applianceIds';
import { VISUAL_QUESTIONS } from '../../domain/visualQuestions';
import { parseCodeList, readCellText } from './cellText';
import { parseDateParts, parseTime, parseUtcOffset } from './dateCells';
import { getAnswerKey } from './fields';
import {
  parseCableArea,
  parseCableLength,
  parseFuse,
  parsePrice,
  parseRetestMonths,
} from './numberCells';
import { createCellError, createRowError } from './rowErrors';
import {
  isNoValue,
  parseCheckStatus,
  parseOutcome,
  parseSource,
  parseStatedFailure,
  parseTestType,
} from './wordCells';

export const DATE_KEYS = ['testDate', 'calibrationDate', 'calibrationDueDate'];

const NO_BREAK_SPACE = '\u00A0';
const IDENTIFIER_KEYS = [
  'customerName',
  'siteName',
  'locationName',
  'applianceId',
  'oldApplianceId',
];
// A spreadsheet gives many appliances the same such ID: 5.01235E+12, #REF!
const DAMAGED_ID_PATTERN = /^(\d([.,]\d+)?E\+\d\d|#(N\/A|REF!|VALUE!|NAME\?))$/;

function createRequiredParser(parseText, expectation) {
  return function parseCell(text, column) {
    const value = parseText(text, column);
    if (value === null) {
      throw createCellError(text, column, expectation);
    }
    return value;
  };
}

const parseDate = createRequiredParser(parseDateParts, 'a date');

/** A field without a parser is text, in which "-" and "N/A" stay as typed. */
const PARSERS_BY_KEY = {
  ...Object.fromEntries(DATE_KEYS.map(key => [key, parseDate])),
  testTime: createRequiredParser(parseTime, 'a time'),
  utcOffset: createRequiredParser(
    parseUtcOffset,
    'an offset such as UTC+01:00',
  ),
  testType: parseTestType,
  visualStatus: parseCheckStatus,
  electricalStatus: parseCheckStatus,
  retestMonths: parseRetestMonths,
  visualRetestMonths: parseRetestMonths,
  fuseA: parseFuse,
  pricePence: parsePrice,
  cableLengthMetres: parseCableLength,
  cableAreaMm2: parseCableArea,
  source: parseSource,
  statedFailure: parseStatedFailure,
};

/** A no-break space looks like a space, but would not match a typed one. */
function normalizeIdentifiers(values) {
  for (const key of IDENTIFIER_KEYS) {
    if (values[key]?.includes(NO_BREAK_SPACE)) {
      values[key] = values[key].replaceAll(NO_BREAK_SPACE, ' ');
    }
  }
}

function assertUsableId(applianceId) {
  if (!applianceId) {
    throw createRowError('The appliance ID is blank');
  }
  const message = DAMAGED_ID_PATTERN.test(applianceId)
    ? `A spreadsheet has replaced the appliance ID with “${applianceId}”`
    : findApplianceIdError(applianceId);
  if (message) {
    throw createRowError(message);
  }
}

/** Of several outcome columns, one Fail decides; otherwise all must agree. */
function readOutcome(cells, outcomeColumns) {
  const outcomes = outcomeColumns.map(column => {
    const text = readCellText(cells[column.index]);
    return isNoValue(text) ? null : parseOutcome(text, column);
  });
  if (outcomes.includes('fail')) {
    return 'fail';
  }
  if (outcomes.some(outcome => outcome !== outcomes[0])) {
    throw createRowError('The Pass or Fail columns do not agree');
  }
  return outcomes[0] ?? null;
}

function readVisualAnswers(cells, answerColumns) {
  const visualAnswers = {};
  for (const { code, column } of answerColumns) {
    const text = readCellText(cells[column.index]);
    if (text !== '') {
      visualAnswers[code] = isNoValue(text)
        ? 'na'
        : parseCheckStatus(text, column);
    }
  }
  return visualAnswers;
}

/**
 * Returns `readValues(cells)`, which parses a row's cells, other than its
 * measurements, into an object by field key. A blank cell adds no property.
 */
export function createValueReader(columns) {
  const outcomeColumns = columns.filter(({ key }) => key === 'outcome');
  const answerColumns = VISUAL_QUESTIONS.map(({ code }) => ({
    code,
    column: columns.find(({ key }) => key === getAnswerKey(code)),
  })).filter(({ column }) => column);

  return function readValues(cells) {
    const values = {};
    for (const column of columns) {
      const text = readCellText(cells[column.index]);
      const parseCell = PARSERS_BY_KEY[column.key];
      if (parseCell ? !isNoValue(text) : text !== '') {
        values[column.key] = parseCell ? parseCell(text, column) : text;
      }
    }
    if (!values.source) {
      normalizeIdentifiers(values);
    }
    assertUsableId(values.applianceId);
    values.outcome = readOutcome(cells, outcomeColumns);
    values.visualAnswers = readVisualAnswers(cells, answerColumns);
    values.repairCodes = values.repairCodes
      ? parseCodeList(values.repairCodes)
      : [];
    return values;
  };
}
