// Folds the lines of one Auto Sequence into a run. The protocol has no checksum,
// so a line that is unknown or out of order throws instead of being skipped.
import { MEASUREMENT_KINDS } from '../../domain/measurementKinds';
import { parseLine } from './lines';
import {
  createDialogPrompt,
  createPausePrompt,
  INSPECTION_PROMPT,
  PROMPTS_BY_TOUCH_TEST_STATE,
  STEP_END_PROMPT,
} from './prompts';
import { convertResult, KINDS_BY_RESULT_ID, listReadings } from './results';
import { createTesterError } from './testerErrors';

const FINISHED_STATUSES = ['pass', 'fail'];
const STATUSES = [...FINISHED_STATUSES, 'empty', 'cancel', 'none'];
const INFORMATION_NAMES = [
  'PARAMETER',
  'LIMIT',
  'STREAM',
  'APPLIANCE_INFO',
  'ACTION',
];

export const INITIAL_RUN_STATE = {
  // The open step: `{ status, rawResults: [{ resultId, value, status }] }`.
  step: null,
  results: [],
  prompt: null,
  sequenceStatus: null,
  isFailed: false,
  hasUnfinishedStep: false,
  hasFailedTouchTest: false,
  isEnded: false,
};

const isFinished = ({ status }) => FINISHED_STATUSES.includes(status);

// Each read function returns the changes to the state, or null for a bad line.

function readResult({ step }, [resultField, statusField]) {
  const hasValidStatus =
    !statusField ||
    (statusField.name === 'STATUS' &&
      statusField.id === resultField.id &&
      STATUSES.includes(statusField.value));
  if (!/^\d+$/.test(resultField.id) || !hasValidStatus) {
    return null;
  }
  const rawResult = {
    resultId: resultField.id,
    value: resultField.value,
    status: statusField?.value,
  };
  return { step: { ...step, rawResults: [...step.rawResults, rawResult] } };
}

/** A value without a status of its own takes the status of its step. */
function readStepEnd({ step, results, hasUnfinishedStep }) {
  const rawResults = step.rawResults
    .filter(({ resultId }) => KINDS_BY_RESULT_ID.has(resultId))
    .filter(rawResult => rawResult.value !== '' || isFinished(rawResult))
    .map(rawResult => ({
      ...rawResult,
      status: rawResult.status ?? step.status,
    }));
  const stepResults = rawResults.filter(isFinished).map(rawResult => {
    const kind = KINDS_BY_RESULT_ID.get(rawResult.resultId);
    return {
      resultId: rawResult.resultId,
      kind,
      result: convertResult(kind, rawResult),
      isFailedByTester: rawResult.status === 'fail',
    };
  });
  return {
    step: null,
    prompt: null,
    results: stepResults.length > 0 ? [...results, ...stepResults] : results,
    hasUnfinishedStep:
      hasUnfinishedStep || ![step, ...rawResults].every(isFinished),
  };
}

function readNotification(fields) {
  const [{ name, value }] = fields;
  switch (name) {
    case 'TOUCH_TEST':
      return PROMPTS_BY_TOUCH_TEST_STATE.has(value)
        ? {
            prompt: PROMPTS_BY_TOUCH_TEST_STATE.get(value),
            hasFailedTouchTest: value === 'FAILED',
          }
        : null;
    case 'STEP_END_DECISION':
      return { prompt: STEP_END_PROMPT };
    case 'PAUSE':
      return { prompt: createPausePrompt(fields) };
    default:
      // A status here is the end of a RESULT line whose start was lost.
      return INFORMATION_NAMES.includes(name) &&
        fields.every(field => field.name !== 'STATUS')
        ? {}
        : null;
  }
}

function readStepLine(state, fields) {
  const { step } = state;
  const [{ name, value }] = fields;
  switch (name) {
    case 'START':
      return step
        ? null
        : { step: { status: null, rawResults: [] }, prompt: null };
    case 'RESULT':
      return step && readResult(state, fields);
    case 'STATUS':
      return step && STATUSES.includes(value)
        ? { step: { ...step, status: value } }
        : null;
    case 'END':
      return step && readStepEnd(state);
    default:
      return readNotification(fields);
  }
}

function readSequenceLine({ step }, fields) {
  const [{ name, value }] = fields;
  switch (name) {
    case 'START':
      return {};
    case 'STATUS':
      return STATUSES.includes(value) ? { sequenceStatus: value } : null;
    case 'END':
      return step ? null : { isEnded: true, prompt: null };
    default:
      return readNotification(fields);
  }
}

function readLine(state, [scope, ...fields]) {
  if (fields.length === 0) {
    return scope?.name === 'DONE' ? {} : null;
  }
  switch (scope.name) {
    case 'ST':
      return readStepLine(state, fields);
    case 'AT':
      return readSequenceLine(state, fields);
    case 'IS':
      return { prompt: fields[0].name === 'END' ? null : INSPECTION_PROMPT };
    case 'MSG':
      return { prompt: createDialogPrompt(fields) };
    default:
      return null;
  }
}

/** Returns the state after `line`. A fail status on any line fails the run. */
export function reduceRunState(state, line) {
  const fields = parseLine(line);
  const changes = readLine(state, fields);
  if (!changes) {
    throw createTesterError(
      'unreadableReply',
      `Line ${JSON.stringify(line)} is malformed or out of order`,
    );
  }
  const isFailure = ({ name, value }) => name === 'STATUS' && value === 'fail';
  return {
    ...state,
    ...changes,
    isFailed: state.isFailed || fields.some(isFailure),
  };
}

function findMissingStep({ steps }, readings) {
  const countKind = (items, kind) =>
    items.filter(item => item.kind === kind).length;
  return steps.find(
    ({ kind }) => countKind(readings, kind) < countKind(steps, kind),
  );
}

/**
 * Returns `{ readings, isFailedByTester }` for an ended sequence. A failed run
 * may be partial. Any other must be finished and cover every step of `setup`.
 */
export function completeRun(state, setup) {
  const { sequenceStatus, hasUnfinishedStep, hasFailedTouchTest } = state;
  const readings = listReadings(state.results);
  if (state.isFailed) {
    return { readings, isFailedByTester: true };
  }
  if (sequenceStatus !== 'pass' || hasUnfinishedStep || hasFailedTouchTest) {
    throw createTesterError(
      'aborted',
      `Sequence ended with sequenceStatus ${sequenceStatus}, hasUnfinishedStep ${hasUnfinishedStep}, hasFailedTouchTest ${hasFailedTouchTest}`,
    );
  }
  const missingStep = findMissingStep(setup, readings);
  if (missingStep) {
    throw createTesterError(
      'missingReading',
      `Sequence "${setup.sequenceName}" sent too few ${missingStep.kind} results`,
      MEASUREMENT_KINDS[missingStep.kind].label,
    );
  }
  return { readings, isFailedByTester: false };
}
