import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '~/theme';

export const styles = StyleSheet.create({
  item: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.tile,
  },
  selectedItem: {backgroundColor: colors.accent},
  rail: {
    width: sizes.rail,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.sm + 2,
    gap: spacing.sm,
    backgroundColor: colors.navigationBackground,
  },
  railChild: {
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
    alignItems: 'center',
    gap: spacing.sm,
  },
  railTabs: {flex: 1, gap: spacing.sm},
  railItem: {flexBasis: 68, flexShrink: 1},
  railSync: {minHeight: 60, paddingHorizontal: 0},
  phoneSync: {minWidth: 64, marginHorizontal: spacing.sm},
  bottomBar: {
    paddingTop: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
    backgroundColor: colors.navigationBackground,
  },
  bottomItem: {flex: 1, minHeight: 56},
  phoneHeader: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  phoneTitles: {flex: 1, marginLeft: spacing.md},
  phoneActions: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
