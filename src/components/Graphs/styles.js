import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing, tones} from '~/theme';

export const PREVIEW_HEIGHT = 60;

const wrappingRow = {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm};

export const styles = StyleSheet.create({
  content: {paddingBottom: spacing.xl, gap: spacing.lg},
  action: {flexGrow: 1},
  phonePanel: {padding: spacing.md, gap: spacing.md},
  controls: {
    ...wrappingRow,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  selects: {...wrappingRow, maxWidth: '100%'},
  select: {flexGrow: 1, maxWidth: 320},
  noPoints: {
    padding: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  noPreview: {minHeight: PREVIEW_HEIGHT},
  footer: {
    ...wrappingRow,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  caption: {flexGrow: 1, flexBasis: 280, gap: spacing.xs},
  viewSwitch: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  viewOption: {
    width: sizes.control,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedViewOption: {backgroundColor: colors.textPrimary},
  tableRow: {
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tableCell: {flex: 1},
  changedBar: {
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: tones.amber.tint,
  },
  changedText: {flex: 1},
  savedGrid: {
    marginHorizontal: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  savedCell: {padding: spacing.sm},
  savedFrame: {flexGrow: 1},
  savedTile: {
    flexGrow: 1,
    padding: spacing.md,
    justifyContent: 'space-between',
    gap: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedTile: {borderColor: colors.accent},
  savedTitle: {marginRight: spacing.xxl},
  deleteTile: {position: 'absolute', top: 0, right: 0},
  dateButton: {alignSelf: 'flex-start'},
  lineType: {gap: spacing.sm},
  annotation: {
    paddingTop: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  annotationText: {flex: 1},
});
