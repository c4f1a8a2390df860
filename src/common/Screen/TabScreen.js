import {useLayout} from '~/hooks/useLayout';

import {Screen} from './Screen';

const EDGES_BESIDE_RAIL = ['top', 'right', 'bottom'];
const EDGES_ABOVE_TAB_BAR = ['top', 'right', 'left'];

/** A Screen inside Child Home, where the rail or the tab bar covers one edge of the safe area. */
export const TabScreen = props => {
  const {isTablet} = useLayout();
  return (
    <Screen
      edges={isTablet ? EDGES_BESIDE_RAIL : EDGES_ABOVE_TAB_BAR}
      {...props}
    />
  );
};
