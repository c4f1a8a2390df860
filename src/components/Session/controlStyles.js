import {StyleSheet} from 'react-native';

import {colors, fonts, radii, sizes, spacing} from '~/theme';

const button = {flex: 1, alignItems: 'center', justifyContent: 'center'};
const outlinedButton = {
  ...button,
  minHeight: sizes.touchTarget,
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.surface,
};

export const controlStyles = StyleSheet.create({
  group: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  promptButton: outlinedButton,
  tabletPromptButton: {minHeight: sizes.control},
  selectedPromptButton: {
    borderColor: colors.textPrimary,
    backgroundColor: colors.textPrimary,
  },
  lastPromptMark: {
    position: 'absolute',
    top: 5,
    right: 6,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  wideTools: {width: 268},
  wideScores: {flex: 1},
  toolButton: {...outlinedButton, flexDirection: 'row', gap: spacing.sm},
  stackedToolButton: {flexDirection: 'column', gap: 2},
  scoreButton: {...button, height: sizes.scoreButton, borderRadius: radii.tile},
  tabletScoreButton: {flexDirection: 'row', gap: spacing.sm},
  tabletCorrectButton: {flex: 1.45},
  scoreLabel: {fontFamily: fonts.semibold, fontSize: 14},
  tabletScoreLabel: {
    flexShrink: 1,
    fontFamily: fonts.semibold,
    fontSize: 20,
    lineHeight: 28,
  },
  chips: {flexDirection: 'row', flexWrap: 'wrap'},
  reinforcerChip: {
    flexGrow: 1,
    minHeight: 56,
    flexBasis: 140,
    borderRadius: radii.tile,
  },
});
