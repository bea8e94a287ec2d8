import Fuse from 'fuse.js/basic';
import { useMemo } from 'react';

/** Searches a short list by `keys`, tolerating typing errors. */
export function useFuzzySearch(items, keys, searchText) {
  const pattern = searchText.trim();
  return useMemo(() => {
    if (pattern === '') {
      return items;
    }
    const fuse = new Fuse(items, {
      keys,
      threshold: 0.3,
      ignoreLocation: true,
    });
    return fuse.search(pattern).map(({ item }) => item);
  }, [items, keys, pattern]);
}
