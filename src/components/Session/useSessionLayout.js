import {useSelector} from 'react-redux';

import {useLayout} from '~/hooks/useLayout';
import {IS_LEFT_HANDED_KEY} from '~/store/session/sessionKeys';
import {selectValue} from '~/store/values/valuesSlice';

export const useSessionLayout = () => {
  const {width, height, isTablet, hasTwoPanes} = useLayout();
  const isLeftHanded = useSelector(state =>
    selectValue(state, IS_LEFT_HANDED_KEY),
  );
  const hasSideControls = !isTablet && width > height;
  return {
    isTablet,
    isWide: hasTwoPanes,
    hasSideControls,
    hasBannerInTopBar: hasTwoPanes || hasSideControls,
    /** The style of a row whose last control belongs under the thumb. */
    handedRow: {flexDirection: isLeftHanded ? 'row-reverse' : 'row'},
  };
};
