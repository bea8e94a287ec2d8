import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import { groupItems } from '../../domain/collections';
import { formatTestType } from '../../domain/measurementKinds';
import { formatPounds } from '../../domain/numbers';
import { getDisplayStatus, STATUS_LABELS } from '../../domain/outcome';
import { VISUAL_ANSWER_LABELS } from '../../domain/visualQuestions';
import {
  formatCodeList,
  FORMULA_PATTERN,
  joinRepeatedValues,
} from './cellText';
import { FIELDS, getAnswerKey, getLimitKey } from './fields';

// Excel reads a file without this mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
const IMPORT_ONLY_KEYS = ['testTime', 'oldApplianceId'];
const PRIVATE_KEYS = ['pricePence', 'applianceNotes'];
const SOURCE_LABELS = {
  manual: 'Manual',
  tester: 'Tester',
  import: 'Import',
  file: 'File',
};

function addMeasurementCells(cells, measurements) {
  for (const [kind, rows] of groupItems(measurements, row => row.kind)) {
    cells[kind] = joinRepeatedValues(
      rows.map(row => row.result ?? STATUS_LABELS.notTested),
    );
    cells[getLimitKey(kind)] = joinRepeatedValues(rows.map(row => row.limit));
    if (kind === 'insulation') {
      cells.testVoltage = joinRepeatedValues(rows.map(row => row.testVoltage));
    }
  }
}

/** Returns, by field key, the cells that are not a plain copy of a field. */
function formatDerivedCells(testRecord) {
  const { pricePence, visualAnswers } = testRecord;
  // 2026-07-01T09:30:00+01:00, or with Z for an offset of zero.
  const localTime = formatISO(new Date(testRecord.testedAt));
  const cells = {
    testDate: `${localTime.slice(0, 10)} ${localTime.slice(11, 19)}`,
    utcOffset: `UTC${localTime.slice(19).replace('Z', '')}`,
    outcome: STATUS_LABELS[getDisplayStatus(testRecord)],
    testType: formatTestType(testRecord.testType),
    visualStatus: STATUS_LABELS[testRecord.visualStatus],
    electricalStatus: STATUS_LABELS[testRecord.electricalStatus],
    retestMonths: testRecord.electricalRetestMonths,
    repairCodes: formatCodeList(testRecord.repairCodes),
    pricePence: pricePence === null ? null : formatPounds(pricePence),
    source: SOURCE_LABELS[testRecord.source],
    statedFailure: SOURCE_LABELS[testRecord.statedFailure],
    reference: testRecord.id,
  };
  addMeasurementCells(cells, testRecord.measurements);
  for (const code of Object.keys(visualAnswers)) {
    cells[getAnswerKey(code)] = VISUAL_ANSWER_LABELS[visualAnswers[code]];
  }
  return cells;
}

function formatLines(rows) {
  return (
    Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN }) +
    NEWLINE
  );
}

export function listExportFields({ isCustomerCopy }) {
  return FIELDS.filter(
    ({ key }) =>
      !IMPORT_ONLY_KEYS.includes(key) &&
      !(isCustomerCopy && PRIVATE_KEYS.includes(key)),
  );
}

export function formatCsvHeader(fields) {
  return BYTE_ORDER_MARK + formatLines([fields.map(field => field.header)]);
}

/** Formats one terminated line for each of the non-empty `testRecords`. */
export function formatCsvRows(fields, testRecords) {
  return formatLines(
    testRecords.map(testRecord => {
      const cells = formatDerivedCells(testRecord);
      return fields.map(({ key }) => (key in cells ? cells : testRecord)[key]);
    }),
  );
}
