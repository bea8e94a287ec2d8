import { addLocalDays } from './dates';

/** A visit ends by itself after this many days without a test or a mark. */
export const VISIT_TIMEOUT_DAYS = 14;

export const VISIT_SCOPE_LABELS = { due: 'What is due', all: 'Everything' };

export const ABSENCE_LABELS = {
  notFound: 'Not found',
  inUse: 'In use',
  disposed: 'Disposed of',
};

/**
 * Returns `{ startDate, scope }` of the stored visit if it is still open, and
 * otherwise of one that starts `today`. `scope` is 'due' or 'all'.
 */
export function resolveVisit(storedVisit, today) {
  const isOpen =
    storedVisit &&
    storedVisit.activityDate >= addLocalDays(today, -VISIT_TIMEOUT_DAYS);
  return isOpen
    ? { startDate: storedVisit.startDate, scope: storedVisit.scope }
    : { startDate: today, scope: 'due' };
}
