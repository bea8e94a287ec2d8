// An instant is an ISO 8601 string in UTC. A local date is 'yyyy-MM-dd' in the
// phone's time zone. Both sort chronologically as text.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export function getCurrentInstant() {
  return new Date().toISOString();
}

/** Converts an instant or a Date to a local date. */
export function toLocalDate(instant) {
  return formatISO(new Date(instant), { representation: 'date' });
}

export function getToday() {
  return toLocalDate(new Date());
}

export function addLocalDays(localDate, dayCount) {
  return toLocalDate(addDays(parseISO(localDate), dayCount));
}

export function addLocalMonths(localDate, monthCount) {
  return toLocalDate(addMonths(parseISO(localDate), monthCount));
}

export function getDayStartInstant(localDate) {
  return parseISO(localDate).toISOString();
}

/** Returns the first instant after `localDate`: an exclusive upper bound. */
export function getDayEndInstant(localDate) {
  return getDayStartInstant(addLocalDays(localDate, 1));
}

/** Moves `instant` to `localDate` at the same time of day, but not past now. */
export function moveInstantToDate(instant, localDate) {
  const date = parseISO(localDate);
  const movedTime = new Date(instant).setFullYear(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
  );
  return new Date(Math.min(movedTime, Date.now())).toISOString();
}

export function countDaysSince(instantOrDate) {
  return differenceInCalendarDays(new Date(), parseISO(instantOrDate));
}

export function formatDate(instantOrDate) {
  return format(parseISO(instantOrDate), 'd MMM yyyy');
}

export function formatMonth(instant) {
  return format(new Date(instant), 'MMM ’yy');
}

export function formatTime(instant) {
  return format(new Date(instant), 'HH:mm');
}

export function formatDateTime(instant) {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** Formats a date as "Today", "Yesterday" or "9 Jan 2027". */
export function formatRelativeDate(instantOrDate) {
  return (
    ['Today', 'Yesterday'][countDaysSince(instantOrDate)] ??
    formatDate(instantOrDate)
  );
}

export function formatDateRange({ startDate, endDate }) {
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
