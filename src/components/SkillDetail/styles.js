import {StyleSheet} from 'react-native';

import {tileStyle} from '~/common/Tile/Tile';
import {colors, sizes, spacing} from '~/theme';

export const TILE_PADDING = spacing.lg;

const divider = {borderTopWidth: 1, borderTopColor: colors.divider};

export const styles = StyleSheet.create({
  fill: {flex: 1},
  growing: {flexGrow: 1},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  screenTile: {
    ...tileStyle,
    flex: 1,
    marginBottom: spacing.md,
    overflow: 'hidden',
  },
  pane: {
    ...tileStyle,
    width: '45%',
    marginRight: spacing.xl,
    marginBottom: spacing.xl,
    overflow: 'hidden',
  },
  paneHeader: {
    paddingTop: TILE_PADDING,
    paddingHorizontal: TILE_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  filter: {paddingVertical: spacing.md},
  wrappingFilter: {paddingHorizontal: TILE_PADDING},
  list: {paddingHorizontal: TILE_PADDING},
  showMore: {marginBottom: spacing.sm},
  row: {
    ...divider,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rowContent: {
    flex: 1,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  rowText: {flex: 1, gap: 2},
  rowTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  rowLabel: {flexShrink: 1},
  addButtons: {
    ...divider,
    paddingHorizontal: TILE_PADDING,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  menuSection: {...divider, paddingTop: spacing.lg, gap: spacing.md},
  menuRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
