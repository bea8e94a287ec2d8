import { normalizeResult } from '../measurements';
import { computeOutcome } from '../outcome';
import { trimToNull } from '../text';

/** Converts a valid draft's form values to a test record's stored values. */
export function convertDraftToRecord(testDraft, savedAt) {
  const hasRetestDate = computeOutcome(testDraft).overallStatus === 'pass';
  return {
    ...testDraft,
    savedAt,
    testedAt: testDraft.testedAt ?? savedAt,
    visualAnswers:
      testDraft.visualMode === 'extended' ? testDraft.visualAnswers : {},
    measurements: testDraft.measurements.map(row => ({
      ...row,
      result: row.result && normalizeResult(row.kind, row.result),
    })),
    cableLengthMetres: testDraft.cable?.lengthMetres,
    cableAreaMm2: testDraft.cable?.areaMm2,
    visualRetestMonths: hasRetestDate ? testDraft.visualRetestMonths : null,
    electricalRetestMonths: hasRetestDate
      ? testDraft.electricalRetestMonths
      : null,
    repairInfo: trimToNull(testDraft.repairInfo),
    notes: trimToNull(testDraft.notes),
  };
}
