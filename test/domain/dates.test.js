import { execFileSync } from 'node:child_process';
import {
  addLocalMonths,
  formatDate,
  formatDateRange,
  formatRelativeDate,
  moveInstantToDate,
} from '../../src/domain/dates';

describe('in a given time zone', () => {
  const LONDON = 'Europe/London';
  const AUCKLAND = 'Pacific/Auckland';
  const HONOLULU = 'Pacific/Honolulu';
  // Its spring change skips midnight.
  const SANTIAGO = 'America/Santiago';
  const CALLS = [
    [LONDON, 'toLocalDate', ['2025-01-09T23:59:59.999Z'], '2025-01-09'],
    [LONDON, 'toLocalDate', ['2025-06-30T22:59:59.999Z'], '2025-06-30'],
    [LONDON, 'toLocalDate', ['2025-06-30T23:00Z'], '2025-07-01'],
    [LONDON, 'getDayStartInstant', ['2025-03-30'], '2025-03-30T00:00:00.000Z'],
    [LONDON, 'getDayEndInstant', ['2025-03-30'], '2025-03-30T23:00:00.000Z'],
    [LONDON, 'getDayStartInstant', ['2025-10-26'], '2025-10-25T23:00:00.000Z'],
    [LONDON, 'getDayEndInstant', ['2025-10-26'], '2025-10-27T00:00:00.000Z'],
    [LONDON, 'getDueCutoffDate', ['2025-03-15'], '2025-04-14'],
    [LONDON, 'getDueCutoffDate', ['2025-10-15'], '2025-11-14'],
    [LONDON, 'calculateDueDate', ['2025-06-30T23:30Z', 6], '2026-01-01'],
    [LONDON, 'calculateDueDate', ['2025-01-15T23:30Z', 6], '2025-07-15'],
    [LONDON, 'formatDateTime', ['2025-06-30T23:30Z'], '1 Jul 2025, 00:30'],
    [
      LONDON,
      'moveInstantToDate',
      ['2025-06-30T23:30Z', '2025-02-28'],
      '2025-02-28T00:30:00.000Z',
    ],
    [
      LONDON,
      'moveInstantToDate',
      ['2025-04-02T00:30Z', '2025-03-30'],
      '2025-03-30T01:30:00.000Z',
    ],
    [AUCKLAND, 'calculateDueDate', ['2025-01-31T11:00Z', 1], '2025-03-01'],
    [AUCKLAND, 'getDayEndInstant', ['2025-01-09'], '2025-01-09T11:00:00.000Z'],
    [HONOLULU, 'calculateDueDate', ['2025-02-01T09:00Z', 1], '2025-02-28'],
    [HONOLULU, 'formatDate', ['2025-01-09'], '9 Jan 2025'],
    ['Asia/Kolkata', 'toLocalDate', ['2025-01-09T18:30Z'], '2025-01-10'],
    [SANTIAGO, 'addLocalDays', ['2023-09-02', 1], '2023-09-03'],
    [SANTIAGO, 'getDayEndInstant', ['2023-09-02'], '2023-09-03T04:00:00.000Z'],
    [SANTIAGO, 'getDayEndInstant', ['2023-09-03'], '2023-09-04T03:00:00.000Z'],
  ];
  let results;

  beforeAll(() => {
    results = JSON.parse(
      execFileSync(process.execPath, [
        require.resolve('../../dev/scripts/runWithBabel'),
        require.resolve('../support/evaluateDateCalls'),
        JSON.stringify(CALLS),
      ]),
    );
  });

  test.each(CALLS.map((call, index) => [...call, index]))(
    '%s: %s of %j is %s',
    (timeZone, functionName, parameters, expected, index) => {
      expect(results[index]).toBe(expected);
    },
  );
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2026-12-31', 60, '2031-12-31'],
])('%s plus %d months is %s', (localDate, monthCount, expected) => {
  expect(addLocalMonths(localDate, monthCount)).toBe(expected);
});

test('a date displays as day, short month and year', () => {
  expect(formatDate('2027-01-09')).toBe('9 Jan 2027');
});

test.each([
  ['2027-01-09', '9 Jan 2027'],
  ['2027-01-08', '8 Jan 2027 – 9 Jan 2027'],
])('a range from %s to 2027-01-09 displays as %s', (startDate, expected) => {
  expect(formatDateRange({ startDate, endDate: '2027-01-09' })).toBe(expected);
});

describe('a minute after local midnight', () => {
  const now = new Date(2027, 0, 9, 0, 1);
  const previousEvening = new Date(2027, 0, 8, 23, 59).toISOString();

  beforeEach(() => jest.useFakeTimers({ now }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['2027-01-09', 'Today'],
    [previousEvening, 'Yesterday'],
    ['2027-01-07', '7 Jan 2027'],
    ['2027-01-10', '10 Jan 2027'],
  ])('formatRelativeDate of %s is %s', (date, expected) => {
    expect(formatRelativeDate(date)).toBe(expected);
  });

  test('moveInstantToDate never gives a future time', () => {
    expect(moveInstantToDate(previousEvening, '2027-01-09')).toBe(
      now.toISOString(),
    );
  });
});
