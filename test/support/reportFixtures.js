import {
  DAMAGED_PLUG_IMAGE,
  LOGO_IMAGE,
} from '../../dev/standIns/sampleImages';
import { summarizeJob } from '../../src/domain/job/jobSummary';
import { buildReportContent } from '../../src/domain/job/reportContent';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { passUnansweredQuestions } from '../../src/domain/visualQuestions';
import { renderReport } from '../../src/formats/report/renderReport';
import { ARROW_COLORS, COLORS } from '../../src/theme/tokens';
import { buildMeasurement, buildTestRecord } from './factories';

/** The local day of buildTestRecord's default test time. */
export const JOB_DATE_RANGE = {
  startDate: '2026-03-10',
  endDate: '2026-03-10',
};

export const INSULATION_FAILURE = {
  measurements: [
    buildMeasurement('earthBond', '0.05', 0.1),
    buildMeasurement('insulation', '0.5', 1),
  ],
};
export const VISUAL_ONLY_PASS = {
  measurements: [
    buildMeasurement('earthBond', null, 0.1),
    buildMeasurement('insulation', null, 1),
  ],
};
export const VISUAL_FAILURE = { ...VISUAL_ONLY_PASS, visualStatus: 'fail' };

export const BUSINESS = {
  name: 'Northgate Electrical Testing',
  address: 'Unit 4, Canal Works\nLeeds LS11 5QP',
  phone: '0113 496 0142',
  email: 'office@northgate.example',
  logoPath: 'logos/logo.png',
};
export const SIGNATURE = {
  signerName: 'Site Manager',
  signedAt: '2026-03-10T16:05:00.000Z',
  imagePath: 'signatures/signature.png',
};
export const PHOTO = {
  id: 'photo-1',
  filePath: 'photos/photo-1.jpg',
  width: DAMAGED_PLUG_IMAGE.width,
  height: DAMAGED_PLUG_IMAGE.height,
  arrows: [
    { x1: 0.9, y1: 0.2, x2: 0.68, y2: 0.42, colour: ARROW_COLORS.Red },
    { x1: 0.12, y1: 0.88, x2: 0.42, y2: 0.77, colour: ARROW_COLORS.Yellow },
  ],
};
export const ATTRIBUTION = {
  engineerName: 'Lead Engineer',
  instrumentName: 'Bench Tester 500',
  instrumentSerial: '41K-0872',
  calibrationDate: '2025-11-03',
  calibrationDueDate: '2026-11-03',
};

const SIGNATURE_IMAGE = {
  width: 360,
  height: 160,
  markup: `<path fill="none" stroke="black" stroke-width="3"
    d="M110 30C20 20 20 70 70 80S60 150 20 120C90 130 130 30 140 40S130 130 150 90
    S180 40 180 110C200 60 215 130 240 90S260 120 340 70"/>`,
};

