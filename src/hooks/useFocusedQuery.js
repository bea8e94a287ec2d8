import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { VIEW_OPTIONS } from './useQueryData';

/**
 * Like `endpoint.useQuery`, but idle while its screen is covered, so that saving
 * a test does not reload the screens beneath. It keeps its last data meanwhile.
 */
export function useFocusedQuery(endpoint, argument) {
  const query = endpoint.useQuery(argument, {
    ...VIEW_OPTIONS,
    skip: !useIsFocused(),
  });
  const lastData = useRef();
  if (query.data !== undefined) {
    lastData.current = query.data;
  }
  return { ...query, data: lastData.current };
}
