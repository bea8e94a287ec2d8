import {
  deriveIdSequence,
  findApplianceIdError,
  formatApplianceId,
} from '../../src/domain/applianceIds';

test.each([
  [7, 'AB0007'],
  [10000, 'AB10000'],
])('prefix AB, number %d and padding 4 give %s', (nextIdNumber, expected) => {
  expect(
    formatApplianceId({ idPrefix: 'AB', nextIdNumber, idPadding: 4 }),
  ).toBe(expected);
});

test.each([
  ['00572', '00573'],
  [' B2/099 ', 'B2/100'],
  ['LAB 99', 'LAB 100'],
])('numbering from %p continues with %p', (applianceId, expected) => {
  expect(formatApplianceId(deriveIdSequence(applianceId))).toBe(expected);
});

test.each(['12B', '', '5012345678900'])(
  '%p starts no sequence',
  applianceId => {
    expect(deriveIdSequence(applianceId)).toBeNull();
  },
);

test.each(['0', 'A 1/2>3?', 'Ж1', 'A1\n'])('%j is a valid ID', applianceId => {
  expect(findApplianceIdError(applianceId)).toBeNull();
});

test.each([' ', 'A\nB', 'A'.repeat(51)])('%j is an invalid ID', applianceId => {
  expect(findApplianceIdError(applianceId)).not.toBeNull();
});
