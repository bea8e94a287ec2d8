import fc from 'fast-check';
import { UserFacingError } from '../../../src/domain/UserFacingError';
import {
  byteTextArbitrary,
  fragmentSizesArbitrary,
  FUZZ_OPTIONS,
  splitIntoFragments,
} from '../support/scriptedBluetooth';
import {
  EARTH_PASS,
  formatEnding,
  formatLines,
  formatStep,
  runFragments,
} from '../support/scriptedTester';

const KINDS = ['earthBond', 'insulation'];
const PASSING_REPLY =
  EARTH_PASS + formatStep(139, '>1.2 GOhm') + formatEnding('pass');
const FAILING_REPLY =
  EARTH_PASS + formatStep(139, '420 kOhm', 'fail') + formatEnding('fail');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function assertProperty(arbitrary, checkValue) {
  return fc.assert(fc.asyncProperty(arbitrary, checkValue), FUZZ_OPTIONS);
}

/** True for a failed run or an expected error; false for a pass or a crash. */
async function isFailedOrDiscarded(fragments) {
  const outcome = await runFragments(fragments, KINDS);
  return (
    outcome instanceof UserFacingError || outcome.isFailedByTester === true
  );
}

test.each([
  ['passing', PASSING_REPLY, '>1200', false],
  ['failing', FAILING_REPLY, '0.420', true],
])(
  'any fragmentation of a %s reply gives the same readings',
  (name, reply, result, isFailedByTester) =>
    assertProperty(fragmentSizesArbitrary, async sizes => {
      expect(
        await runFragments(splitIntoFragments(reply, sizes), KINDS),
      ).toEqual({
        isFailedByTester,
        readings: [
          { kind: 'earthBond', result: '0.05', isFailedByTester: false },
          { kind: 'insulation', result, isFailedByTester },
        ],
      });
    }),
);

test('arbitrary bytes never give a pass', () =>
  assertProperty(fc.array(byteTextArbitrary), isFailedOrDiscarded));

test('a failing reply with any span overwritten never gives a pass', () =>
  assertProperty(
    fc.tuple(
      fc.nat(FAILING_REPLY.length),
      fc.nat(200),
      fc.oneof(byteTextArbitrary, fc.constantFrom('', 'pass', '\r', ';')),
    ),
    ([start, length, text]) =>
      isFailedOrDiscarded([
        FAILING_REPLY.slice(0, start),
        text,
        FAILING_REPLY.slice(start + length),
      ]),
  ));

test('a failing reply with lost fragments never gives a pass', () =>
  assertProperty(
    fc.subarray(splitIntoFragments(FAILING_REPLY, [20])),
    isFailedOrDiscarded,
  ));

test('a failing reply with lost lines never gives a pass', () =>
  assertProperty(
    fc.subarray(FAILING_REPLY.split(/(?<=\r)/)),
    isFailedOrDiscarded,
  ));

test('arbitrary protocol fields after a failed step never give a pass', () => {
  const fieldArbitrary = fc.constantFrom(
    'START 80',
    'END',
    'STATUS = pass',
    'STATUS',
    'RESULT 139 = 200 MOhm',
    'RESULT',
    'STATUS 139 = pass',
    'TOUCH_TEST = PASSED',
    'PAUSE',
    'TEXT = %',
    '__proto__',
    '',
  );
  const lineArbitrary = fc
    .tuple(
      fc.constantFrom('ST', 'AT', 'IS', 'MSG 0', 'DONE'),
      fc.array(fieldArbitrary, { maxLength: 2 }),
    )
    .map(([scope, fields]) => formatLines([scope, ...fields].join('; ')));
  return assertProperty(fc.array(lineArbitrary, { maxLength: 4 }), lines =>
    isFailedOrDiscarded([
      EARTH_PASS,
      formatStep(139, '5 MOhm', 'fail'),
      ...lines,
      formatEnding('pass'),
    ]),
  );
});
