import { formatDate } from '../domain/dates';
import { DUE_WINDOW_DAYS, PLANNING_WINDOW_DAYS } from '../domain/dueDates';
import { formatCount } from '../domain/text';

/** `dueSite` is a row of listDueSites. */
export function formatReminderEmail(dueSite, { business, engineerName }) {
  const countLines = [
    ['Overdue', dueSite.overdueCount],
    [`Due within ${DUE_WINDOW_DAYS} days`, dueSite.soonCount],
    [
      `Due in ${DUE_WINDOW_DAYS + 1} to ${PLANNING_WINDOW_DAYS} days`,
      dueSite.laterCount,
    ],
    ['Failed or without a retest date', dueSite.undatedCount],
  ]
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${label}: ${formatCount(count, 'appliance')}`);
  const paragraphs = [
    'Hello,',
    `Portable appliance testing is due at ${dueSite.name}.`,
    countLines.join('\n'),
    dueSite.firstDueDate &&
      `The earliest due date is ${formatDate(dueSite.firstDueDate)}.`,
    'Please reply with a day that suits you for the visit.',
    [engineerName, business.name, business.phone].filter(Boolean).join('\n'),
  ];
  return {
    subject: `PAT retest due at ${dueSite.name}`,
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
