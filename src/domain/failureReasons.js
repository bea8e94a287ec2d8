import { formatDate } from './dates';
import { findUnresolvedFailure } from './failureHistory';
import { MEASUREMENT_KINDS } from './measurementKinds';
import {
  evaluateMeasurement,
  formatLimit,
  formatResult,
  parseReading,
} from './measurements';
import { VISUAL_QUESTION_GROUPS } from './visualQuestions';

const STATED_FAILURE_REASONS = {
  tester: 'The tester reported a failure',
  file: 'Recorded as failed in an imported register',
};

function listVisualReasons({ visualStatus, visualAnswers }) {
  if (visualStatus !== 'fail') {
    return [];
  }
  const reasons = VISUAL_QUESTION_GROUPS.flatMap(({ title, questions }) =>
    questions
      .filter(({ code }) => visualAnswers[code] === 'fail')
      .map(({ text }) => `${title} failed the check “${text}”`),
  );
  return reasons.length > 0 ? reasons : ['Failed the visual inspection'];
}

function listFailedMeasurements({ measurements }) {
  return measurements.filter(
    measurement => evaluateMeasurement(measurement) === 'fail',
  );
}

function describeFailedMeasurement(measurement) {
  const { label } = MEASUREMENT_KINDS[measurement.kind];
  if (!parseReading(measurement.result)) {
    return `${label} failed`;
  }
  const limit = formatLimit(measurement);
  return `${label} ${formatResult(measurement)} (limit ${limit})`;
}

/** Lists why `test` failed, in the customer's words; empty for a pass. */
export function listFailureReasons(test) {
  if (test.overallStatus !== 'fail') {
    return [];
  }
  const reasons = [
    ...listVisualReasons(test),
    ...listFailedMeasurements(test).map(describeFailedMeasurement),
  ];
  return reasons.length > 0
    ? reasons
    : [STATED_FAILURE_REASONS[test.statedFailure]];
}

/**
 * Describes an electrical failure that precedes the last test of `history` and
 * that this test neither cleared nor found again. Returns null without one.
 */
export function describeEarlierFailure(history) {
  const earlierFailure = findUnresolvedFailure(history.slice(0, -1));
  const currentFailure = findUnresolvedFailure(history);
  if (!earlierFailure || !currentFailure) {
    return null;
  }
  const latestTest = history.at(-1);
  const latestKinds = listFailedMeasurements(latestTest).map(row => row.kind);
  const labels = currentFailure.kinds
    .filter(kind => !latestKinds.includes(kind))
    .map(kind => MEASUREMENT_KINDS[kind].shortLabel);
  if (labels.length === 0 && latestTest.electricalStatus === 'fail') {
    return null;
  }
  const date = formatDate(earlierFailure.testedAt);
  const cause = labels.length > 0 ? ` (${labels.join(', ')})` : '';
  return `The electrical failure of ${date}${cause} has not been cleared by a retest`;
}
