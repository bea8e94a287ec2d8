import { isTestSigned } from '../../database/signatures';
import { findTestRecord } from '../../database/testRecords';
import {
  countOutcomes,
  countTests,
  searchTests,
} from '../../database/testSearch';
import { loadApplianceWithHistory } from '../../workflows/records/appliances';
import { deleteTestRecord } from '../../workflows/testing/deleteTestRecord';
import { api, createQueryFn, createReadFn, definePagedRead } from '../api';
import { removeRecentSave } from '../recentSavesSlice';

async function loadReview(runtime, testId) {
  const testRecord = await findTestRecord(runtime.database, testId);
  return (
    testRecord && {
      testRecord,
      isSigned: await isTestSigned(runtime.database, testId),
      ...(await loadApplianceWithHistory(runtime, testRecord.applianceUuid)),
    }
  );
}

export const { endpoints: resultEndpoints } = api.injectEndpoints({
  endpoints: ({ query, infiniteQuery, mutation }) => ({
    searchTests: infiniteQuery(definePagedRead(searchTests)),
    countTests: query({
      queryFn: createReadFn(countTests),
      providesTags: ['Records'],
    }),
    countOutcomes: query({
      queryFn: createReadFn(countOutcomes),
      providesTags: ['Records'],
    }),
    loadReview: query({
      queryFn: createQueryFn(loadReview),
      providesTags: ['Records'],
    }),
    deleteTest: mutation({
      queryFn: createQueryFn(async (runtime, testId, { dispatch }) => {
        await deleteTestRecord(runtime, { testId });
        dispatch(removeRecentSave(testId));
      }),
      invalidatesTags: ['Records', 'PrintQueue'],
    }),
  }),
});
