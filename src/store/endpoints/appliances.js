import { searchAppliances } from '../../database/applianceSearch';
import {
  deleteAppliance,
  loadApplianceWithHistory,
  moveAppliance,
  relabelAppliance,
  saveApplianceDetails,
} from '../../workflows/records/appliances';
import { api, createQueryFn, definePagedRead } from '../api';
import { clearRecentSaves } from '../recentSavesSlice';

const invalidatesTags = ['Records', 'PrintQueue'];

export const { endpoints: applianceEndpoints } = api.injectEndpoints({
  endpoints: ({ query, infiniteQuery, mutation }) => ({
    loadAppliance: query({
      queryFn: createQueryFn(loadApplianceWithHistory),
      providesTags: ['Records'],
    }),
    searchAppliances: infiniteQuery(definePagedRead(searchAppliances)),
    saveApplianceDetails: mutation({
      queryFn: createQueryFn(saveApplianceDetails),
      invalidatesTags,
    }),
    relabelAppliance: mutation({
      queryFn: createQueryFn(relabelAppliance),
      invalidatesTags,
    }),
    moveAppliance: mutation({
      queryFn: createQueryFn(moveAppliance),
      invalidatesTags,
    }),
    deleteAppliance: mutation({
      queryFn: createQueryFn(async (runtime, applianceUuid, { dispatch }) => {
        await deleteAppliance(runtime, applianceUuid);
        dispatch(clearRecentSaves());
      }),
      invalidatesTags,
    }),
  }),
});
