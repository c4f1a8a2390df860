import {StyleSheet} from 'react-native';

import {radii, sizes, spacing} from '~/theme';

export const styles = StyleSheet.create({
  indicator: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  inlineIndicator: {
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },

  row: {flexDirection: 'row', gap: spacing.lg},
  rowText: {flex: 1, gap: spacing.xs},
  progress: {width: '100%', gap: spacing.sm},
  listHeader: {
    marginTop: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  uploads: {marginTop: spacing.xl, gap: spacing.lg},
  errorText: {gap: spacing.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  action: {flexGrow: 1},
});
