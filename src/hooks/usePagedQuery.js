import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { VIEW_OPTIONS } from './useQueryData';

/**
 * Reads an endpoint from definePagedRead. Its loaded pages reload whenever the
 * screen regains focus, which keeps the scroll position and costs a save nothing.
 * `loadNextPage` is undefined after the last page.
 */
export function usePagedQuery(endpoint, filter) {
  const navigation = useNavigation();
  const query = endpoint.useInfiniteQuery(filter, VIEW_OPTIONS);
  const { refetch } = query;
  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );
  return {
    ...query,
    loadNextPage: query.data?.pages.at(-1).nextCursor
      ? query.fetchNextPage
      : undefined,
  };
}
