import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '~/theme';

const CELL_PADDING = spacing.xs;

export const styles = StyleSheet.create({
  sources: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  source: {
    flexGrow: 1,
    flexBasis: 132,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sourceLabel: {flexShrink: 1},
  noticeAction: {alignSelf: 'flex-start', marginTop: spacing.sm},
  footerButton: {flexGrow: 1},
  librarySheet: {flex: 1},
  libraryGrid: {flex: 1, marginHorizontal: -CELL_PADDING},
  cell: {padding: CELL_PADDING},
  libraryTile: {
    flexGrow: 1,
    padding: spacing.sm,
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  selectedTile: {borderColor: colors.accent},
  libraryPicture: {width: '100%', aspectRatio: 1},
  libraryLabel: {textAlign: 'center'},
  selectionBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
