import seedrandom from 'seedrandom';
import { convertDraftToRecord } from '../../src/domain/draft/convertDraftToRecord';
import {
  applyDescription,
  getDefaultProfile,
} from '../../src/domain/draft/descriptionProfiles';
import { createTestDraft } from '../../src/domain/draft/testDraft';
import { createAttribution } from '../../src/domain/settings';
import { formatApplianceId } from '../../src/domain/applianceIds';
import { DESCRIPTIONS, FAILURES, MAKES } from './catalogue';

const FAILURE_RATE = 0.03;

/** Generates appliances and their tests from one seeded random sequence. */
export function createRecordGenerator({ seed, settings, generateUuid }) {
  const random = seedrandom.alea(`records-${seed}`);
  const pickItem = items => items[Math.floor(random() * items.length)];
  const generateDecimal = (minimum, maximum, digits) =>
    (minimum + random() * (maximum - minimum)).toFixed(digits);
  const resultGenerators = {
    earthBond: () => generateDecimal(0.03, 0.09, 2),
    insulation: () => (random() < 0.6 ? '>19.99' : generateDecimal(9, 19, 1)),
    substituteLeakage: () => generateDecimal(0.1, 0.35, 2),
    touchCurrent: () => generateDecimal(0.01, 0.06, 2),
    polarity: () => 'Correct',
    prcdTrip1x: () => generateDecimal(18, 40, 0),
    prcdTrip5x: () => generateDecimal(8, 18, 0),
  };
  let applianceCount = 0;

  function generateAppliance(site, location) {
    applianceCount += 1;
    const description = pickItem(DESCRIPTIONS);
    const make = pickItem(MAKES);
    return {
      id: generateUuid(),
      customerId: site.customerId,
      siteId: site.id,
      locationId: location.id,
      locationName: location.name,
      applianceId: formatApplianceId({
        ...settings,
        nextIdNumber: applianceCount,
      }),
      description,
      make,
      model: `${description[0]}-${generateDecimal(100, 999, 0)}`,
      serial: `${make.slice(0, 2).toUpperCase()}${generateDecimal(
        1000,
        9999,
        0,
      )}-${100000 + applianceCount}`,
      fuseA: pickItem([5, 13]),
      testType: getDefaultProfile(description).testType,
    };
  }

  function generateTest(appliance, testedAt) {
    const { description, siteId, locationName } = appliance;
    const testDraft = applyDescription(
      createTestDraft({
        id: generateUuid(),
        siteId,
        locationName,
        settings,
        generatedId: appliance,
        retestPeriods: { visualRetestMonths: 12, electricalRetestMonths: 12 },
      }),
      description,
      getDefaultProfile(description),
    );
    const failure = random() < FAILURE_RATE ? pickItem(FAILURES) : null;
    const failedRow = testDraft.measurements.find(
      ({ kind }) => kind === failure?.kind,
    );
    const isVisualFailure = failure?.kind === null;
    const generateResult = row =>
      row === failedRow ? failure.result : resultGenerators[row.kind]();
    return convertDraftToRecord(
      {
        ...testDraft,
        ...((failedRow || isVisualFailure) && failure),
        ...createAttribution(settings),
        applianceUuid: appliance.id,
        visualStatus: isVisualFailure ? 'fail' : 'pass',
        chargeCode: 'T',
        measurements: testDraft.measurements.map(row => ({
          ...row,
          result: isVisualFailure ? null : generateResult(row),
        })),
      },
      testedAt,
    );
  }

  return {
    random,
    pickItem,
    generateAppliance,
    generateTest,
    getApplianceCount: () => applianceCount,
  };
}
