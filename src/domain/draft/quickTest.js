import { removeDuplicates } from '../collections';
import { MEASUREMENT_KINDS } from '../measurementKinds';
import { getResultWords } from '../measurements';
import {
  fillBlankResults,
  markRemainingNotTested,
  setResult,
} from './draftMeasurements';

/** Answers the basic visual check, but never overrides a recorded answer. */
export function confirmVisualCheck(testDraft) {
  return testDraft.visualMode === 'basic'
    ? { ...testDraft, visualStatus: testDraft.visualStatus ?? 'pass' }
    : testDraft;
}

/** Blank rows become Pass if the engineer performs them, else Not Tested. */
export function completeAsPass(testDraft) {
  return fillBlankResults(confirmVisualCheck(testDraft), row =>
    row.isPerformed ? getResultWords(row.kind).pass : null,
  );
}

export function completeAsVisualOnly(testDraft) {
  return markRemainingNotTested(confirmVisualCheck(testDraft));
}

/** An extended check still needs its questions answered. */
export function completeAsVisualFailure(testDraft) {
  return testDraft.visualMode === 'basic'
    ? markRemainingNotTested({ ...testDraft, visualStatus: 'fail' })
    : testDraft;
}

export function completeAsElectricalFailure(testDraft, rowIndex) {
  const { fail } = getResultWords(testDraft.measurements[rowIndex].kind);
  return markRemainingNotTested(
    setResult(confirmVisualCheck(testDraft), rowIndex, fail),
  );
}

/** Names what the Pass button records, such as "Visual, earth, insulation". */
export function describePassedChecks(testDraft) {
  const labels = completeAsPass(testDraft)
    .measurements.filter(({ result }) => result !== null)
    .map(({ kind }) => MEASUREMENT_KINDS[kind].shortLabel);
  return ['Visual', ...removeDuplicates(labels)].join(', ');
}
