// A column is `{ key, index, header, unit, testVoltage }`. Each parser takes a
// cell's non-blank text and its column, and throws a row error for bad text.
import {
  CABLE_AREAS_MM2,
  isValidCableLength,
  MAX_CABLE_LENGTH_METRES,
  MIN_CABLE_LENGTH_METRES,
} from '../../domain/cableResistance';
import { parseDecimal, parsePricePence } from '../../domain/numbers';
import {
  isValidRetestPeriod,
  MAX_RETEST_MONTHS,
} from '../../domain/retestRisk';
import { createCellError } from './rowErrors';
import { findUnit, findUnitScale, normalizeUnitSymbols } from './units';

const QUANTITY_PATTERN = /^([\d.,]+(?:e[+-]?\d+)?)\s*(.*)$/is;
// Spreadsheets write these for a computed, tiny or digit-grouped value.
const LONG_NUMBER_PATTERN = /^\d+(\.\d{10,}|([.,]\d+)?e[+-]?\d+)$/i;
const GROUPED_NUMBER_PATTERN = /^(\d{1,3})([.,\s])(\d{3}(?!\2)[.,]\d+)$/;

const formatDecimal = value => value.toFixed(9).replace(/\.?0+$/, '');

function simplifyNumberText(text) {
  if (LONG_NUMBER_PATTERN.test(text)) {
    return formatDecimal(Number(text.replace(',', '.')));
  }
  return text.replace(GROUPED_NUMBER_PATTERN, '$1$3');
}

/**
 * Converts a number, in the unit that follows it or else its column's, to text
 * in the stored unit that parseDecimal accepts; null if it is not such a number.
 */
export function convertQuantity(text, column) {
  const match = QUANTITY_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const numberText = simplifyNumberText(match[1]);
  const value = parseDecimal(numberText);
  const cellUnit = match[2] && findUnit(normalizeUnitSymbols(match[2]));
  const scale = findUnitScale(column.key, cellUnit || column.unit);
  if (value === null || cellUnit === null || scale === null) {
    return null;
  }
  if (scale === 1) {
    return numberText;
  }
  const scaledText = formatDecimal(value * scale);
  return parseDecimal(scaledText) === null ? null : scaledText;
}

/** The parser reads zero as null, which is how files write "not set". */
function createNumberParser(expectation, isValid = () => true) {
  return function parseNumber(text, column) {
    const value = parseDecimal(convertQuantity(text, column) ?? '');
    if (value === null || (value !== 0 && !isValid(value))) {
      throw createCellError(text, column, expectation);
    }
    return value || null;
  };
}

export const parseLimit = createNumberParser('a limit');

export const parseFuse = createNumberParser('a fuse rating in amps');

export const parseVoltage = createNumberParser(
  'a whole number of volts',
  Number.isInteger,
);

export const parseRetestMonths = createNumberParser(
  `a whole number of months up to ${MAX_RETEST_MONTHS}`,
  isValidRetestPeriod,
);

export const parseCableLength = createNumberParser(
  `a length between ${MIN_CABLE_LENGTH_METRES} and ${MAX_CABLE_LENGTH_METRES} m`,
  isValidCableLength,
);

export const parseCableArea = createNumberParser(
  `one of the sizes ${CABLE_AREAS_MM2.join(', ')} mm²`,
  areaMm2 => CABLE_AREAS_MM2.includes(areaMm2),
);

export function parsePrice(text, column) {
  const pricePence = parsePricePence(simplifyNumberText(text));
  if (pricePence === null) {
    throw createCellError(text, column, 'a price in pounds');
  }
  return pricePence;
}
