const NUMBER_DIGIT_COUNT = 4;

/** Formats a report's number as "PAT-0042" or "PAT-0042 rev 2". */
export function formatCertificateNumber({ certificateNumber, revision }) {
  const digits = String(certificateNumber).padStart(NUMBER_DIGIT_COUNT, '0');
  return revision > 1 ? `PAT-${digits} rev ${revision}` : `PAT-${digits}`;
}

/** Returns the last revision for `dateRange` in one site's `reports`, or null. */
export function findLatestRevision(reports, { startDate, endDate }) {
  const [latestRevision = null] = reports
    .filter(
      report => report.startDate === startDate && report.endDate === endDate,
    )
    .sort((left, right) => right.revision - left.revision);
  return latestRevision;
}
