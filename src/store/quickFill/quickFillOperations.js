import {
  createQuickFillItem,
  findQuickFillItem,
  listQuickFillItems,
} from '~/services/quickFill';
import {createId} from '~/utils/ids';

const updateItem = (transaction, item, fields) =>
  transaction.save('quickFillItem', {
    ...(transaction.getRecord('quickFillItem', item.id) ?? item),
    ...fields,
  });

export const storeNewItem = (transaction, {list, text}) =>
  transaction.save(
    'quickFillItem',
    createQuickFillItem({id: createId(), list, text}),
  );

export const storeItemText = (transaction, {item, text}) =>
  updateItem(transaction, item, {text});

export const archiveItem = (transaction, item) =>
  updateItem(transaction, item, {archivedAt: new Date().toISOString()});

/** Counts a use of the item of `list` that reads as `text`. Returns that item's text, or `text` if there is none. */
export const countItemUse = async (transaction, list, text) => {
  const item = findQuickFillItem(
    listQuickFillItems(transaction.listRecords('quickFillItem'), list),
    text,
  );
  if (!item) {
    return text;
  }
  await transaction.save(
    'quickFillItem',
    {...item, useCount: item.useCount + 1},
    {isAutomatic: true},
  );
  return item.text;
};
