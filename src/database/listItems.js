import { deleteRow, insertRows, updateRow } from './statements';

export function listItemsOfType(executor, listType) {
  return executor.execute(
    'SELECT * FROM listItem WHERE listType = ? ORDER BY sort',
    [listType],
  );
}

export function insertListItem(executor, listItem) {
  return insertRows(executor, 'listItem', [listItem]);
}

export function updateListItem(executor, listItem) {
  return updateRow(executor, 'listItem', listItem);
}

export function deleteListItemRow(executor, listItemId) {
  return deleteRow(executor, 'listItem', listItemId);
}
