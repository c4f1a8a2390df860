import {StyleSheet} from 'react-native';

import {colors, spacing} from '~/theme';

export const styles = StyleSheet.create({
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
