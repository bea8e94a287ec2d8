import { listItemsOfType } from '../../database/listItems';
import {
  listCommonDescriptions,
  listRecentCables,
  listRecentResults,
} from '../../database/recentUsage';
import {
  deleteListItem,
  moveListItem,
  saveListItem,
} from '../../workflows/records/listItems';
import { api, createQueryFn, createReadFn } from '../api';

const invalidatesTags = ['Lists'];

export const { endpoints: listEndpoints } = api.injectEndpoints({
  endpoints: ({ query, mutation }) => ({
    listItems: query({
      queryFn: createReadFn(listItemsOfType),
      providesTags: ['Lists'],
    }),
    // Untagged, so that the tiles keep their positions while a screen is open.
    listCommonDescriptions: query({
      queryFn: createReadFn(listCommonDescriptions),
      keepUnusedDataFor: 0,
    }),
    listRecentResults: query({
      queryFn: createReadFn(listRecentResults),
      providesTags: ['Records'],
    }),
    listRecentCables: query({
      queryFn: createReadFn(listRecentCables),
      providesTags: ['Records'],
    }),
    saveListItem: mutation({
      queryFn: createQueryFn(saveListItem),
      invalidatesTags,
    }),
    moveListItem: mutation({
      queryFn: createQueryFn(moveListItem),
      invalidatesTags,
    }),
    deleteListItem: mutation({
      queryFn: createQueryFn(deleteListItem),
      invalidatesTags,
    }),
  }),
});
