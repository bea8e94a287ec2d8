import fc from 'fast-check';
import {
  evaluateMeasurement,
  formatLimit,
  formatResult,
  formatRowLabel,
  normalizeResult,
  toggleComparator,
} from '../../src/domain/measurements';

test.each([
  ['earthBond', 0.1, '0.1', 'pass'],
  ['earthBond', 0.1, '0', 'pass'],
  ['earthBond', 0.1, '0,06', 'pass'],
  ['earthBond', 0.1, '0.101', 'fail'],
  ['earthBond', 0.1, '<0.1', 'pass'],
  ['earthBond', 0.1, '<0.5', 'fail'],
  ['earthBond', 0.1, '>0.01', 'fail'],
  ['earthBond', 0.1, '>19.99', 'fail'],
  ['insulation', 1, '1', 'pass'],
  ['insulation', 1, '0.5', 'fail'],
  ['insulation', 1, '>19.99', 'pass'],
  ['insulation', 1, '>1', 'pass'],
  ['insulation', 1, '>0.5', 'fail'],
  ['insulation', 1, '<200', 'fail'],
  ['prcdTrip1x', 300, '>300', 'fail'],
  ['insulation', 1, 'Pass', 'pass'],
  ['insulation', 1, 'Fail', 'fail'],
  ['insulation', null, 'Fail', 'fail'],
  ['polarity', null, 'Correct', 'pass'],
  ['polarity', null, 'Incorrect', 'fail'],
  ['polarity', null, '1', 'invalid'],
  ['earthBond', null, '0.3', 'noLimit'],
  ['earthBond', 0.1, ' ', 'blank'],
  ['earthBond', 0.1, null, 'notTested'],
])('%s with limit %p and result %p is %s', (kind, limit, result, expected) => {
  expect(evaluateMeasurement({ kind, limit, result })).toBe(expected);
});

test.each(['-1', '>', '.', '1e3', '0x10', 'Infinity', '1 9', '1.2.3', '1,000'])(
  'the result %p is invalid',
  result => {
    expect(evaluateMeasurement({ kind: 'insulation', limit: 1, result })).toBe(
      'invalid',
    );
  },
);

test.each([
  ['0,06', '0.06'],
  [' > 19.99 ', '>19.99'],
  ['<.01', '<0.01'],
  ['5.', '5'],
  ['0.10', '0.10'],
  ['PASS', 'Pass'],
  ['Passed', null],
])('the typed result %p is stored as %p', (text, expected) => {
  expect(normalizeResult('earthBond', text)).toBe(expected);
});

test.each([
  ['19.99', '>19.99'],
  ['>19.99', '19.99'],
  ['<19.99', '>19.99'],
  ['Pass', '>'],
  [null, '>'],
])('the > key turns %p into %p', (result, expected) => {
  expect(toggleComparator(result, '>')).toBe(expected);
});

test.each([
  ['>19.99', '>19.99 MΩ'],
  ['Pass', 'Pass'],
  [null, 'Not Tested'],
])('the result %p displays as %p', (result, expected) => {
  expect(formatResult({ kind: 'insulation', result })).toBe(expected);
});

test.each([
  ['earthBond', 0.1, '≤ 0.1 Ω'],
  ['insulation', 2, '≥ 2 MΩ'],
  ['insulation', null, 'not recorded'],
  ['polarity', null, 'Correct'],
])('the %s limit %p displays as %p', (kind, limit, expected) => {
  expect(formatLimit({ kind, limit })).toBe(expected);
});

test('a repeated kind is numbered from its second row', () => {
  const rows = ['earthBond', 'insulation', 'earthBond'].map(kind => ({ kind }));
  expect(rows.map((row, index) => formatRowLabel(rows, index))).toEqual([
    'Earth bond',
    'Insulation',
    'Earth bond 2',
  ]);
});

describe.each([
  ['earthBond', '<', value => value <= 1],
  ['insulation', '>', value => value >= 1],
])('fuzzed %s results with limit 1', (kind, passingComparator, isPassing) => {
  const OPTIONS = { seed: 1, numRuns: 3000 };
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.string({ unit: fc.constantFrom(...'0019.,<>'), maxLength: 6 }),
    fc.string({
      unit: fc.constantFrom(...'01.,<> -+ex\n٣', 'Pass', 'Fail'),
      maxLength: 5,
    }),
  );
  const evaluateText = result =>
    evaluateMeasurement({ kind, limit: 1, result });

  function isPassingText(text) {
    const digits = text
      .trim()
      .replace(new RegExp(`^${passingComparator}\\s*`), '');
    return (
      text.trim() === 'Pass' ||
      (/^[\d.,]+$/.test(digits) && isPassing(Number(digits.replace(',', '.'))))
    );
  }

  test('only Pass or a number within the limit passes', () => {
    fc.assert(
      fc.property(
        textArbitrary,
        text => evaluateText(text) !== 'pass' || isPassingText(text),
      ),
      OPTIONS,
    );
  });

  test('the stored spelling has the status of the typed text', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        const storedText = normalizeResult(kind, text);
        return storedText === null
          ? ['blank', 'invalid'].includes(evaluateText(text))
          : evaluateText(storedText) === evaluateText(text);
      }),
      OPTIONS,
    );
  });
});
