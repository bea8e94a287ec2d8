import { useQueryData } from './useQueryData';
import { listEndpoints } from '../store/endpoints/lists';

const NO_ITEMS = [];

export function useListItems(listType) {
  return useQueryData(listEndpoints.listItems, listType) ?? NO_ITEMS;
}

/** Returns a function that formats a repair or charge code with its description. */
export function useCodeFormatter(listType) {
  const listItems = useListItems(listType);
  return function formatCode(code) {
    const description = listItems.find(
      ({ value }) => value === code,
    )?.description;
    return description ? `${code} – ${description}` : code;
  };
}
