import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii, spacing} from '~/theme';

import {Overlay} from './Overlay';
import {Panel} from './Panel';

/** A centered dialog, shown while mounted. Takes Panel's props. */
export const Dialog = ({maxWidth = 440, style, ...panelProps}) => {
  const insets = useSafeAreaInsets();
  const frame = {
    maxWidth,
    marginTop: insets.top + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
  };
  return (
    <Overlay
      label={panelProps.title}
      onClose={panelProps.onClose}
      style={styles.overlay}>
      <Panel style={[styles.dialog, frame, style]} {...panelProps} />
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: {paddingHorizontal: spacing.lg, justifyContent: 'center'},
  dialog: {width: '100%', borderRadius: radii.sheet},
});
