import {StyleSheet} from 'react-native';

import {colors, spacing} from '~/theme';

export const styles = StyleSheet.create({
  appBar: {
    paddingBottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.navigationBackground,
  },
  appBarActions: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  downloadProgress: {width: 280, minHeight: 40},
  downloadNotice: {paddingBottom: spacing.lg},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {paddingHorizontal: spacing.sm, paddingBottom: spacing.lg},
  tileFrame: {flexGrow: 1},
  tile: {flexGrow: 1, padding: spacing.tile, gap: spacing.md},
  edit: {position: 'absolute', top: spacing.tile, right: spacing.tile},
  badges: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: spacing.sm,
  },
  activity: {
    paddingTop: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  activityText: {flex: 1},
});
