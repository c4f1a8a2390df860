import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';

import {colors} from '~/theme';

/** The root of a screen with a FormScrollView. It shrinks above Android's keyboard, which does not resize the window. */
export const KeyboardFrame = ({children}) => (
  <KeyboardAvoidingView
    behavior="padding"
    enabled={Platform.OS === 'android'}
    style={styles.frame}>
    {children}
  </KeyboardAvoidingView>
);

/** On iOS it scrolls the focused field above the keyboard, which shrinking would not do for a multiline one. */
export const FormScrollView = props => (
  <ScrollView
    automaticallyAdjustKeyboardInsets
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: colors.background},
});
