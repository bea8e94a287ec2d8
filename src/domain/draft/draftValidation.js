// `history` is the appliance's tests before the draft's time, oldest first.
import { findFuseError, findPriceError } from '../applianceDetails';
import { findApplianceIdError } from '../applianceIds';
import { formatDate, toLocalDate } from '../dates';
import {
  canResolveFailure,
  findUnresolvedFailure,
  listUnrepeatedKinds,
} from '../failureHistory';
import { MEASUREMENT_KINDS } from '../measurementKinds';
import { evaluateMeasurement } from '../measurements';
import { computeOutcome } from '../outcome';
import { isValidRetestPeriod } from '../retestRisk';
import { countUnansweredQuestions } from '../visualQuestions';

/**
 * Returns the time at which to store the draft. A date copied from paper has no
 * true time of day, so a new test follows the appliance's other `tests` that day.
 */
export function resolveTestTime({ mode, testedAt }, tests) {
  if (mode === 'edit' || testedAt === null) {
    return testedAt;
  }
  const lastLaterTest = tests.findLast(
    test =>
      test.testedAt > testedAt &&
      toLocalDate(test.testedAt) === toLocalDate(testedAt),
  );
  return lastLaterTest?.testedAt ?? testedAt;
}

/** Selects from an appliance's whole history the tests that precede the draft. */
export function selectEarlierTests(testDraft, tests) {
  const { id, sequence = Infinity } = testDraft;
  const testedAt = resolveTestTime(testDraft, tests);
  return tests.filter(
    test =>
      test.id !== id &&
      (testedAt === null ||
        test.testedAt < testedAt ||
        (test.testedAt === testedAt && test.sequence < sequence)),
  );
}

/** An imported record may lack what its file lacked. */
const isImported = testDraft => testDraft.source === 'import';

function findDescriptionError({ testDraft }) {
  return testDraft.applianceUuid || testDraft.description.trim()
    ? null
    : 'Choose or type a description';
}

function findVisualError({ testDraft, outcome }) {
  if (testDraft.visualMode === 'basic') {
    const isAnswered =
      outcome.visualStatus !== null || testDraft.statedFailure === 'file';
    return isAnswered ? null : 'Choose Pass or Fail for the visual check';
  }
  if (countUnansweredQuestions(testDraft.visualAnswers) > 0) {
    return 'Answer every visual check';
  }
  return outcome.visualStatus === null
    ? 'At least one check must be Pass or Fail'
    : null;
}

function findTestTypeError({ testDraft }) {
  return testDraft.testType || isImported(testDraft)
    ? null
    : 'Choose the test type for this appliance';
}

function findMeasurementsError({ testDraft }) {
  const statuses = testDraft.measurements.map(evaluateMeasurement);
  if (statuses.includes('invalid')) {
    return 'Correct the reading that is not a number';
  }
  if (statuses.includes('noLimit') && !isImported(testDraft)) {
    return 'Set a limit for every reading';
  }
  return statuses.includes('blank')
    ? 'Enter every result, or mark it Not Tested'
    : null;
}

function findEarlierFailureError({ testDraft, outcome, history }) {
  const failure =
    outcome.overallStatus === 'pass' &&
    !isImported(testDraft) &&
    findUnresolvedFailure(history);
  if (!failure || canResolveFailure(failure, { ...testDraft, ...outcome })) {
    return null;
  }
  const introduction = `This appliance failed on ${formatDate(
    failure.testedAt,
  )}.`;
  if (outcome.electricalStatus === 'notTested') {
    return `${introduction} A visual check cannot clear that: it needs an electrical test.`;
  }
  const labels = listUnrepeatedKinds(failure, testDraft).map(
    kind => MEASUREMENT_KINDS[kind].label,
  );
  return `${introduction} Repeat ${labels.join(
    ' and ',
  )}, or say in the test notes why that does not apply.`;
}

function findRepairError({ testDraft, outcome }) {
  const isExplained =
    testDraft.repairCodes.length > 0 || testDraft.repairInfo.trim() !== '';
  const isImportedFailure = isImported(testDraft) && testDraft.statedFailure;
  return outcome.overallStatus === 'fail' && !isExplained && !isImportedFailure
    ? 'A failed appliance needs a repair code or a repair note'
    : null;
}

function findRetestPeriodsError({ testDraft, outcome }) {
  const periods = [
    testDraft.visualRetestMonths,
    testDraft.electricalRetestMonths,
  ];
  return outcome.overallStatus === 'pass' &&
    !periods.every(isValidRetestPeriod) &&
    !isImported(testDraft)
    ? 'Choose both retest periods'
    : null;
}

const VALIDATORS = [
  [
    'Appliance',
    'applianceId',
    ({ testDraft }) => findApplianceIdError(testDraft.idText),
  ],
  ['Appliance', 'description', findDescriptionError],
  [
    'Appliance',
    'fuseText',
    ({ testDraft }) => findFuseError(testDraft.fuseText),
  ],
  [
    'Appliance',
    'priceText',
    ({ testDraft }) => findPriceError(testDraft.priceText),
  ],
  ['Visual', 'visual', findVisualError],
  ['Electrical', 'testType', findTestTypeError],
  ['Electrical', 'measurements', findMeasurementsError],
  ['Finish', 'earlierFailure', findEarlierFailureError],
  ['Finish', 'repair', findRepairError],
  ['Finish', 'retestPeriods', findRetestPeriodsError],
];

/** Lists what blocks saving, as `{ step, field, message }` in step order. */
export function listDraftErrors(testDraft, history) {
  const context = { testDraft, history, outcome: computeOutcome(testDraft) };
  return VALIDATORS.map(([step, field, findError]) => ({
    step,
    field,
    message: findError(context),
  })).filter(({ message }) => message !== null);
}
