import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

export const ALL_TAGS = [
  'Sites',
  'Records',
  'Lists',
  'Setups',
  'PrintQueue',
  'Snapshots',
  'Permissions',
];

/** Each module in endpoints/ injects its queries and mutations here. */
export const api = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: ALL_TAGS,
  // The default waits for every pending mutation, such as a Bluetooth connection.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export function serializeError({ message, userMessage = null, code = null }) {
  return { message, userMessage, code };
}

/**
 * Adapts `operation(runtime, argument, context)` to a queryFn. `context` is RTK
 * Query's own, with the current `settings` added.
 */
export function createQueryFn(operation) {
  return async (argument, context) => {
    try {
      const { settings } = context.getState();
      const data = await operation(context.extra, argument, {
        ...context,
        settings,
      });
      return { data: data ?? null };
    } catch (error) {
      return { error: serializeError(error) };
    }
  };
}

/** Adapts a repository function, `readRows(executor, argument)`, to a queryFn. */
export function createReadFn(readRows) {
  return createQueryFn(({ database }, argument) =>
    readRows(database, argument),
  );
}

/**
 * Defines an infinite query on `readPage(executor, filter, cursor)`. Each page
 * has a `filterKey` that identifies the filter it answers.
 */
export function definePagedRead(readPage) {
  return {
    queryFn: createReadFn(async (executor, { queryArg, pageParam }) => ({
      ...(await readPage(executor, queryArg, pageParam.cursor)),
      filterKey: JSON.stringify(queryArg),
    })),
    infiniteQueryOptions: {
      initialPageParam: { cursor: null },
      getNextPageParam: ({ nextCursor }) =>
        nextCursor && { cursor: nextCursor },
    },
    // usePagedQuery reloads on focus, so there are no tags and no stale entries.
    keepUnusedDataFor: 0,
  };
}

/** Adapts a workflow whose options include `settings` to a queryFn. */
export function createQueryFnWithSettings(workflow) {
  return createQueryFn((runtime, options, { settings }) =>
    workflow(runtime, { ...options, settings }),
  );
}
