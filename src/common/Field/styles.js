import {StyleSheet} from 'react-native';

import {colors, fonts, radii, sizes, spacing} from '~/theme';

export const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  chipField: {gap: spacing.sm},
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineColor: colors.textPrimary,
  },
  multilineInput: {
    minHeight: 96,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  invalidInput: {borderColor: colors.danger, outlineColor: colors.danger},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  rowText: {flex: 1},
  stepper: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  stepperInput: {
    width: 60,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: fonts.semibold,
  },
  search: {justifyContent: 'center'},
  searchInput: {paddingHorizontal: sizes.touchTarget},
  searchIcon: {
    position: 'absolute',
    left: spacing.lg - 2,
    pointerEvents: 'none',
  },
  searchClear: {position: 'absolute', right: 2},
  switchRow: {minHeight: sizes.touchTarget},
  switchTrack: {
    width: 52,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOff,
  },
  switchTrackOn: {alignItems: 'flex-end', backgroundColor: colors.correct},
  switchThumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
