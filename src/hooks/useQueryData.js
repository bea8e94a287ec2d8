const DATA_OPTIONS = { selectFromResult: ({ data }) => ({ data }) };

/** Limits a query's result to what QueryView shows, so that a refetch causes no render. */
export const VIEW_OPTIONS = {
  selectFromResult: ({ data, isError, error }) => ({ data, isError, error }),
};

/** Returns a query's data, and renders again only when that data changes. */
export function useQueryData(endpoint, argument) {
  return endpoint.useQuery(argument, DATA_OPTIONS).data;
}
