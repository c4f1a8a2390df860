import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from '~/theme';

export const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.form + 2 * spacing.xl,
    alignSelf: 'center',
  },
  content: {paddingBottom: spacing.xl, gap: spacing.lg},
  row: {
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  rowText: {flex: 1},
});
