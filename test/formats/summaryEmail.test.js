import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { buildSummaryEmail } from '../../src/formats/summaryEmail';
import {
  buildJob,
  buildOutstandingAppliance,
  buildSiteTests,
  BUSINESS,
  INSULATION_FAILURE,
  SIGNATURE,
  VISUAL_FAILURE,
} from '../support/reportFixtures';

function buildEmail({ settings, attachedReport = null, ...jobOptions } = {}) {
  return buildSummaryEmail({
    job: buildJob(jobOptions),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    attachedReport,
  });
}

describe('buildSummaryEmail', () => {
  test('names the site and the test date in the subject', () => {
    expect(buildEmail().subject).toBe(
      'PAT results: Riverside Office, 10 Mar 2026',
    );
  });

  test('omits every paragraph that has no data', () => {
    expect(buildEmail().body.split('\n\n')).toEqual([
      'Hello,',
      'Here is the summary of portable appliance testing for Acme Test Ltd at Riverside Office, 10 Mar 2026.',
      '1 appliance checked:\n- Pass: 1\n- Pass (visual only): 0\n- Repaired: 0\n- Fail: 0',
      'The first retest is due on 10 Mar 2027.',
      'The full results are attached as a spreadsheet (CSV).',
    ]);
  });

  test.each([
    [
      'failures',
      { tests: [INSULATION_FAILURE] },
      'Failed – do not use:\n- AB0001 · Kettle · Kitchen: Insulation 0.5 MΩ (limit ≥ 1 MΩ)',
    ],
    [
      'repaired appliances',
      { tests: [VISUAL_FAILURE, {}] },
      'repaired and passed:\n- AB0001',
    ],
    [
      'outstanding appliances',
      { outstandingAppliances: [buildOutstandingAppliance()] },
      '- ZZ0001 · Vacuum cleaner · Store room: Not found',
    ],
    ['code totals', { tests: [{ chargeCode: 'T' }] }, '- T · Standard test: 1'],
    [
      'the signature',
      { signature: SIGNATURE },
      'Signed by Site Manager on 10 Mar 2026, 16:05.',
    ],
    [
      'the attached report',
      { attachedReport: { certificateNumber: 7, revision: 2 } },
      'Certificate PAT-0007 rev 2 is attached',
    ],
    [
      'the sender',
      { settings: { business: BUSINESS } },
      'Kind regards,\nNorthgate Electrical Testing',
    ],
  ])('includes %s', (description, options, expectedText) => {
    expect(buildEmail(options).body).toContain(expectedText);
  });

  test('counts the items beyond the first 50 of a list', () => {
    const { body } = buildEmail({
      tests: buildSiteTests(53, INSULATION_FAILURE),
    });

    expect(body).toMatch(/- AB0050 .*\n- and 3 more\n/);
  });
});
