import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '~/theme';

export const styles = StyleSheet.create({
  flexible: {flex: 1},
  centered: {textAlign: 'center'},
  field: {gap: spacing.sm},
  guideIconButton: {width: sizes.control, height: sizes.control},
  guideStep: {flexDirection: 'row', gap: spacing.lg},
  twoPanes: {flexDirection: 'row'},
  list: {paddingBottom: spacing.xl, gap: spacing.md},
  sidePane: {width: 340, gap: spacing.lg},
  footer: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  start: {minHeight: 56},
  skillHeader: {flexDirection: 'row', alignItems: 'center'},
  skillToggle: {
    flex: 1,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  checkMark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.controlOff,
    backgroundColor: colors.surface,
  },
  checkedMark: {
    borderColor: colors.textPrimary,
    backgroundColor: colors.textPrimary,
  },
  cardGrid: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  cardCell: {width: '33.33%', padding: spacing.xs},
  tabletCardCell: {width: '20%', padding: spacing.xs},
  cardToggle: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  selectedCardToggle: {
    borderColor: colors.textPrimary,
    backgroundColor: colors.background,
  },
  cardText: {maxWidth: '100%', textAlign: 'center'},
  cardMark: {position: 'absolute', top: 6, left: 6},
});
