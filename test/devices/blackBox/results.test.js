import {
  convertResult,
  listReadings,
} from '../../../src/devices/blackBox/results';

describe('convertResult', () => {
  test.each([
    ['earthBond', '0.10 Ohm', '0.10'],
    ['earthBond', '0,06 Ohm', '0.06'],
    ['earthBond', '57 mOhm', '0.057'],
    ['earthBond', '0.05 kOhm', '50'],
    ['insulation', '>199.9 MOhm', '>199.9'],
    ['insulation', '999 kOhm', '0.999'],
    ['insulation', '> 1.005 GOhm', '>1005'],
    ['insulation', '5 Ohm', '0.000005'],
    ['touchCurrent', '<10 uA', '<0.010'],
    ['substituteLeakage', '751 uA', '0.751'],
    ['substituteLeakage', '0.02 A', '20'],
    ['prcdTrip1x', '0.3 s', '300'],
  ])('converts %s %s to %s', (kind, value, expected) => {
    expect(convertResult(kind, { value, status: 'pass' })).toBe(expected);
  });

  test.each([
    ['polarity', 'L-N', 'pass', 'Correct'],
    ['polarity', 'Correct', 'fail', 'Incorrect'],
    ['earthBond', '', 'fail', 'Fail'],
  ])(
    'converts %s "%s" with status %s to %s',
    (kind, value, status, expected) => {
      expect(convertResult(kind, { value, status })).toBe(expected);
    },
  );

  test.each([
    ['200', 'unknownUnit'],
    ['200 mA', 'unknownUnit'],
    ['200 mOhm', 'unknownUnit'],
    ['200 constructor', 'unknownUnit'],
    ['-5 MOhm', 'unreadableReply'],
    ['1e3 MOhm', 'unreadableReply'],
    ['1,000 MOhm', 'unreadableReply'],
    ['999999999 GOhm', 'unreadableReply'],
    ['Pass', 'unreadableReply'],
    ['', 'missingReading'],
  ])('rejects the insulation value "%s" as %s', (value, code) => {
    expect(() =>
      convertResult('insulation', { value, status: 'pass' }),
    ).toThrow(expect.objectContaining({ code }));
  });
});

describe('listReadings', () => {
  const buildTrip = (resultId, result, isFailedByTester = false) => ({
    resultId,
    kind: 'prcdTrip1x',
    result,
    isFailedByTester,
  });

  test.each([
    ['9', '28', '28'],
    ['120', '28', '120'],
    ['300', '>300', '>300'],
    ['Fail', '28', 'Fail'],
  ])('merges the trip times %s and %s to %s', (first, second, expected) => {
    expect(
      listReadings([buildTrip('116', first), buildTrip('117', second)]),
    ).toMatchObject([{ result: expected }]);
  });

  test('keeps the failure of the faster phase', () => {
    expect(
      listReadings([buildTrip('116', '2', true), buildTrip('117', '28')]),
    ).toEqual([{ kind: 'prcdTrip1x', result: '28', isFailedByTester: true }]);
  });

  test('gives a second pair of phases its own reading', () => {
    const results = [
      buildTrip('116', '20'),
      buildTrip('117', '21'),
      buildTrip('116', '31'),
      buildTrip('117', '30'),
    ];
    expect(listReadings(results)).toMatchObject([
      { result: '21' },
      { result: '31' },
    ]);
  });
});
