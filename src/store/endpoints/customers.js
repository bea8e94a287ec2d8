import { listCustomers } from '../../database/customers';
import { listLocations } from '../../database/locations';
import { countSiteContents, listSites } from '../../database/sites';
import {
  deleteCustomer,
  saveCustomer,
  setCustomerEmail,
} from '../../workflows/records/customers';
import {
  deleteLocation,
  saveLocation,
} from '../../workflows/records/locations';
import { deleteSite, saveSite } from '../../workflows/records/sites';
import { api, createQueryFn, createReadFn } from '../api';
import { clearRecentSaves } from '../recentSavesSlice';
import { updateSettings } from '../settingsSlice';
import { discardTestDraft } from '../testDraftThunks';

async function deleteSiteAndReferences(
  runtime,
  siteId,
  { dispatch, getState, settings },
) {
  await deleteSite(runtime, siteId);
  dispatch(clearRecentSaves());
  if (settings.currentSiteId === siteId) {
    dispatch(updateSettings({ currentSiteId: null }));
  }
  if (getState().testDrafts.new?.siteId === siteId) {
    dispatch(discardTestDraft('new'));
  }
}

const providesTags = ['Sites'];
const invalidatesTags = ['Sites', 'Records', 'PrintQueue'];

export const { endpoints: customerEndpoints } = api.injectEndpoints({
  endpoints: ({ query, mutation }) => ({
    listCustomers: query({
      queryFn: createReadFn(listCustomers),
      providesTags,
    }),
    listSites: query({ queryFn: createReadFn(listSites), providesTags }),
    listLocations: query({
      queryFn: createReadFn(listLocations),
      providesTags: ['Records'],
    }),
    countSiteContents: query({
      queryFn: createReadFn(countSiteContents),
      providesTags: ['Records'],
    }),
    saveCustomer: mutation({
      queryFn: createQueryFn(saveCustomer),
      invalidatesTags,
    }),
    setCustomerEmail: mutation({
      queryFn: createQueryFn(setCustomerEmail),
      invalidatesTags,
    }),
    deleteCustomer: mutation({
      queryFn: createQueryFn(deleteCustomer),
      invalidatesTags,
    }),
    saveSite: mutation({ queryFn: createQueryFn(saveSite), invalidatesTags }),
    deleteSite: mutation({
      queryFn: createQueryFn(deleteSiteAndReferences),
      invalidatesTags,
    }),
    saveLocation: mutation({
      queryFn: createQueryFn(saveLocation),
      invalidatesTags,
    }),
    deleteLocation: mutation({
      queryFn: createQueryFn(deleteLocation),
      invalidatesTags,
    }),
  }),
});
