import {KeyboardAvoidingView, Pressable, StyleSheet, View} from 'react-native';

import {colors} from '~/theme';

/** A scrim with `children` over it, above the keyboard. Screen readers skip it while `isCovered`. */
export const Layer = ({isCovered, onClose, style, children}) => (
  <View
    aria-hidden={isCovered}
    collapsable={false}
    style={StyleSheet.absoluteFill}
    onAccessibilityEscape={onClose}>
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, styles.scrim]}
      onPress={onClose}
    />
    <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
      {children}
    </KeyboardAvoidingView>
  </View>
);

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  content: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
});
