import { evaluateMeasurement } from './measurements';
import { countUnansweredQuestions } from './visualQuestions';

function computeVisualStatus({ visualMode, visualStatus, visualAnswers }) {
  if (visualMode === 'basic') {
    return visualStatus;
  }
  const answers = Object.values(visualAnswers);
  if (answers.includes('fail')) {
    return 'fail';
  }
  const isComplete = countUnansweredQuestions(visualAnswers) === 0;
  return isComplete && answers.includes('pass') ? 'pass' : null;
}

function computeElectricalStatus(
  { measurements, statedFailure },
  visualStatus,
) {
  const statuses = measurements.map(evaluateMeasurement);
  if (statuses.includes('fail') || statedFailure === 'tester') {
    return 'fail';
  }
  if (statuses.includes('blank') || statuses.includes('invalid')) {
    return null;
  }
  if (statuses.every(status => status === 'notTested')) {
    return 'notTested';
  }
  // A file's failure that the visual check does not explain is electrical.
  return statedFailure && visualStatus !== 'fail' ? 'fail' : 'pass';
}

/**
 * Computes the three statuses of a draft or a record. Every stored and
 * displayed outcome comes from here. A status is null while its inputs are
 * incomplete. `statedFailure` is 'tester', 'file' or null.
 */
export function computeOutcome(test) {
  const visualStatus = computeVisualStatus(test);
  const electricalStatus = computeElectricalStatus(test, visualStatus);
  let overallStatus = null;
  if (
    visualStatus === 'fail' ||
    electricalStatus === 'fail' ||
    test.statedFailure
  ) {
    overallStatus = 'fail';
  } else if (visualStatus === 'pass' && electricalStatus !== null) {
    overallStatus = 'pass';
  }
  return { visualStatus, electricalStatus, overallStatus };
}

/** @returns {'pass' | 'visualOnly' | 'fail' | null} */
export function getDisplayStatus({ overallStatus, electricalStatus }) {
  return overallStatus === 'pass' && electricalStatus === 'notTested'
    ? 'visualOnly'
    : overallStatus;
}

export const STATUS_LABELS = {
  pass: 'Pass',
  visualOnly: 'Pass (visual only)',
  fail: 'Fail',
  notTested: 'Not Tested',
  repaired: 'Repaired',
};
