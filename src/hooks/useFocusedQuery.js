import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Like `endpoint.useQuery`, but idle while its screen is covered, so that saving
 * a test does not reload the screens beneath. It keeps its last data meanwhile.
 */
export function useFocusedQuery(endpoint, argument) {
  const query = endpoint.useQuery(argument, { skip: !useIsFocused() });
  const [lastData, setLastData] = useState(query.data);
  if (query.data !== undefined && query.data !== lastData) {
    setLastData(query.data);
  }
  return { ...query, data: query.data === undefined ? lastData : query.data };
}
