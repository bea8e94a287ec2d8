import { createMatchKey } from '../text';

const PADDED_DIGIT_COUNT = 20;

function createSortKey(text) {
  return createMatchKey(text).replace(/\d+/g, digits =>
    digits.padStart(PADDED_DIGIT_COUNT, '0'),
  );
}

/**
 * Returns a copy of `items` ordered by text, with "Room 2" before "Room 10".
 * Unlike Intl.Collator, it gives the same order on every platform.
 */
export function sortNaturally(items, getText) {
  return items
    .map(item => ({ item, key: createSortKey(getText(item)) }))
    .sort((left, right) => {
      if (left.key === right.key) {
        return 0;
      }
      return left.key < right.key ? -1 : 1;
    })
    .map(({ item }) => item);
}
