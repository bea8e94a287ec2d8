// A report's content is all that its template receives of a job. Fields are
// copied by name: prices and private notes stay out, and the hash does not
// depend on the order in which a platform returns a row's columns.
import MurmurHash3 from 'imurmurhash';
import { toLocalDate } from '../dates';
import { listFailureReasons } from '../failureReasons';

function pickFields(source, fields) {
  return Object.fromEntries(
    fields.map(field => [field, source[field] ?? null]),
  );
}

function describeRepairCode(code, repairCodeTotals) {
  const { description } = repairCodeTotals.find(total => total.code === code);
  return description || `Repair code ${code}`;
}

function buildTestContent(test, repairCodeTotals) {
  return {
    ...pickFields(test, [
      'testType',
      'visualStatus',
      'electricalStatus',
      'overallStatus',
      'measurements',
      'notes',
    ]),
    testDate: toLocalDate(test.testedAt),
    failureReasons: listFailureReasons(test),
    repairs: [
      ...test.repairCodes.map(code =>
        describeRepairCode(code, repairCodeTotals),
      ),
      test.repairInfo,
    ].filter(Boolean),
    photos: test.photos.map(photo =>
      pickFields(photo, ['filePath', 'width', 'height', 'arrows']),
    ),
  };
}

function buildApplianceContent(appliance, repairCodeTotals) {
  const { latestTest, earlierTests, failureReasons } = appliance;
  return {
    ...pickFields(latestTest, [
      'applianceId',
      'description',
      'make',
      'model',
      'serial',
      'fuseA',
      'locationName',
    ]),
    ...pickFields(appliance, [
      'status',
      'earlierFailureReason',
      'visualDueDate',
      'electricalDueDate',
    ]),
    hasFault: failureReasons.length > 0,
    tests: [...earlierTests, latestTest].map(test =>
      buildTestContent(test, repairCodeTotals),
    ),
  };
}

export function buildReportContent(
  { customer, site, summary, signature },
  { business },
) {
  return {
    business: pickFields(business, [
      'name',
      'address',
      'phone',
      'email',
      'logoPath',
    ]),
    customer: pickFields(customer, ['name', 'address']),
    site: pickFields(site, ['name', 'address']),
    signature:
      signature &&
      pickFields(signature, ['signerName', 'signedAt', 'imagePath']),
    ...pickFields(summary, [
      'testDateRange',
      'firstDueDate',
      'totals',
      'engineers',
      'instruments',
      'repairCodeTotals',
      'chargeCodeTotals',
    ]),
    appliances: summary.appliances.map(appliance =>
      buildApplianceContent(appliance, summary.repairCodeTotals),
    ),
    outstandingAppliances: summary.outstandingAppliances.map(appliance =>
      pickFields(appliance, [
        'applianceId',
        'description',
        'locationName',
        'absenceReason',
        'latestTestedAt',
        'isFailed',
      ]),
    ),
  };
}

export function hashReportContent(content) {
  return new MurmurHash3(JSON.stringify(content)).result().toString(16);
}

/** Lists the paths of the report's photos, with each appliance's first leading. */
export function listReportPhotoPaths({ appliances }) {
  const photoGroups = appliances
    .filter(({ hasFault }) => hasFault)
    .map(({ tests }) => tests.flatMap(test => test.photos));
  return [
    ...photoGroups.flatMap(photos => photos.slice(0, 1)),
    ...photoGroups.flatMap(photos => photos.slice(1)),
  ].map(photo => photo.filePath);
}
