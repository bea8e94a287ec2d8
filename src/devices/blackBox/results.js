import { MEASUREMENT_KINDS } from '../../domain/measurementKinds';
import { getResultWords, parseReading } from '../../domain/measurements';
import { createTesterError } from './testerErrors';

export const KINDS_BY_RESULT_ID = new Map([
  ['135', 'earthBond'],
  ['139', 'insulation'],
  ['148', 'substituteLeakage'],
  ['237', 'substituteLeakage'],
  ['150', 'touchCurrent'],
  ['151', 'polarity'],
  ['116', 'prcdTrip1x'],
  ['117', 'prcdTrip1x'],
  ['120', 'prcdTrip5x'],
  ['121', 'prcdTrip5x'],
]);

const TRIP_KINDS = ['prcdTrip1x', 'prcdTrip5x'];

// For each of our units, the power of ten that converts a tester's unit to it.
const EXPONENTS_BY_UNIT = {
  Ω: { mOhm: -3, Ohm: 0, kOhm: 3, MOhm: 6 },
  MΩ: { Ohm: -6, kOhm: -3, MOhm: 0, GOhm: 3 },
  mA: { uA: -3, mA: 0, A: 3 },
  ms: { ms: 0, s: 3 },
};

function createUnreadableValueError(kind, text) {
  return createTesterError(
    'unreadableReply',
    `${kind} value ${JSON.stringify(text)} is not a storable number`,
  );
}

/** Converts '>1.2 GOhm' to '>1200', keeping the instrument's resolution. */
function convertValue(kind, text) {
  const { unit, label } = MEASUREMENT_KINDS[kind];
  const [, numberText, fraction = '', testerUnit] =
    /^([<>]? ?\d+(?:[.,](\d+))?) ?(\D*)$/.exec(text) ?? [];
  const reading = parseReading(numberText);
  if (!reading) {
    throw createUnreadableValueError(kind, text);
  }
  if (!Object.hasOwn(EXPONENTS_BY_UNIT[unit], testerUnit)) {
    throw createTesterError(
      'unknownUnit',
      `${kind} unit ${JSON.stringify(testerUnit)} does not convert to ${unit}`,
      label,
    );
  }
  const exponent = EXPONENTS_BY_UNIT[unit][testerUnit];
  const decimalCount = Math.max(0, fraction.length - exponent);
  const result =
    reading.comparator + (reading.value * 10 ** exponent).toFixed(decimalCount);
  if (!parseReading(result)) {
    throw createUnreadableValueError(kind, text);
  }
  return result;
}

/** Returns the stored text of a result whose `status` is 'pass' or 'fail'. */
export function convertResult(kind, { value, status }) {
  if (kind === 'polarity' || (status === 'fail' && value === '')) {
    return getResultWords(kind)[status];
  }
  if (value === '') {
    throw createTesterError(
      'missingReading',
      `${kind} passed without a value`,
      MEASUREMENT_KINDS[kind].label,
    );
  }
  return convertValue(kind, value);
}

/** A lower bound, or a failure without a number, may be any time at all. */
function getLongestTripTime({ result }) {
  const reading = parseReading(result);
  return reading && reading.comparator !== '>' ? reading.value : Infinity;
}

function mergeTripResults(first, second) {
  return {
    ...(getLongestTripTime(second) > getLongestTripTime(first)
      ? second
      : first),
    isFailedByTester: first.isFailedByTester || second.isFailedByTester,
    isPaired: true,
  };
}

/**
 * Converts `{ resultId, kind, result, isFailedByTester }` items to readings.
 * The 0° and 180° trip times of a kind become one reading, the slower.
 */
export function listReadings(results) {
  const mergedResults = [];
  for (const current of results) {
    const index = mergedResults.findLastIndex(
      ({ kind }) => kind === current.kind,
    );
    const previous = mergedResults[index];
    const isOtherPhase =
      TRIP_KINDS.includes(previous?.kind) &&
      !previous.isPaired &&
      previous.resultId !== current.resultId;
    if (isOtherPhase) {
      mergedResults[index] = mergeTripResults(previous, current);
    } else {
      mergedResults.push(current);
    }
  }
  return mergedResults.map(({ resultId, isPaired, ...reading }) => reading);
}
