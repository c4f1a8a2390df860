import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii, sizes, spacing} from '~/theme';

import {Overlay} from './Overlay';
import {Panel} from './Panel';

/** A sheet at the bottom of the screen, shown while mounted. Takes Panel's props. */
export const BottomSheet = ({maxWidth = sizes.form, style, ...panelProps}) => {
  const insets = useSafeAreaInsets();
  const frame = {
    maxWidth,
    marginTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom,
  };
  return (
    <Overlay
      label={panelProps.title}
      onClose={panelProps.onClose}
      style={[
        styles.overlay,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <Panel style={[styles.sheet, frame, style]} {...panelProps} />
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: {justifyContent: 'flex-end'},
  sheet: {
    width: '100%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
