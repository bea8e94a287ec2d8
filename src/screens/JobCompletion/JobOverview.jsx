import { Banner, DetailCard, Section, StatTiles } from '../../components';
import { ReportList } from '../../components/records/ReportList';
import {
  findLatestRevision,
  formatCertificateNumber,
} from '../../domain/job/certificates';
import { STATUS_LABELS } from '../../domain/outcome';
import { MissingEngineerBanner } from './MissingEngineerBanner';
import { OutstandingList } from './OutstandingList';
import { SignatureList } from './SignatureList';

function describeCodeTotals(codeType, codeTotals) {
  return Object.fromEntries(
    codeTotals.map(({ code, description, count }) => [
      `${description ?? codeType} (${code})`,
      `× ${count}`,
    ]),
  );
}

export function JobOverview({ job }) {
  const { totals, outstandingAppliances, repairCodeTotals, chargeCodeTotals } =
    job.summary;
  const outdatedReport =
    !job.currentReport && findLatestRevision(job.reports, job.dateRange);
  const codeDetails = {
    ...describeCodeTotals('Charge', chargeCodeTotals),
    ...describeCodeTotals('Repair', repairCodeTotals),
  };

  return (
    <>
      <StatTiles
        stats={[
          {
            label: 'Passed',
            count: totals.passedCount,
            icon: 'checkCircle',
            tone: 'pass',
          },
          {
            label: 'Failed',
            count: totals.failedCount,
            icon: 'closeCircle',
            tone: 'fail',
          },
          {
            label: STATUS_LABELS.visualOnly,
            count: totals.visualOnlyCount,
            icon: 'eye',
            tone: 'accent',
          },
          {
            label: STATUS_LABELS.repaired,
            count: totals.repairedCount,
            icon: 'wrench',
            tone: 'purple',
          },
        ]}
      />
      <MissingEngineerBanner job={job} />
      {outstandingAppliances.length > 0 && (
        <OutstandingList appliances={outstandingAppliances} />
      )}
      {job.signature && (
        <SignatureList title="Signature" signatures={[job.signature]} />
      )}
      {job.currentReport && (
        <ReportList title="Certificate" reports={[job.currentReport]} />
      )}
      {outdatedReport && (
        <Banner
          tone="warning"
          message={`The job has changed since ${formatCertificateNumber(
            outdatedReport,
          )} was issued. Issuing again makes a new revision.`}
        />
      )}
      {Object.keys(codeDetails).length > 0 && (
        <Section title="For invoicing">
          <DetailCard details={codeDetails} />
        </Section>
      )}
    </>
  );
}
