import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { COLORS } from '../../src/theme/tokens';
import { issueReport } from '../../src/workflows/job/issueReport';
import { describeFaultSweep } from './support/describeFaultSweep';
import { signJob } from './support/userActions';

function selectJob({ site }) {
  return {
    siteId: site.id,
    dateRange: { startDate: '2026-03-01', endDate: '2026-03-31' },
  };
}

describeFaultSweep('signing a job', {
  prepareInput: selectJob,
  runWorkflow: signJob,
});

describeFaultSweep('issuing a report', {
  prepareInput: selectJob,
  runWorkflow: (runtime, job) =>
    issueReport(runtime, {
      ...job,
      settings: DEFAULT_SETTINGS,
      colors: COLORS.light,
    }),
});
