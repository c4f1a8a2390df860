import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

/**
 * Like `useSelector`, but while the screen is covered it keeps its last value and does not run `selector`.
 * A tab that derives data from the whole history then adds no work to the writes of other screens or of a pull.
 */
export const useFocusedSelector = selector => {
  const isFocused = useIsFocused();
  return useSelector(
    state => (isFocused ? selector(state) : null),
    (previousValue, nextValue) => !isFocused || previousValue === nextValue,
  );
};
