import {StyleSheet} from 'react-native';

import {tileStyle} from '~/common/Tile/Tile';
import {colors, fonts, radii, sizes, spacing} from '~/theme';

const row = {flexDirection: 'row', alignItems: 'center', gap: spacing.md};
const topDivider = {borderTopWidth: 1, borderTopColor: colors.divider};

export const styles = StyleSheet.create({
  row,
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  centered: {textAlign: 'center'},
  stack: {gap: spacing.lg},
  rowTitle: {fontFamily: fonts.medium},

  panes: {flex: 1, flexDirection: 'row', gap: spacing.lg},
  timelinePane: {...tileStyle, flex: 1},
  sidePane: {width: 360, flexGrow: 0, borderRadius: radii.tile},
  listHeader: {marginBottom: spacing.lg},

  stepper: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stepperDate: {
    ...row,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.sm,
  },
  // The arrows stay under the finger as the label's width changes.
  tabletStepperDate: {minWidth: 144},
  phoneStepper: {flexGrow: 4, flexBasis: 188},

  totals: {flexDirection: 'row', gap: spacing.lg},
  total: {
    ...tileStyle,
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },

  cell: {paddingHorizontal: spacing.tile, backgroundColor: colors.surface},
  firstCell: {
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
  },
  lastCell: {
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.tile,
    borderBottomRightRadius: radii.tile,
  },
  headingRow: {
    paddingTop: spacing.tile,
    paddingBottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  eventRow: {...row, ...topDivider, paddingVertical: spacing.sm + 2},

  skillBody: {flex: 1, gap: spacing.xs + 2},
  cardResults: {marginTop: spacing.md},
  cardResult: {...row, ...topDivider, paddingVertical: spacing.sm},

  emailTile: {gap: spacing.sm},
  emailActions: {...row, marginTop: spacing.xs, flexWrap: 'wrap'},
  choice: {gap: spacing.sm},
});
