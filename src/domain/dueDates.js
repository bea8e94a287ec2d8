import { addLocalDays, addLocalMonths, toLocalDate } from './dates';
import { findUnresolvedFailure } from './failureHistory';

export const DUE_WINDOW_DAYS = 30;
export const PLANNING_WINDOW_DAYS = 90;

export function calculateDueDate(testedAt, retestMonths) {
  return retestMonths
    ? addLocalMonths(toLocalDate(testedAt), retestMonths)
    : null;
}

/**
 * Derives an appliance's state from its non-empty `history`, oldest first.
 * `dueDate` is the earlier due date. A failed appliance has no due dates.
 */
export function computeApplianceStatus(history) {
  const latestTest = history.at(-1);
  if (latestTest.overallStatus === 'fail' || findUnresolvedFailure(history)) {
    return {
      isFailed: true,
      visualDueDate: null,
      electricalDueDate: null,
      dueDate: null,
    };
  }
  const electricalPass = history.findLast(
    test => test.overallStatus === 'pass' && test.electricalStatus === 'pass',
  );
  const visualDueDate = calculateDueDate(
    latestTest.testedAt,
    latestTest.visualRetestMonths,
  );
  const electricalDueDate = calculateDueDate(
    electricalPass?.testedAt,
    electricalPass?.electricalRetestMonths,
  );
  const [dueDate = null] = [visualDueDate, electricalDueDate]
    .filter(Boolean)
    .sort();
  return { isFailed: false, visualDueDate, electricalDueDate, dueDate };
}

/** Returns the last due date that counts as due on `localDate`. */
export function getDueCutoffDate(localDate) {
  return addLocalDays(localDate, DUE_WINDOW_DAYS);
}

/** @returns {'disposed' | 'fail' | 'overdue' | 'due' | 'inDate'} */
export function getDueStatus({ absenceReason, isFailed, dueDate }, today) {
  if (absenceReason === 'disposed') {
    return 'disposed';
  }
  if (isFailed) {
    return 'fail';
  }
  if (dueDate === null) {
    return 'due';
  }
  if (dueDate < today) {
    return 'overdue';
  }
  return dueDate <= getDueCutoffDate(today) ? 'due' : 'inDate';
}
