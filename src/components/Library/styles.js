import {StyleSheet} from 'react-native';

import {tileStyle} from '~/common/Tile/Tile';
import {colors, radii, spacing} from '~/theme';

export const CELL_PADDING = 6;

export const styles = StyleSheet.create({
  tabletSearch: {width: '44%'},
  phoneSearch: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  filterRow: {marginBottom: spacing.sm},
  panes: {flex: 1, flexDirection: 'row'},
  results: {flex: 1},
  grid: {paddingBottom: spacing.lg},
  cell: {padding: CELL_PADDING},
  tile: {...tileStyle, flexGrow: 1, overflow: 'hidden'},
  tileText: {padding: spacing.md},
  selectionRing: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  addedMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.correct,
  },
  cover: {
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  centered: {flexShrink: 1, textAlign: 'center'},
  speechBubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  pane: {
    ...tileStyle,
    width: 360,
    marginRight: spacing.xl,
    marginBottom: spacing.xl,
    overflow: 'hidden',
  },
  paneContent: {padding: spacing.tile, paddingBottom: spacing.sm},
  paneAction: {margin: spacing.tile, marginTop: spacing.md},
  sheetAction: {flexGrow: 1},
  facts: {marginBottom: spacing.md},
});