function createImageUrl({ width, height, markup }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${width} ${height}">${markup}</svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

const IMAGES = new Map([
  [BUSINESS.logoPath, createImageUrl(LOGO_IMAGE)],
  [SIGNATURE.imagePath, createImageUrl(SIGNATURE_IMAGE)],
  [PHOTO.filePath, createImageUrl(DAMAGED_PLUG_IMAGE)],
]);

const LOCATION_NAMES = ['Kitchen', 'Open plan office', 'Reception', 'Workshop'];
const LEAD_MEASUREMENTS = [
  buildMeasurement('earthBond', '0.08', 0.13),
  buildMeasurement('insulation', '>19.99', 1),
  buildMeasurement('polarity', 'Correct'),
];
const PASSING_TESTS = [
  {
    description: 'Kettle',
    fuseA: 13,
    measurements: [
      buildMeasurement('earthBond', '0.06', 0.12),
      buildMeasurement('insulation', '>19.99', 1),
      buildMeasurement('substituteLeakage', '0.21', 0.75),
    ],
  },
  {
    description: 'IEC lead',
    testType: 'Lead',
    measurements: LEAD_MEASUREMENTS,
  },
  {
    description: 'Monitor',
    model: 'P2422',
    serial: 'CN-0F8K21',
    electricalRetestMonths: 48,
  },
  {
    description: 'Laptop charger',
    testType: 'ClassII',
    measurements: [
      buildMeasurement('insulation', 'Pass', 2),
      buildMeasurement('touchCurrent', '<0.01', 0.25),
    ],
  },
  { description: 'Desk fan', fuseA: 3 },
];
const EXCEPTIONAL_TESTS_BY_INDEX = {
  5: { ...INSULATION_FAILURE, repairCodes: ['X'], notes: 'Water in the base.' },
  8: { ...VISUAL_ONLY_PASS, testType: 'ClassI', description: 'Server' },
  13: {
    description: 'Plug-in RCD',
    testType: 'PRCD',
    measurements: [
      ...LEAD_MEASUREMENTS,
      buildMeasurement('prcdTrip1x', '24', 300),
      buildMeasurement('prcdTrip5x', '12', 40),
    ],
  },
  19: {
    ...VISUAL_ONLY_PASS,
    visualMode: 'extended',
    visualAnswers: passUnansweredQuestions({
      plug_condition: 'fail',
      cable_condition: 'fail',
    }),
    repairCodes: ['X'],
    photos: [PHOTO],
  },
  24: { repairCodes: ['F'] },
};
const EXCEPTION_INTERVAL = 40;

/** Builds one test an appliance. Of every 40, two fail and one is visual only. */
export function buildSiteTests(applianceCount, overrides = {}) {
  return Array.from({ length: applianceCount }, (_, index) =>
    buildTestRecord({
      id: `test-${index + 1}`,
      applianceUuid: `appliance-${index + 1}`,
      applianceId: `AB${String(index + 1).padStart(4, '0')}`,
      locationName: LOCATION_NAMES[index % LOCATION_NAMES.length],
      chargeCode: 'T',
      ...ATTRIBUTION,
      ...PASSING_TESTS[index % PASSING_TESTS.length],
      ...EXCEPTIONAL_TESTS_BY_INDEX[index % EXCEPTION_INTERVAL],
      ...overrides,
    }),
  );
}

export function buildOutstandingAppliance(overrides = {}) {
  return {
    applianceId: 'ZZ0001',
    description: 'Vacuum cleaner',
    locationName: 'Store room',
    absenceReason: 'notFound',
    latestTestedAt: '2025-03-04T10:00:00.000Z',
    isFailed: 0,
    ...overrides,
  };
}

/** Builds a job as loadJob does. Each test is a set of buildTestRecord overrides. */
export function buildJob({
  tests = [{}],
  otherTests = [],
  outstandingAppliances = [],
  ...overrides
} = {}) {
  const testRecords = [...otherTests, ...tests].map((test, index) =>
    buildTestRecord({ id: `test-${index + 1}`, sequence: index + 1, ...test }),
  );
  return {
    customer: {
      name: 'Acme Test Ltd',
      address: '1 Foundry Square\nLeeds LS1 4DL',
    },
    site: {
      name: 'Riverside Office',
      address: '22 Wharf Street\nLeeds LS2 7EQ',
    },
    signature: null,
    summary: summarizeJob({
      tests: testRecords.slice(otherTests.length),
      otherTests: testRecords.slice(0, otherTests.length),
      outstandingAppliances,
      repairCodes: [
        { value: 'F', description: 'Fuse replaced' },
        { value: 'X', description: 'Removed from service' },
      ],
      chargeCodes: [{ value: 'T', description: 'Standard test' }],
    }),
    ...overrides,
  };
}

export function buildReportHtml({
  business = DEFAULT_SETTINGS.business,
  images = IMAGES,
  revision = 1,
  ...jobOptions
} = {}) {
  return renderReport({
    report: {
      certificateNumber: 42,
      revision,
      issuedAt: '2026-03-11T12:00:00.000Z',
    },
    content: buildReportContent(buildJob(jobOptions), { business }),
    images,
    colors: COLORS.light,
  });
}
