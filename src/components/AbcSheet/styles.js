import {StyleSheet} from 'react-native';

import {spacing} from '~/theme';

export const styles = StyleSheet.create({
  field: {maxWidth: '100%', gap: spacing.sm},
  fieldTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  measures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    columnGap: spacing.xxl,
  },
  durationInput: {width: 96},
  timer: {minWidth: 144},
  save: {flexGrow: 1},
});
