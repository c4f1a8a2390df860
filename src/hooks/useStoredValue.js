import {useSelector} from 'react-redux';

import {saveValue, selectValue} from '~/store/values/valuesSlice';

import {useCommand} from './useCommand';

/** Returns [value, storeValue] for the device-only value at `key`. The value is null until it is set. */
export const useStoredValue = key => {
  const value = useSelector(state => selectValue(state, key));
  const [runSave] = useCommand(saveValue);
  return [value, nextValue => runSave({key, value: nextValue})];
};
