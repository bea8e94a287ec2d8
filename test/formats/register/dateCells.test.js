import { addLocalDays, getToday } from '../../../src/domain/dates';
import { parseCells } from './support/parseCells';

const parseInstant = cells =>
  new Date(parseCells(cells).timestamp).toISOString();

test.each([
  ['31/12/2023', '2023-12-31T00:00'],
  ['01/02/2023', '2023-02-01T00:00'],
  ['1.2.23', '2023-02-01T00:00'],
  ['01-02-99', '1999-02-01T00:00'],
  ['03-MAR-24', '2024-03-03T00:00'],
  ['3rd March 2024', '2024-03-03T00:00'],
  ['Sunday, March 3, 2024', '2024-03-03T00:00'],
  ['9 Sept 2023 14:05', '2023-09-09T13:05'],
  ['2024/3/3', '2024-03-03T00:00'],
  ['20240303', '2024-03-03T00:00'],
  ['45354', '2024-03-03T00:00'],
  ['2022-07-01', '2022-06-30T23:00'],
  ['2022-07-01T09:30:00', '2022-07-01T08:30'],
  ['2022-07-01T09:30:00.250Z', '2022-07-01T09:30'],
  ['2022-07-01 09:30-05:00', '2022-07-01T14:30'],
  ['01/02/2023 12:05 AM', '2023-02-01T00:05'],
  ['01/02/2023, 1:05 pm', '2023-02-01T13:05'],
])('reads %s in London as %s UTC', (text, expectedMinute) => {
  expect(parseInstant({ 'Test Date': text })).toBe(`${expectedMinute}:00.000Z`);
});

test.each([
  '29/02/2023',
  '31/04/2023',
  '13/13/2023',
  '00/01/1900',
  '30/12/1899',
  'March 2024',
  '3 Marz 2024',
  '2023',
  '01/02/2023 24:30',
  '01/02/2023 10:00 soon',
])('refuses %s', text => {
  expect(() => parseCells({ 'Test Date': text })).toThrow(
    `Test Date: “${text}” is not a date`,
  );
});

test('takes the time from a column of its own', () => {
  expect(parseInstant({ 'Test Date': '01/02/2023', Time: '14:30' })).toBe(
    '2023-02-01T14:30:00.000Z',
  );
});

test('accepts the end of today', () => {
  expect(
    parseCells({ 'Test Date': `${getToday()} 23:59` }).test,
  ).not.toBeNull();
});

test('refuses tomorrow', () => {
  expect(() =>
    parseCells({ 'Test Date': addLocalDays(getToday(), 1) }),
  ).toThrow('The test date is after today');
});
