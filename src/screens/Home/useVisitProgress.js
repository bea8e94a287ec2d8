import { skipToken } from '@reduxjs/toolkit/query';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { retestEndpoints } from '../../store/endpoints/retests';

/** Returns the visit's counts, or undefined without a site or while they load. */
export function useVisitProgress(site) {
  const { data } = useFocusedQuery(
    retestEndpoints.loadVisitProgress,
    site?.id ?? skipToken,
  );
  return site && data;
}
