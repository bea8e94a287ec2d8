// `history` is the appliance's tests before the draft's time, oldest first.
import { formatDate, getToday } from '../dates';
import { computeApplianceStatus } from '../dueDates';
import { computeOutcome } from '../outcome';

const listEarthRows = ({ measurements }) =>
  measurements.filter(({ kind }) => kind === 'earthBond');

function listElectricalWarnings(testDraft, history) {
  const hasEarlierEarthResult = history
    .flatMap(listEarthRows)
    .some(({ result }) => result !== null);
  return [
    listEarthRows(testDraft).some(({ result }) => result === null) && {
      title: 'Pass without an earth bond test?',
      message:
        'Earth bond is Not Tested, so a broken earth would go unnoticed.',
    },
    testDraft.testType === 'ClassII' &&
      hasEarlierEarthResult && {
        title: 'Pass as Class II?',
        message:
          'This appliance had an earth bond result before, so it may be Class I.',
      },
  ];
}

function findOverdueWarning(history) {
  const dueDate =
    history.length > 0 && computeApplianceStatus(history).electricalDueDate;
  return (
    dueDate &&
    dueDate < getToday() && {
      title: 'Pass without the electrical test?',
      message: `It was due on ${formatDate(
        dueDate,
      )}, so the appliance stays overdue.`,
    }
  );
}

function findRepairWarning({ mode, repairCodes, repairInfo }, history) {
  const lastTest = history.at(-1);
  const isRepairRecorded = repairCodes.length > 0 || repairInfo.trim() !== '';
  return (
    mode === 'new' &&
    lastTest?.overallStatus === 'fail' &&
    !isRepairRecorded && {
      title: 'Has it been repaired?',
      message: `It failed on ${formatDate(
        lastTest.testedAt,
      )}, and this test records no repair.`,
    }
  );
}

/** Lists the `{ title, message }` questions to confirm before saving a pass. */
export function listDraftWarnings(testDraft, history) {
  const { overallStatus, electricalStatus } = computeOutcome(testDraft);
  if (overallStatus !== 'pass') {
    return [];
  }
  const warnings =
    electricalStatus === 'pass'
      ? listElectricalWarnings(testDraft, history)
      : [findOverdueWarning(history)];
  return [...warnings, findRepairWarning(testDraft, history)].filter(Boolean);
}
