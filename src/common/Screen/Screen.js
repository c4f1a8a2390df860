import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '~/theme';

const ALL_EDGES = ['top', 'right', 'bottom', 'left'];

/** A screen's background, padded by the safe area on `edges`. */
export const Screen = ({edges = ALL_EDGES, style, children}) => {
  const insets = useSafeAreaInsets();
  const getInset = edge => (edges.includes(edge) ? insets[edge] : 0);
  const padding = {
    paddingTop: getInset('top'),
    paddingRight: getInset('right'),
    paddingBottom: getInset('bottom'),
    paddingLeft: getInset('left'),
  };
  return <View style={[styles.screen, padding, style]}>{children}</View>;
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
});
