import {useWindowDimensions} from 'react-native';

import {breakpoints, spacing} from '~/theme';

export const useLayout = () => {
  const {width, height, fontScale} = useWindowDimensions();
  const isTablet = Math.min(width, height) >= breakpoints.tablet;
  return {
    width,
    height,
    fontScale,
    isTablet,
    hasTwoPanes: isTablet && width >= breakpoints.twoPanes,
    gutter: isTablet ? spacing.xl : spacing.lg,
  };
};
