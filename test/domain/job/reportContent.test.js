import {
  buildReportContent,
  hashReportContent,
  listReportPhotoPaths,
} from '../../../src/domain/job/reportContent';
import {
  buildJob,
  buildOutstandingAppliance,
  BUSINESS,
  INSULATION_FAILURE,
  PHOTO,
  SIGNATURE,
  VISUAL_FAILURE,
} from '../../support/reportFixtures';

function buildContent({ business = BUSINESS, ...jobOptions } = {}) {
  return buildReportContent(buildJob(jobOptions), { business });
}

const computeHash = options => hashReportContent(buildContent(options));

describe('hashReportContent', () => {
  test.each([
    ['a reading', { tests: [INSULATION_FAILURE] }],
    ['an appliance ID', { tests: [{ applianceId: 'AB0002' }] }],
    ['a retest period', { tests: [{ electricalRetestMonths: 24 }] }],
    ['the signature', { signature: SIGNATURE }],
    ['the site', { site: { name: 'Warehouse' } }],
    ['the logo', { business: { ...BUSINESS, logoPath: null } }],
    [
      'the outstanding appliances',
      { outstandingAppliances: [buildOutstandingAppliance()] },
    ],
  ])('changes with %s', (description, options) => {
    expect(computeHash(options)).not.toBe(computeHash());
  });

  test('ignores fields that the report does not print', () => {
    const tests = [{ pricePence: 1999, applianceNotes: 'Private' }];

    expect(computeHash({ tests })).toBe(computeHash());
  });

  test('ignores the order of the columns in a row', () => {
    expect(computeHash({ site: { name: 'Shop', address: 'Leeds' } })).toBe(
      computeHash({ site: { address: 'Leeds', name: 'Shop' } }),
    );
  });
});

describe('listReportPhotoPaths', () => {
  const buildPhotos = (...paths) =>
    paths.map(filePath => ({ ...PHOTO, filePath }));

  test('lists the first photo of every fault before any second photo', () => {
    const tests = [
      { ...VISUAL_FAILURE, photos: buildPhotos('a1', 'a2') },
      {
        ...VISUAL_FAILURE,
        applianceUuid: 'appliance-2',
        photos: buildPhotos('b1'),
      },
    ];

    expect(listReportPhotoPaths(buildContent({ tests }))).toEqual([
      'a1',
      'b1',
      'a2',
    ]);
  });

  test('omits the photos of an appliance without a fault', () => {
    expect(
      listReportPhotoPaths(buildContent({ tests: [{ photos: [PHOTO] }] })),
    ).toEqual([]);
  });
});
