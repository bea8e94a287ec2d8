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

/** Returns the stored spelling of one result, which is null for Not Tested. */
export function parseResult(text, column) {
  if (isNoValue(text)) {
    return null;
  }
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

/** A column repeats a few texts many times, so each is parsed only once. */
function createListReader(column, parseValue) {
  if (!column) {
    return () => [null];
  }
  const valuesByCell = new Map();
  return function readList(cells) {
    const cell = cells[column.index];
    if (!valuesByCell.has(cell)) {
      valuesByCell.set(
        cell,
        splitRepeatedValues(readCellText(cell)).map(text =>
          isNoValue(text) ? null : parseValue(text, column),
        ),
      );
    }
    return valuesByCell.get(cell);
  };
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

function createKindReader(kind, columns) {
  const findColumn = key => columns.find(column => column.key === key);
  const resultColumns = columns.filter(column => column.key === kind);
  const [firstColumn] = resultColumns;
  const limitColumn = findColumn(getLimitKey(kind));
  const isInsulation = kind === 'insulation';

  const resultReaders = resultColumns.map(column =>
    createListReader(column, parseResult),
  );
  // A limit whose header gives no unit is in the unit of its result.
  const readLimits = createListReader(
    limitColumn && {
      ...limitColumn,
      unit:
        limitColumn.unit ??
        resultColumns.find(({ unit }) => unit)?.unit ??
        null,
    },
    (text, column) => parseLimit(removeComparator(text), column),
  );
  const readVoltages = createListReader(
    isInsulation && findColumn('testVoltage'),
    parseVoltage,
  );
  const headerVoltage = isInsulation ? firstColumn.testVoltage : null;

  return function readKind(cells) {
    const results =
      resultReaders.length === 1
        ? resultReaders[0](cells)
        : mergeResults(
            resultReaders.flatMap(readResults => readResults(cells)),
          );
    const limits = readLimits(cells);
    const voltages = readVoltages(cells);
    const isAligned = ({ length }) => length === 1 || length === results.length;
    if (!isAligned(limits) || !isAligned(voltages)) {
      throw createCellError(
        readCellText(cells[firstColumn.index]),
        firstColumn,
        'one result for each limit and test voltage',
      );
    }
    return results.map((result, index) => ({
      kind,
      limit: selectForReading(limits, index),
      result,
      testVoltage: selectForReading(voltages, index) ?? headerVoltage,
    }));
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
  const readers = listMappedKinds(columns.map(({ key }) => key)).map(kind => ({
    readKind: createKindReader(kind, columns),
    resultColumns: columns.filter(({ key }) => key === kind),
  }));
  return function readMeasurements(cells, { includeBlanks }) {
    const hasText = ({ index }) => readCellText(cells[index]) !== '';
    return readers.flatMap(({ readKind, resultColumns }) =>
      includeBlanks || resultColumns.some(hasText) ? readKind(cells) : [],
    );
  };
}
