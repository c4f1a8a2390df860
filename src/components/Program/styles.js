import {StyleSheet} from 'react-native';

import {tileStyle} from '~/common/Tile/Tile';
import {colors, radii, sizes, spacing, tones} from '~/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  growing: {flexGrow: 1},
  panes: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  listContent: {paddingBottom: spacing.lg},
  domain: {marginBottom: spacing.sm},
  skillTile: {
    ...tileStyle,
    marginBottom: spacing.md,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedTile: {borderColor: colors.accent},
  skillText: {flex: 1, gap: spacing.sm - 2},
  notice: {
    marginBottom: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.tile,
  },
  noticeButton: {marginTop: spacing.sm, alignSelf: 'flex-start'},
  attention: {
    marginBottom: spacing.lg,
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: tones.amber.tint,
  },
  attentionHeader: {
    paddingLeft: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  attentionItem: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  attentionToggle: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
  },
  starters: {paddingBottom: spacing.xl, gap: spacing.lg},
  starterIntroduction: {marginTop: spacing.sm, gap: spacing.xs},
  starterTiles: {gap: spacing.lg},
  starterTile: {...tileStyle, overflow: 'hidden'},
  starterSkills: {flexGrow: 1, gap: spacing.xs},
  starterSkill: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  starterBody: {flexGrow: 1, padding: spacing.tile, gap: spacing.md},
});
