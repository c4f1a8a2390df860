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
  column: {
    width: '100%',
    maxWidth: sizes.form + 2 * spacing.xl,
    alignSelf: 'center',
  },
  content: {paddingBottom: spacing.xl, gap: spacing.md},
  row: {flexDirection: 'row', gap: spacing.lg},
  rowText: {flex: 1, gap: spacing.xs},
  progress: {width: '100%', gap: spacing.sm},
  listHeader: {
    marginTop: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  errorText: {gap: spacing.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  action: {flexGrow: 1},
});
