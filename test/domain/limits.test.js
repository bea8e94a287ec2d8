import { findLimitName, getDefaultLimit } from '../../src/domain/limits';

describe.each(['substituteLeakage', 'touchCurrent'])('%s', kind => {
  test.each([
    ['ClassI', 4, 0.75],
    ['ClassII', 4, 0.25],
    ['ClassI', 5, 5],
    ['ClassII', 5, 5],
  ])(
    'of %s in edition %d is limited to %p mA',
    (testType, limitsEdition, expected) => {
      expect(getDefaultLimit(kind, { testType, limitsEdition })).toBe(expected);
    },
  );
});

test('the 5th edition keeps 2 MΩ for Class II insulation', () => {
  expect(
    getDefaultLimit('insulation', { testType: 'ClassII', limitsEdition: 5 }),
  ).toBe(2);
});

test.each([
  ['substituteLeakage', 3.5, 'IT, movable or stationary'],
  ['touchCurrent', 5, '5th edition'],
  ['insulation', 0.3, 'heating over 3 kW'],
  ['prcdTrip1x', 200, 'BS 7288'],
  ['earthBond', 0.21, null],
])('the %s limit %p is named %p', (kind, limit, expected) => {
  expect(findLimitName({ kind, limit })).toBe(expected);
});
