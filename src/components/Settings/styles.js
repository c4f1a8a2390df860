import {StyleSheet} from 'react-native';

import {colors, spacing} from '~/theme';

export const styles = StyleSheet.create({
  account: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  row: {
    paddingHorizontal: spacing.tile,
    paddingVertical: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  rowText: {flex: 1},
  divider: {
    height: 1,
    marginHorizontal: spacing.tile,
    backgroundColor: colors.divider,
  },
});
