import { MEASUREMENT_KINDS } from '../../domain/measurementKinds';
import {
  getResultWords,
  normalizeResult,
  parseReading,
} from '../../domain/measurements';
import { readCellText, splitRepeatedValues } from './cellText';
import { getLimitKey } from './fields';
import { convertQuantity, parseLimit, parseVoltage } from './numberCells';
import { createCellError } from './rowErrors';
import { findCheckStatus, findPolarityStatus, isNoValue } from './wordCells';

const COMPARATOR_PATTERN = /^[<>≤≥]=?\s*/;
const COMPARATORS = { '<': '<', '≤': '<', '>': '>', '≥': '>' };

const removeComparator = text => text.replace(COMPARATOR_PATTERN, '');

const parseBoundedLimit = (text, column) =>
  parseLimit(removeComparator(text), column);

/** Returns the stored spelling of one result. */
function parseResult(text, column) {
  const { key: kind } = column;
  const isPolarity = kind === 'polarity';
  const quantity =
    !isPolarity && convertQuantity(removeComparator(text), column);
  if (quantity) {
    return normalizeResult(kind, (COMPARATORS[text[0]] ?? '') + quantity);
  }
  const status = isPolarity ? findPolarityStatus(text) : findCheckStatus(text);
  if (status === null) {
    throw createCellError(
      text,
      column,
      isPolarity ? 'Correct or Incorrect' : 'a clear reading, Pass or Fail',
    );
  }
  return getResultWords(kind)[status];
}

/** Parses each of a cell's repeated values. An unmapped column reads as blank. */
function readList(cells, column, parseValue) {
  return splitRepeatedValues(readCellText(cells[column?.index])).map(text =>
    isNoValue(text) ? null : parseValue(text, column),
  );
}

/** Of several columns for one kind, a Pass beside a reading only restates it. */
function mergeResults(results) {
  const hasReading = results.some(parseReading);
  const mergedResults = results.filter(
    result => result !== null && !(hasReading && result === 'Pass'),
  );
  return mergedResults.length > 0 ? mergedResults : [null];
}

/** A single limit or voltage applies to every reading. */
function selectForReading(values, index) {
  return values[values.length === 1 ? 0 : index];
}

function selectKindColumns(kind, columns) {
  const findColumn = key => columns.find(column => column.key === key);
  const resultColumns = columns.filter(column => column.key === kind);
  const resultUnit = resultColumns.find(({ unit }) => unit)?.unit ?? null;
  const limitColumn = findColumn(getLimitKey(kind));
  return {
    kind,
    resultColumns,
    // A limit whose header gives no unit is in the unit of its result.
    limitColumn: limitColumn && {
      ...limitColumn,
      unit: limitColumn.unit ?? resultUnit,
    },
    voltageColumn: kind === 'insulation' ? findColumn('testVoltage') : null,
  };
}

function parseKind(cells, { kind, resultColumns, limitColumn, voltageColumn }) {
  const [firstColumn] = resultColumns;
  const allResults = resultColumns.flatMap(column =>
    readList(cells, column, parseResult),
  );
  const results =
    resultColumns.length > 1 ? mergeResults(allResults) : allResults;
  const limits = readList(cells, limitColumn, parseBoundedLimit);
  const voltages = readList(cells, voltageColumn, parseVoltage);
  const isAligned = ({ length }) => length === 1 || length === results.length;
  if (!isAligned(limits) || !isAligned(voltages)) {
    throw createCellError(
      readCellText(cells[firstColumn.index]),
      firstColumn,
      'one result for each limit and test voltage',
    );
  }
  const hasOneVoltage =
    kind === 'insulation' &&
    resultColumns.every(
      ({ testVoltage }) =>
        testVoltage === null || testVoltage === firstColumn.testVoltage,
    );
  const headerVoltage = hasOneVoltage ? firstColumn.testVoltage : null;
  return results.map((result, index) => ({
    kind,
    limit: selectForReading(limits, index),
    result,
    testVoltage: selectForReading(voltages, index) ?? headerVoltage,
  }));
}

/** A register repeats few readings, so rows with equal cells share one parse. */
function createKindReader(kindColumns) {
  const { resultColumns, limitColumn, voltageColumn } = kindColumns;
  const columns = [...resultColumns, limitColumn, voltageColumn].filter(
    Boolean,
  );
  const measurementsByCells = new Map();
  return function readKind(cells, includeBlanks) {
    if (
      !includeBlanks &&
      !resultColumns.some(({ index }) => readCellText(cells[index]))
    ) {
      return [];
    }
    const key = columns.map(({ index }) => cells[index]).join('\0');
    if (!measurementsByCells.has(key)) {
      measurementsByCells.set(key, parseKind(cells, kindColumns));
    }
    return measurementsByCells.get(key);
  };
}

export function listMappedKinds(mapping) {
  return Object.keys(MEASUREMENT_KINDS).filter(kind => mapping.includes(kind));
}

/**
 * Returns `readMeasurements(cells, { includeBlanks })`. With `includeBlanks`, a
 * kind whose cells are blank gives a Not Tested measurement instead of none.
 */
export function createMeasurementReader(columns) {
  const readers = listMappedKinds(columns.map(({ key }) => key)).map(kind =>
    createKindReader(selectKindColumns(kind, columns)),
  );
  return (cells, { includeBlanks }) =>
    readers.flatMap(readKind => readKind(cells, includeBlanks));
}
