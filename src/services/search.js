import memoize from 'lodash/memoize';
import MiniSearch from 'minisearch';
import pluralize from 'pluralize';

import {foldText} from '~/utils/text';

const MAX_QUERY_LENGTH = 200;
const BATCH_SIZE = 100;

/** Returns a comparison key for a word or phrase that ignores case, accents and a plural ending. */
export const createSearchKey = text => {
  const foldedText = foldText(text);
  // The singular of the letter "s" is the empty string.
  return pluralize.singular(foldedText) || foldedText;
};

// The written form is indexed too, so that the prefix "babie" finds "babies".
const getIndexTerms = word => [
  ...new Set([foldText(word), createSearchKey(word)]),
];

/**
 * Indexes `items` by the text properties that `fieldWeights` names, such as {label: 1}.
 *
 * @returns {(query: string) => object[]} A function that returns the items with a word that starts with each word
 * of `query`, best match first, ignoring case, accents and plurals. A blank query returns `items`.
 * The first query builds the index. To spread that work out beforehand, call the function's `indexNextBatch()`
 * until it returns true.
 */
export const createSearch = (items, fieldWeights) => {
  const index = new MiniSearch({
    fields: Object.keys(fieldWeights),
    processTerm: memoize(getIndexTerms),
    searchOptions: {
      processTerm: createSearchKey,
      boost: fieldWeights,
      combineWith: 'AND',
      prefix: true,
    },
  });
  const indexItems = count => {
    const firstId = index.documentCount;
    index.addAll(
      items
        .slice(firstId, firstId + count)
        .map((item, offset) => ({...item, id: firstId + offset})),
    );
  };

  const searchItems = query => {
    const text = foldText(query).slice(0, MAX_QUERY_LENGTH);
    if (text === '') {
      return items;
    }
    indexItems(items.length);
    return index.search(text).map(({id}) => items[id]);
  };
  const indexNextBatch = () => {
    indexItems(BATCH_SIZE);
    return index.documentCount === items.length;
  };
  return Object.assign(searchItems, {indexNextBatch});
};
