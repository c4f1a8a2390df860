import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from '~/theme';

const TILE_PADDING = spacing.lg + spacing.xs;

export const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.form + 2 * spacing.xl,
    alignSelf: 'center',
  },
  content: {paddingBottom: spacing.xl, gap: spacing.lg},
  account: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  row: {
    paddingHorizontal: TILE_PADDING,
    paddingVertical: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  rowText: {flex: 1},
  divider: {
    height: 1,
    marginHorizontal: TILE_PADDING,
    backgroundColor: colors.divider,
  },
});
