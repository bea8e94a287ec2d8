import { useQueryData } from './useQueryData';
import { customerEndpoints } from '../store/endpoints/customers';
import { useSetting } from './useSettings';

/** Returns the site with its `customerName`, or undefined. */
export function useSite(siteId) {
  const sites = useQueryData(customerEndpoints.listSites);
  return sites?.find(({ id }) => id === siteId);
}

export function useCurrentSite() {
  return useSite(useSetting('currentSiteId'));
}
