import {StyleSheet} from 'react-native';

import {colors, fonts, spacing} from '~/theme';

export const styles = StyleSheet.create({
  statusBar: {backgroundColor: colors.navigationBackground},
  content: {flexGrow: 1},
  twoPanes: {flexDirection: 'row'},
  pane: {flex: 1, justifyContent: 'center'},
  brand: {
    padding: spacing.xl,
    paddingVertical: spacing.xxl,
    alignItems: 'center',
    gap: spacing.xl,
    backgroundColor: colors.navigationBackground,
  },
  tagline: {textAlign: 'center'},
  benefits: {gap: spacing.md},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  formPane: {
    padding: spacing.xl,
    paddingVertical: spacing.xxl,
    alignItems: 'center',
  },
  form: {width: '100%', maxWidth: 400, gap: spacing.lg},
  stepTitles: {gap: spacing.xs},
  codeInput: {
    minHeight: 60,
    fontFamily: fonts.semibold,
    fontSize: 26,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
