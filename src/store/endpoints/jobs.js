import { listReports } from '../../database/reports';
import { pickLogo } from '../../workflows/pickLogo';
import { emailJobSummary } from '../../workflows/job/emailJobSummary';
import { fillMissingAttribution } from '../../workflows/job/fillMissingAttribution';
import { issueReport } from '../../workflows/job/issueReport';
import { loadJob } from '../../workflows/job/loadJob';
import { shareReport, viewReport } from '../../workflows/job/reportFiles';
import { saveSignature } from '../../workflows/job/saveSignature';
import {
  api,
  createQueryFn,
  createQueryFnWithSettings,
  createReadFn,
} from '../api';
import { updateSettings } from '../settingsSlice';

async function issueNumberedReport(runtime, options, { dispatch, settings }) {
  const report = await issueReport(runtime, { ...options, settings });
  const nextCertificateNumber = Math.max(
    settings.nextCertificateNumber,
    report.certificateNumber + 1,
  );
  dispatch(updateSettings({ nextCertificateNumber }));
  return report;
}

const tags = ['Records'];

export const { endpoints: jobEndpoints } = api.injectEndpoints({
  endpoints: ({ query, mutation }) => ({
    // Not kept, because the result also depends on the business settings.
    loadJob: query({
      queryFn: createQueryFnWithSettings(loadJob),
      providesTags: tags,
      keepUnusedDataFor: 0,
    }),
    listReports: query({
      queryFn: createReadFn(listReports),
      providesTags: tags,
    }),
    fillMissingAttribution: mutation({
      queryFn: createQueryFnWithSettings(fillMissingAttribution),
      invalidatesTags: tags,
    }),
    saveSignature: mutation({
      queryFn: createQueryFn(saveSignature),
      invalidatesTags: tags,
    }),
    issueReport: mutation({
      queryFn: createQueryFn(issueNumberedReport),
      invalidatesTags: tags,
    }),
    viewReport: mutation({ queryFn: createQueryFn(viewReport) }),
    shareReport: mutation({ queryFn: createQueryFn(shareReport) }),
    emailJobSummary: mutation({
      queryFn: createQueryFnWithSettings(emailJobSummary),
    }),
    pickLogo: mutation({ queryFn: createQueryFn(pickLogo) }),
  }),
});
