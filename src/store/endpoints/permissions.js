import { api, createQueryFn } from '../api';

// The argument names a service with getStatus and requestAccess.
export const { endpoints: permissionEndpoints } = api.injectEndpoints({
  endpoints: ({ query, mutation }) => ({
    getPermissionStatus: query({
      queryFn: createQueryFn(({ services }, name) =>
        services[name].getStatus(),
      ),
      providesTags: ['Permissions'],
    }),
    requestPermission: mutation({
      queryFn: createQueryFn(({ services }, name) =>
        services[name].requestAccess(),
      ),
      invalidatesTags: ['Permissions'],
    }),
  }),
});
