import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {ToastHost} from '~/common/Toast/ToastHost';
import {colors} from '~/theme';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * The modal and scrim under dialogs and sheets, shown while mounted. Android's back button and a tap
 * on the scrim call `onClose`. iOS presents one modal at a time: nest a second Overlay inside the first, never beside it.
 */
export const Overlay = ({label, onClose, style, children}) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    animationType={useReducedMotion() ? 'none' : 'fade'}
    supportedOrientations={ORIENTATIONS}
    onRequestClose={onClose}>
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.scrim}
      onPress={onClose}
    />
    <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
      {children}
    </KeyboardAvoidingView>
    <ToastHost />
  </Modal>
);

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.scrim,
  },
  content: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
});
