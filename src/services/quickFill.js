import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import {t} from '~/localization';
import {deriveId} from '~/utils/ids';
import {isSameText} from '~/utils/text';

export const ABC_LISTS = ['antecedent', 'behavior', 'consequence'];
export const QUICK_FILL_LISTS = [...ABC_LISTS, 'reinforcer'];
export const MAX_QUICK_FILL_LENGTH = 200;

export const createQuickFillItem = ({id, list, text}) => ({
  id,
  list,
  text,
  useCount: 0,
  archivedAt: null,
});

/** Every device derives the same id for a suggestion, so two devices that use it make one record. */
const listSuggestions = memoize(list =>
  Object.entries(t(`quickFill.suggestions.${list}`, {returnObjects: true})).map(
    ([key, text]) =>
      createQuickFillItem({
        id: deriveId('quickFillItem', list, key),
        list,
        text,
      }),
  ),
);

/** Returns the items of `list`, most used first: its `storedItems`, and the suggestions that have no record yet. */
export const listQuickFillItems = (storedItems, list) => {
  const suggestions = listSuggestions(list);
  const getSuggestionIndex = item =>
    suggestions.findIndex(({id}) => id === item.id);
  const items = unionBy(storedItems, suggestions, 'id').filter(
    item => item.list === list && !item.archivedAt,
  );
  return sortBy(items, [item => -item.useCount, getSuggestionIndex, 'text']);
};

/** Returns the one of `items` that reads as `text`, whatever its case, accents and spacing. */
export const findQuickFillItem = (items, text) =>
  items.find(item => isSameText(item.text, text));
