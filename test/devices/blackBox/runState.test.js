import {
  EARTH_PASS,
  formatEnding,
  formatLines,
  formatStep,
  runFragments,
} from '../support/scriptedTester';

const PASS = formatEnding('pass');

const formatRawStep = (...lines) =>
  formatLines('ST; START 80', ...lines, 'ST; END');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [
    'a known result',
    formatRawStep(
      'ST; RESULT 139 = 5 MOhm; STATUS 139 = fail',
      'ST; STATUS = pass',
    ),
  ],
  [
    'an unknown result',
    formatRawStep('ST; RESULT 7 = 2 kW; STATUS 7 = fail', 'ST; STATUS = pass'),
  ],
  ['a step', formatRawStep('ST; STATUS = fail')],
  [
    'a step that was repeated',
    formatRawStep('ST; STATUS = fail', 'ST; STATUS = pass'),
  ],
  [
    'an inspection',
    formatLines('IS; CHECK_BOX; ID = 30; STATUS = fail', 'IS; END'),
  ],
  ['the sequence', formatLines('AT; STATUS = fail')],
])('a fail status on %s overrides a final pass', async (name, lines) => {
  expect((await runFragments([EARTH_PASS, lines, PASS])).isFailedByTester).toBe(
    true,
  );
});

test('a sequence cancelled after a failed step is a failed run', async () => {
  const run = await runFragments(
    [
      formatStep(135, '2 Ohm', 'fail'),
      formatStep(139, '', 'empty'),
      formatEnding('cancel'),
    ],
    ['earthBond', 'insulation'],
  );
  expect(run).toMatchObject({
    isFailedByTester: true,
    readings: [{ result: '2' }],
  });
});

describe.each(['empty', 'cancel', 'none'])('the status %s', status => {
  test.each([
    ['the sequence', [EARTH_PASS, formatEnding(status)]],
    ['a step', [EARTH_PASS, formatRawStep(`ST; STATUS = ${status}`), PASS]],
    [
      'a value',
      [
        formatRawStep(
          `ST; RESULT 135 = 0.05 Ohm; STATUS 135 = ${status}`,
          'ST; STATUS = pass',
        ),
        PASS,
      ],
    ],
  ])('on %s aborts the run', async (name, fragments) => {
    expect((await runFragments(fragments)).code).toBe('aborted');
  });
});

test('a sequence that ends without a status is aborted', async () => {
  expect((await runFragments([EARTH_PASS, formatLines('AT; END')])).code).toBe(
    'aborted',
  );
});

test('a sequence whose last touch test failed is aborted', async () => {
  const touchTest = formatLines('ST; TOUCH_TEST = FAILED');
  expect((await runFragments([touchTest, EARTH_PASS, PASS])).code).toBe(
    'aborted',
  );
});

test('a setup with two steps of a kind needs two readings', async () => {
  const error = await runFragments(
    [EARTH_PASS, PASS],
    ['earthBond', 'earthBond'],
  );
  expect(error.code).toBe('missingReading');
});

test('a value without a status takes the status of its step', async () => {
  const step = formatRawStep('ST; RESULT 135 = 0.4 Ohm', 'ST; STATUS = fail');
  expect((await runFragments([step, formatEnding('fail')])).readings).toEqual([
    { kind: 'earthBond', result: '0.4', isFailedByTester: true },
  ]);
});

test('informational lines and empty results add no reading', async () => {
  const step = formatRawStep(
    'ST; RESULT 135',
    'ST; RESULT 237; STATUS 237 = empty',
    'ST; RESULT 10 = 525 V',
    'ST; STREAM 1 = 0.07',
    'AT; APPLIANCE_INFO; ID = 7',
    'DONE',
    'ST; STATUS = pass',
  );
  expect((await runFragments([step, EARTH_PASS, PASS])).readings).toHaveLength(
    1,
  );
});

test('lines may end in CR LF', async () => {
  const reply = (EARTH_PASS + PASS).replaceAll('\r', '\r\n');
  expect((await runFragments([reply])).readings).toHaveLength(1);
});

test.each([
  ['a line without the prefix', 'TUS 139 = fail\r'],
  [
    'an unknown keyword',
    formatRawStep('ST; RESULU 135 = 9 Ohm', 'ST; STATUS = pass'),
  ],
  ['an unknown status', formatRawStep('ST; STATUS = faim')],
  [
    'the status of another result',
    formatRawStep('ST; RESULT 135 = 0.05 Ohm; STATUS 139 = pass'),
  ],
  [
    'a result spliced into a limit',
    formatRawStep('ST; LIMIT 43 = 9 Ohm; STATUS 135 = pass'),
  ],
  [
    'a result outside a step',
    formatLines('ST; RESULT 135 = 0.05 Ohm; STATUS 135 = pass'),
  ],
  ['a step that never ends', formatLines('ST; START 81')],
  ['an over-long line', formatLines(`ST; STREAM 1 = ${'0'.repeat(5000)}`)],
])('%s makes the reply unreadable', async (name, lines) => {
  expect((await runFragments([EARTH_PASS, lines, PASS])).code).toBe(
    'unreadableReply',
  );
});
