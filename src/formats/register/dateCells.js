// Date parts are `{ year, month, day, time }`. `time` is null or
// `{ hours, minutes, seconds, offsetMinutes }`, with a null offset if local.
import { isExists } from 'date-fns/isExists';

const MIN_YEAR = 1970;
const MILLISECONDS_PER_MINUTE = 60000;
const SECONDS_PER_DAY = 86400;
const UNIX_EPOCH_SERIAL = 25569;
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const TIME_PATTERN =
  /^(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s?(?:([ap])m)?\s?(.*)$/i;
const OFFSET_PATTERN = /^(?:z|utc|gmt)?(?:([+-])(0\d|1[0-4]):?([0-5]\d)?)?$/i;
const TIME_SEPARATOR_PATTERN = /(?:t|,?\s{1,3})(?=\d{1,2}:\d\d)/i;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2}|[a-z]{3,9})[-/.](\d{1,2})$/i;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const NUMERIC_PATTERN = /^(\d{1,2})[-/. ](\d{1,2})[-/. ](\d{4}|\d\d)$/;
const DAY_MONTH_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?[-/.\s]*([a-z]{3,9})[-/.,\s]*(\d{4}|\d\d)$/i;
const MONTH_DAY_PATTERN =
  /^([a-z]{3,9})[-/.\s]+(\d{1,2})(?:st|nd|rd|th)?[-/.,\s]+(\d{4}|\d\d)$/i;
// What a spreadsheet writes for a date whose cell has lost its format.
const SERIAL_PATTERN = /^[345]\d{4}(\.\d+)?$/;

const padNumber = value => String(value).padStart(2, '0');

/** Parses "UTC+01:00", "-0500" or "Z" to minutes; null if invalid. */
export function parseUtcOffset(text) {
  const match = text && OFFSET_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function parseTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, hourText, minutes, seconds = 0, meridiem, offsetText] = match;
  const offsetMinutes = parseUtcOffset(offsetText);
  const hours = Number(hourText);
  if (hours > (meridiem ? 12 : 23) || (offsetText && offsetMinutes === null)) {
    return null;
  }
  return {
    hours: meridiem ? (hours % 12) + (/p/i.test(meridiem) ? 12 : 0) : hours,
    minutes: Number(minutes),
    seconds: Number(seconds),
    offsetMinutes,
  };
}

function splitDateAndTime(text) {
  const separator = TIME_SEPARATOR_PATTERN.exec(text);
  return separator
    ? {
        dateText: text.slice(0, separator.index),
        timeText: text.slice(separator.index + separator[0].length),
      }
    : { dateText: text, timeText: null };
}

function buildDay(yearText, monthText, dayText) {
  let year = Number(yearText);
  if (yearText.length === 2) {
    year += 1900 + year >= MIN_YEAR ? 1900 : 2000;
  }
  const month =
    Number(monthText) ||
    MONTH_NAMES.findIndex(name => name.startsWith(monthText.toLowerCase())) + 1;
  const day = Number(dayText);
  return year >= MIN_YEAR && isExists(year, month - 1, day)
    ? { year, month, day, time: null }
    : null;
}

function parseDay(text, isMonthFirst) {
  let match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (match) {
    return buildDay(match[1], match[2], match[3]);
  }
  match =
    (isMonthFirst && NUMERIC_PATTERN.exec(text)) ||
    MONTH_DAY_PATTERN.exec(text);
  if (match) {
    return buildDay(match[3], match[1], match[2]);
  }
  match = NUMERIC_PATTERN.exec(text) ?? DAY_MONTH_PATTERN.exec(text);
  return match && buildDay(match[3], match[2], match[1]);
}

/** Formats a spreadsheet's day count as wall-clock text, in no time zone. */
export function formatSerialDate(serial) {
  const seconds = Math.round((serial - UNIX_EPOCH_SERIAL) * SECONDS_PER_DAY);
  const text = new Date(seconds * 1000).toJSON();
  if (text === null) {
    return String(serial);
  }
  const date = text.slice(0, 10);
  const time = text.slice(11, 19);
  if (serial < 1) {
    return time;
  }
  return Number.isInteger(serial) ? date : `${date} ${time}`;
}

/** Returns the date parts of a cell; null if it is not a real date. */
export function parseDateParts(text, { isMonthFirst }) {
  const { dateText, timeText } = splitDateAndTime(
    SERIAL_PATTERN.test(text)
      ? formatSerialDate(Number(text))
      : text.replace(WEEKDAY_PATTERN, ''),
  );
  const parts = parseDay(dateText, isMonthFirst);
  if (parts === null || timeText === null) {
    return parts;
  }
  parts.time = parseTime(timeText);
  return parts.time && parts;
}

/**
 * Returns the order that a date such as 31/12/2023 proves; null for text whose
 * order is not in question.
 * @returns {'dayFirst' | 'monthFirst' | 'ambiguous' | null}
 */
export function classifyDateOrder(text) {
  const match = NUMERIC_PATTERN.exec(splitDateAndTime(text).dateText);
  const first = Number(match?.[1]);
  const second = Number(match?.[2]);
  if (!match || first === second || Math.min(first, second) > 12) {
    return null;
  }
  if (first > 12) {
    return 'dayFirst';
  }
  return second > 12 ? 'monthFirst' : 'ambiguous';
}

export function formatLocalDate({ year, month, day }) {
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

/** Returns epoch milliseconds. A date without a time starts its local day. */
export function convertToTimestamp({ year, month, day, time }, zoneMinutes) {
  if (time === null) {
    return new Date(year, month - 1, day).getTime();
  }
  const { hours, minutes, seconds } = time;
  const offsetMinutes = time.offsetMinutes ?? zoneMinutes;
  return offsetMinutes === null
    ? new Date(year, month - 1, day, hours, minutes, seconds).getTime()
    : Date.UTC(year, month - 1, day, hours, minutes, seconds) -
        offsetMinutes * MILLISECONDS_PER_MINUTE;
}
