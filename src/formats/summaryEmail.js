import { formatDate, formatDateRange, formatDateTime } from '../domain/dates';
import { formatCertificateNumber } from '../domain/job/certificates';
import { JOB_STATUS_LABELS } from '../domain/job/jobSummary';
import {
  formatApplianceTitle,
  formatCount,
  formatInteger,
  joinParts,
} from '../domain/text';
import { ABSENCE_LABELS } from '../domain/visits';

// Android passes the body in an intent, whose size is limited.
const MAX_LISTED_ITEM_COUNT = 50;

const joinLines = lines => lines.filter(Boolean).join('\n');

function formatList(heading, items) {
  if (items.length === 0) {
    return null;
  }
  const omittedCount = items.length - MAX_LISTED_ITEM_COUNT;
  return joinLines([
    `${heading}:`,
    ...items.slice(0, MAX_LISTED_ITEM_COUNT).map(item => `- ${item}`),
    omittedCount > 0 && `- and ${formatInteger(omittedCount)} more`,
  ]);
}

function formatTotals(totals) {
  return formatList(
    `${formatCount(totals.applianceCount, 'appliance')} checked`,
    [
      [JOB_STATUS_LABELS.pass, totals.passedCount],
      [JOB_STATUS_LABELS.visualOnly, totals.visualOnlyCount],
      [JOB_STATUS_LABELS.repaired, totals.repairedCount],
      [JOB_STATUS_LABELS.fail, totals.failedCount],
    ].map(([label, count]) => `${label}: ${formatInteger(count)}`),
  );
}

function formatAppliance(appliance) {
  return joinParts(formatApplianceTitle(appliance), appliance.locationName);
}

function listFaults({ appliances }, status) {
  return appliances
    .filter(
      appliance =>
        appliance.status === status && appliance.failureReasons.length > 0,
    )
    .map(
      ({ latestTest, failureReasons }) =>
        `${formatAppliance(latestTest)}: ${failureReasons.join('; ')}`,
    );
}

function formatOutstandingAppliance(appliance) {
  const remark = joinParts(
    ABSENCE_LABELS[appliance.absenceReason],
    appliance.isFailed && 'Failed previously',
  );
  return [formatAppliance(appliance), remark].filter(Boolean).join(': ');
}

function formatCodeTotal({ code, description, count }) {
  return `${joinParts(code, description)}: ${formatInteger(count)}`;
}

function describeSignature({ signerName, signedAt }) {
  return `Signed by ${signerName} on ${formatDateTime(signedAt)}.`;
}

function describeAttachments(report) {
  if (!report) {
    return 'The full results are attached as a spreadsheet (CSV).';
  }
  const number = formatCertificateNumber(report);
  return `Certificate ${number} is attached, with the full results as a spreadsheet (CSV).`;
}

function formatSignOff({ engineerName, business }) {
  const sender = joinLines([
    engineerName,
    business.name,
    business.phone,
    business.email,
  ]);
  return sender && `Kind regards,\n${sender}`;
}

/** Returns the plain-text `{ subject, body }` for a job that has tests. */
export function buildSummaryEmail({ job, settings, attachedReport }) {
  const { customer, site, summary, signature } = job;
  const dates = formatDateRange(summary.testDateRange);
  const paragraphs = [
    customer.contact ? `Dear ${customer.contact},` : 'Hello,',
    `Here is the summary of portable appliance testing for ${customer.name} at ${site.name}, ${dates}.`,
    formatTotals(summary.totals),
    formatList('Failed – do not use', listFaults(summary, 'fail')),
    formatList(
      'Failed at first, then repaired and passed',
      listFaults(summary, 'repaired'),
    ),
    formatList(
      'Failed at first, then passed a visual check only',
      listFaults(summary, 'visualOnly'),
    ),
    formatList(
      'Not found or not tested',
      summary.outstandingAppliances.map(formatOutstandingAppliance),
    ),
    formatList(
      'Repairs and actions',
      summary.repairCodeTotals.map(formatCodeTotal),
    ),
    formatList(
      'Chargeable work',
      summary.chargeCodeTotals.map(formatCodeTotal),
    ),
    summary.firstDueDate &&
      `The first retest is due on ${formatDate(summary.firstDueDate)}.`,
    signature && describeSignature(signature),
    describeAttachments(attachedReport),
    formatSignOff(settings),
  ];
  return {
    subject: `PAT results: ${site.name}, ${dates}`,
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
