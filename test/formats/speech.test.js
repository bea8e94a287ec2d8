import { applySetup } from '../../src/domain/draft/testerRun';
import { getDefaultSetup } from '../../src/domain/testSetups';
import {
  formatResultSpeech,
  formatRunSpeech,
  formatSetupSpeech,
} from '../../src/formats/speech';
import { buildDraft, completeDraft } from '../support/drafts';
import { buildMeasurement, buildTestRecord } from '../support/factories';

test.each([
  ['earthBond', '0.05', 'Earth bond, 0.05 ohms.'],
  ['insulation', '>19.99', 'Insulation, greater than 19.99 megohms.'],
  ['touchCurrent', '<0.01', 'Touch current, less than 0.01 milliamps.'],
  ['prcdTrip5x', '12', 'R C D trip at 5 times, 12 milliseconds.'],
  ['polarity', 'Correct', 'Polarity, Correct.'],
  ['insulation', 'Pass', 'Insulation, Pass.'],
])('the %s result %p is spoken as %p', (kind, result, expected) => {
  const measurements = [buildMeasurement(kind, result)];
  expect(formatResultSpeech(buildTestRecord({ measurements }))).toBe(
    `Kettle passed. ${expected}`,
  );
});

test.each([
  [{}, 'Kettle passed, visual only.'],
  [{ visualStatus: 'fail', description: '' }, 'Appliance failed.'],
])(
  'a test without readings and with %j is spoken as %p',
  (fields, expected) => {
    const measurements = [buildMeasurement('earthBond', null)];
    expect(
      formatResultSpeech(buildTestRecord({ ...fields, measurements })),
    ).toBe(expected);
  },
);

test('a setup is spoken with only the steps that it runs', () => {
  const setup = {
    ...getDefaultSetup('ClassI'),
    steps: [{ kind: 'insulation', limit: null }],
  };
  expect(formatSetupSpeech(applySetup(buildDraft(), setup))).toBe(
    'Class 1 test. Insulation.',
  );
});

test('a run is spoken with its outcome first', () => {
  expect(formatRunSpeech(completeDraft(buildDraft(), ['0.5']))).toBe(
    'Electrical test failed. Earth bond, 0.5 ohms.',
  );
});
