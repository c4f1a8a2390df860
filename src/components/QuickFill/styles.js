import {StyleSheet} from 'react-native';

import {colors, spacing} from '~/theme';

const divider = {borderTopWidth: 1, borderTopColor: colors.divider};

export const styles = StyleSheet.create({
  // Enlarged text wraps here, and leaves the sheet's title its width.
  manageButton: {maxWidth: 128, paddingHorizontal: spacing.sm},
  // A fixed height keeps the tabs still while the lists change length.
  manageSheet: {height: 720},
  form: {gap: spacing.xs},
  formRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  input: {flex: 1, minWidth: 0},
  row: {
    ...divider,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rowText: {flex: 1},
  renamingRow: {...divider, paddingVertical: spacing.sm},
});
