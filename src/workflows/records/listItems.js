import {
  deleteListItemRow,
  insertListItem,
  listItemsOfType,
  updateListItem,
} from '../../database/listItems';
import { trimToNull } from '../../domain/text';
import { assertUniqueName } from './assertUniqueName';

export function saveListItem({ database, services }, form) {
  const listItem = {
    id: form.id ?? services.generateUuid(),
    listType: form.listType,
    value: form.value.trim(),
    description: trimToNull(form.description),
  };
  return database.runTransaction(async executor => {
    const listItems = await listItemsOfType(executor, listItem.listType);
    assertUniqueName(listItems, listItem, 'value');
    if (form.id) {
      await updateListItem(executor, listItem);
    } else {
      await insertListItem(executor, {
        ...listItem,
        sort: (listItems.at(-1)?.sort ?? 0) + 1,
      });
    }
  });
}

/** Swaps an item with its neighbour: `offset` is -1 for up and 1 for down. */
export function moveListItem({ database }, { id, listType, offset }) {
  return database.runTransaction(async executor => {
    const listItems = await listItemsOfType(executor, listType);
    const index = listItems.findIndex(listItem => listItem.id === id);
    const neighbour = listItems[index + offset];
    if (neighbour) {
      await updateListItem(executor, { id, sort: neighbour.sort });
      await updateListItem(executor, {
        id: neighbour.id,
        sort: listItems[index].sort,
      });
    }
  });
}

export function deleteListItem({ database }, listItemId) {
  return database.runTransaction(executor =>
    deleteListItemRow(executor, listItemId),
  );
}
