import {StyleSheet, View} from 'react-native';

import {useLayout} from '~/hooks/useLayout';
import {sizes, spacing} from '~/theme';

import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

/** Returns the `contentContainerStyle` of a ColumnScreen's scroll view or list. */
export const useColumnContentStyle = () => [
  styles.column,
  styles.content,
  {paddingHorizontal: useLayout().gutter},
];

/** A screen with a title and Back above one centered column. */
export const ColumnScreen = ({title, onBack, children}) => (
  <Screen>
    <View style={styles.column}>
      <ScreenHeader title={title} onBack={onBack} />
    </View>
    {children}
  </Screen>
);

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.form + 2 * spacing.xl,
    alignSelf: 'center',
  },
  content: {paddingBottom: spacing.xl, gap: spacing.lg},
});
