import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '~/theme';

const row = {flexDirection: 'row', alignItems: 'center'};

export const styles = StyleSheet.create({
  flexible: {flex: 1},
  shrinkable: {flexShrink: 1},
  done: {minWidth: 96},
  content: {paddingBottom: spacing.xl, gap: spacing.lg},
  panes: {gap: spacing.lg},
  twoPanes: {flexDirection: 'row', alignItems: 'flex-start'},
  sidePane: {width: 380},
  totals: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md},
  total: {minWidth: '20%', alignItems: 'center'},
  thirdTotal: {minWidth: '33.33%'},
  halfTotal: {minWidth: '50%'},
  celebration: {
    padding: spacing.tile,
    gap: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.navigationBackground,
  },
  celebrationTitle: {...row, gap: spacing.md},
  promotions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  promotion: {
    ...row,
    flexGrow: 1,
    flexBasis: 200,
    maxWidth: 340,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  promotionText: {flexShrink: 1, alignItems: 'flex-start', gap: 2},
  skillName: {marginBottom: spacing.sm},
  result: {
    ...row,
    paddingVertical: spacing.md,
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  resultText: {flex: 1, gap: spacing.xs},
  resultTitle: {...row, gap: spacing.sm},
  score: {gap: spacing.xs},
  sideScore: {width: 190},
  reopen: {alignSelf: 'flex-start'},
});
