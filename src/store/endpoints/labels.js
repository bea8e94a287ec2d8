import { listPrintJobs } from '../../database/printJobs';
import {
  loadLabelPayload,
  printApplianceLabel,
  printSampleLabel,
  processPrintQueue,
  removePrintJobs,
} from '../../workflows/labels/labels';
import { shareLabelImage } from '../../workflows/shareLabelImage';
import {
  api,
  createQueryFn,
  createQueryFnWithSettings,
  createReadFn,
} from '../api';
import { markSavesPrinted } from '../recentSavesSlice';

/** Prints the queue, after adding the label of `applianceUuid` if one is given. */
async function printLabels(runtime, applianceUuid, { dispatch, settings }) {
  const result = applianceUuid
    ? await printApplianceLabel(runtime, { applianceUuid, settings })
    : await processPrintQueue(runtime, { settings });
  dispatch(markSavesPrinted(result.printedTestIds));
  return result;
}

export const { endpoints: labelEndpoints } = api.injectEndpoints({
  endpoints: ({ query, mutation }) => ({
    // The argument holds the settings, so that a change to them reloads the label.
    loadLabelPayload: query({
      queryFn: createQueryFn(loadLabelPayload),
      providesTags: ['Records'],
    }),
    listPrintJobs: query({
      queryFn: createReadFn(listPrintJobs),
      providesTags: ['PrintQueue'],
    }),
    printLabels: mutation({
      queryFn: createQueryFn(printLabels),
      invalidatesTags: ['PrintQueue'],
    }),
    printSampleLabel: mutation({
      queryFn: createQueryFnWithSettings(printSampleLabel),
    }),
    removePrintJobs: mutation({
      queryFn: createQueryFn(removePrintJobs),
      invalidatesTags: ['PrintQueue'],
    }),
    shareLabelImage: mutation({ queryFn: createQueryFn(shareLabelImage) }),
  }),
});
