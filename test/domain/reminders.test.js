import {
  findCalibrationWarning,
  formatLastBackup,
  isBackupOverdue,
} from '../../src/domain/reminders';

const getJanuaryInstant = day => new Date(2027, 0, day, 23, 59).toISOString();

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 0, 1) }));
afterEach(() => jest.useRealTimers());

test.each([
  [null, 'No backup yet'],
  [getJanuaryInstant(8), 'Last backup yesterday'],
  [getJanuaryInstant(2), 'Last backup 2 Jan 2027'],
])('a last backup at %p reads %p', (lastBackupAt, expected) => {
  expect(formatLastBackup(lastBackupAt)).toBe(expected);
});

test('a backup is overdue once a test has been outside one for seven days', () => {
  expect(
    [null, getJanuaryInstant(3), getJanuaryInstant(2)].map(isBackupOverdue),
  ).toEqual([false, false, true]);
});

test.each([
  ['2027-02-08', 'Calibration is due soon', 'Acme T1 is due on 8 Feb 2027.'],
  ['2027-01-09', 'Calibration is due soon', 'Acme T1 is due on 9 Jan 2027.'],
  ['2027-01-08', 'Calibration is overdue', 'Acme T1 was due on 8 Jan 2027.'],
])('calibration due on %s warns %p', (calibrationDueDate, title, message) => {
  expect(
    findCalibrationWarning({ make: 'Acme', model: 'T1', calibrationDueDate }),
  ).toEqual({ title, message });
});

test.each([
  null,
  { calibrationDueDate: null },
  { calibrationDueDate: '2027-02-09' },
])('the instrument %j has no calibration warning', instrument => {
  expect(findCalibrationWarning(instrument)).toBeNull();
});
