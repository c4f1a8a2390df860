import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectQuickFillItems} from '~/store/quickFill/quickFillSelectors';

/** Returns the current items of `list` in the order that they had on mount, so none moves under a finger. New ones lead. */
export const useQuickFillItems = list => {
  const items = useSelector(state => selectQuickFillItems(state, list));
  const [initialIds] = useState(() => items.map(item => item.id));
  return sortBy(items, item => initialIds.indexOf(item.id));
};
