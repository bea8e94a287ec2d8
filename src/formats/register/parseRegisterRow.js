// An entry is a parsed row: `{ lineNumber, cells, idKey, details, timestamp,
// hasTime, isFailure, reference, test, importKey }`. `timestamp` is null without
// a date, and the last three are null without a test.
import { getDayEndInstant, getToday } from '../../domain/dates';
import { createMatchKey } from '../../domain/text';
import { buildImportedTest } from './buildImportedTest';
import { isBlankRow } from './buildRegister';
import { convertToTimestamp, formatLocalDate } from './dateCells';
import { parseHeader } from './headers';
import { createImportKey } from './importKeys';
import { createMeasurementReader } from './measurementCells';
import { createRowError } from './rowErrors';
import { createValueReader } from './rowValues';

// Any other reference, such as a job number, may be shared by many tests.
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const TOTAL_PATTERN = /^(sub|grand )?totals?([\s:]|$)/i;

function hasTestEvidence(values, measurements) {
  return (
    Boolean(
      values.testDate || values.visualStatus || values.electricalStatus,
    ) ||
    Object.values(values.visualAnswers).some(answer => answer !== 'na') ||
    measurements.some(({ result }) => result !== null)
  );
}

/** Selects the values that describe the appliance. A blank one is undefined. */
function selectDetails(values) {
  return {
    customerName: values.customerName,
    siteName: values.siteName,
    locationName: values.locationName,
    applianceId: values.applianceId,
    oldApplianceId: values.oldApplianceId,
    description: values.description,
    make: values.make,
    model: values.model,
    serial: values.serial,
    fuseA: values.fuseA,
    pricePence: values.pricePence,
    applianceNotes: values.applianceNotes,
    testType: values.testType,
  };
}

/** Returns `parseRow(row)`, which gives an entry or throws a row error. */
export function createRowParser({ headers, mapping, isMonthFirst }) {
  const columns = headers
    .map((header, index) => ({
      ...parseHeader(header),
      key: mapping[index],
      index,
      header,
      isMonthFirst,
    }))
    .filter(column => column.key);
  const readValues = createValueReader(columns);
  const readMeasurements = createMeasurementReader(columns);
  const layout = { hasVisualPeriod: mapping.includes('visualRetestMonths') };
  const tomorrowTimestamp = Date.parse(getDayEndInstant(getToday()));

  return function parseRow({ lineNumber, cells }) {
    if (!isBlankRow(cells.slice(headers.length))) {
      throw createRowError(
        'The row has more cells than there are headings, so its values may be in the wrong columns',
      );
    }
    const values = readValues(cells);
    const measurements = readMeasurements(cells, {
      includeBlanks: !values.source,
    });
    const { outcome, testDate } = values;
    if (outcome === null && hasTestEvidence(values, measurements)) {
      throw createRowError('The test has no Pass or Fail');
    }
    if (outcome === null && TOTAL_PATTERN.test(values.applianceId)) {
      throw createRowError('The row is a total, not an appliance');
    }
    const hasTest = outcome !== null && outcome !== 'information';
    if (hasTest && !testDate) {
      throw createRowError('The test has no date');
    }

    const time = values.testTime ?? testDate?.time ?? null;
    const timestamp = testDate
      ? convertToTimestamp({ ...testDate, time }, values.utcOffset ?? null)
      : null;
    if (timestamp >= tomorrowTimestamp) {
      throw createRowError('The test date is after today');
    }

    const idKey = createMatchKey(values.applianceId);
    const test = hasTest
      ? buildImportedTest(values, measurements, layout)
      : null;
    return {
      lineNumber,
      cells,
      idKey,
      details: selectDetails(values),
      timestamp,
      hasTime: time !== null,
      isFailure: outcome === 'fail',
      reference:
        test && UUID_PATTERN.test(values.reference ?? '')
          ? values.reference.toLowerCase()
          : null,
      test,
      importKey:
        test &&
        createImportKey({
          idKey,
          localDate: formatLocalDate(testDate),
          time,
          values,
          test,
        }),
    };
  };
}
