import { MEASUREMENT_KINDS } from '../domain/measurementKinds';
import { parseReading } from '../domain/measurements';
import { computeOutcome, getDisplayStatus } from '../domain/outcome';

const UNIT_WORDS = {
  Ω: 'ohms',
  MΩ: 'megohms',
  mA: 'milliamps',
  ms: 'milliseconds',
};
const COMPARATOR_WORDS = { '>': 'greater than ', '<': 'less than ', '': '' };
const TEST_TYPE_WORDS = {
  ClassI: 'Class 1',
  ClassII: 'Class 2',
  Lead: 'Mains lead',
  PRCD: 'Portable R C D',
};
const STATUS_WORDS = {
  pass: 'passed',
  visualOnly: 'passed, visual only',
  fail: 'failed',
};

function formatKindSpeech({ kind }) {
  return MEASUREMENT_KINDS[kind].label
    .replace('RCD', 'R C D')
    .replace('×', ' times');
}

function formatMeasurementSpeech(measurement) {
  const reading = parseReading(measurement.result);
  const unit = UNIT_WORDS[MEASUREMENT_KINDS[measurement.kind].unit];
  const result = reading
    ? `${COMPARATOR_WORDS[reading.comparator]}${reading.value} ${unit}`
    : measurement.result;
  return `${formatKindSpeech(measurement)}, ${result}.`;
}

function listResultSentences({ measurements }) {
  return measurements
    .filter(({ result }) => result)
    .map(formatMeasurementSpeech);
}

/** Names the rows that a run will fill, given a draft from applySetup. */
export function formatSetupSpeech({ testType, measurements }) {
  const kinds = measurements
    .filter(({ isPerformed, result }) => isPerformed && result === '')
    .map(formatKindSpeech);
  return `${[`${TEST_TYPE_WORDS[testType]} test`, ...kinds].join('. ')}.`;
}

export function formatRunSpeech(testDraft) {
  const status = STATUS_WORDS[computeOutcome(testDraft).electricalStatus];
  return [`Electrical test ${status}.`, ...listResultSentences(testDraft)].join(
    ' ',
  );
}

export function formatResultSpeech(testRecord) {
  const status = STATUS_WORDS[getDisplayStatus(testRecord)];
  return [
    `${testRecord.description || 'Appliance'} ${status}.`,
    ...listResultSentences(testRecord),
  ].join(' ');
}
