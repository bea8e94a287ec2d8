import { IconButton, ListCard, ListRow, Section } from '..';
import { formatDate, formatDateRange } from '../../domain/dates';
import { formatCertificateNumber } from '../../domain/job/certificates';
import { formatCount, joinParts } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { jobEndpoints } from '../../store/endpoints/jobs';

export function ReportList({ title = 'Certificates', reports }) {
  const viewReport = useCommand(
    jobEndpoints.viewReport,
    'Certificate not opened',
  );
  const shareReport = useCommand(
    jobEndpoints.shareReport,
    'Certificate not shared',
  );

  return (
    reports.length > 0 && (
      <Section title={title}>
        <ListCard>
          {reports.map(report => (
            <ListRow
              key={report.id}
              icon="certificate"
              tone="pass"
              title={formatCertificateNumber(report)}
              subtitle={`${joinParts(
                formatDateRange(report),
                formatCount(report.applianceCount, 'appliance'),
              )}\nIssued ${formatDate(report.issuedAt)}`}
              onPress={() => viewReport(report)}
              actions={
                <IconButton
                  icon="share"
                  iconSize={20}
                  color="accent"
                  label={`Share ${formatCertificateNumber(report)}`}
                  onPress={() => shareReport(report)}
                />
              }
            />
          ))}
        </ListCard>
      </Section>
    )
  );
}
