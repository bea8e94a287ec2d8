import { countDaysSince, formatDate, formatRelativeDate } from './dates';
import { formatInstrumentName } from './settings';

const BACKUP_REMINDER_DAYS = 7;
const CALIBRATION_WARNING_DAYS = 30;

export function formatLastBackup(lastBackupAt) {
  if (!lastBackupAt) {
    return 'No backup yet';
  }
  const date = formatRelativeDate(lastBackupAt);
  return `Last backup ${date[0].toLowerCase()}${date.slice(1)}`;
}

/** `oldestUnbackedSaveTime` is null when every test is in a backup. */
export function isBackupOverdue(oldestUnbackedSaveTime) {
  return (
    Boolean(oldestUnbackedSaveTime) &&
    countDaysSince(oldestUnbackedSaveTime) >= BACKUP_REMINDER_DAYS
  );
}

/** Returns `{ title, message }` from 30 days before calibration is due, else null. */
export function findCalibrationWarning(instrument) {
  const dueDate = instrument?.calibrationDueDate;
  if (!dueDate || countDaysSince(dueDate) < -CALIBRATION_WARNING_DAYS) {
    return null;
  }
  const isOverdue = countDaysSince(dueDate) > 0;
  return {
    title: isOverdue ? 'Calibration is overdue' : 'Calibration is due soon',
    message: `${formatInstrumentName(instrument)} ${
      isOverdue ? 'was' : 'is'
    } due on ${formatDate(dueDate)}.`,
  };
}
