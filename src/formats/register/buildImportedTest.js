import { MEASUREMENT_KINDS, TEST_TYPES } from '../../domain/measurementKinds';
import {
  evaluateMeasurement,
  formatLimit,
  formatResult,
  parseReading,
} from '../../domain/measurements';
import { computeOutcome } from '../../domain/outcome';
import { formatLocalDate } from './dateCells';
import { createRowError } from './rowErrors';

/** The first of these kinds that has a result implies the test type. */
const IMPLIED_TYPES = [
  { kind: 'prcdTrip1x', testType: 'PRCD' },
  { kind: 'prcdTrip5x', testType: 'PRCD' },
  { kind: 'polarity', testType: 'Lead' },
  { kind: 'earthBond', testType: 'ClassI' },
];

/** Returns the type that the results imply, or `knownType` if it has that kind. */
export function inferTestType(measurements, knownType = null) {
  const implied = IMPLIED_TYPES.find(({ kind }) =>
    measurements.some(row => row.kind === kind && row.result !== null),
  );
  if (!implied) {
    return null;
  }
  return TEST_TYPES[knownType]?.kinds.includes(implied.kind)
    ? knownType
    : implied.testType;
}

function describeFailedMeasurement(measurement) {
  const { label } = MEASUREMENT_KINDS[measurement.kind];
  const description = `${label} is ${formatResult(measurement)}`;
  return parseReading(measurement.result)
    ? `${description} and its limit is ${formatLimit(measurement)}`
    : description;
}

/** Returns what contradicts a row's stated Pass, or null. */
function findPassContradiction(test, values) {
  const { visualStatus, electricalStatus } = computeOutcome(test);
  if (visualStatus === 'fail' || values.visualStatus === 'fail') {
    return 'the visual check failed';
  }
  if (visualStatus === null) {
    return 'the visual checks are incomplete';
  }
  if (test.statedFailure) {
    return `the ${test.statedFailure} stated a failure`;
  }
  if (electricalStatus === 'fail') {
    return describeFailedMeasurement(
      test.measurements.find(row => evaluateMeasurement(row) === 'fail'),
    );
  }
  if (values.electricalStatus === 'fail') {
    return 'the electrical test failed';
  }
  return values.outcome === 'visualOnly' && electricalStatus !== 'notTested'
    ? 'it is visual only and has electrical results'
    : null;
}

/**
 * Builds the part of a test record that a row determines. A row with a `source`
 * is our own export and is taken exactly; other rows get the usual defaults.
 */
export function buildImportedTest(values, measurements, { hasVisualPeriod }) {
  const isOwnExport = values.source !== undefined;
  const isPass = values.outcome !== 'fail';
  const hasPeriods = isPass || isOwnExport;
  const statedType = values.testType === 'unknown' ? null : values.testType;
  const testType = values.testType ? statedType : inferTestType(measurements);
  const visualMonths = hasVisualPeriod
    ? values.visualRetestMonths
    : values.retestMonths;
  const { visualAnswers, calibrationDate, calibrationDueDate } = values;
  const test = {
    locationName: values.locationName,
    testType,
    visualMode: Object.keys(visualAnswers).length > 0 ? 'extended' : 'basic',
    visualStatus: values.visualStatus ?? (isPass ? 'pass' : null),
    visualAnswers,
    // A file has the same columns for every class, so most gaps mean nothing.
    measurements: measurements.filter(
      ({ kind, result }) =>
        result !== null ||
        isOwnExport ||
        TEST_TYPES[testType]?.kinds.includes(kind),
    ),
    statedFailure: values.statedFailure ?? null,
    visualRetestMonths: hasPeriods ? visualMonths : null,
    electricalRetestMonths: hasPeriods ? values.retestMonths : null,
    cableLengthMetres: values.cableLengthMetres,
    cableAreaMm2: values.cableAreaMm2,
    repairCodes: values.repairCodes,
    chargeCode: values.chargeCode,
    repairInfo: values.repairInfo,
    notes: values.notes,
    source: values.source ?? 'import',
    engineerName: values.engineerName,
    instrumentName: values.instrumentName,
    instrumentSerial: values.instrumentSerial,
    calibrationDate: calibrationDate && formatLocalDate(calibrationDate),
    calibrationDueDate:
      calibrationDueDate && formatLocalDate(calibrationDueDate),
  };

  if (isPass) {
    const contradiction = findPassContradiction(test, values);
    if (contradiction) {
      throw createRowError(`The row says Pass, but ${contradiction}`);
    }
  } else if (!isOwnExport || computeOutcome(test).overallStatus !== 'fail') {
    test.statedFailure ??= 'file';
  }
  return test;
}
