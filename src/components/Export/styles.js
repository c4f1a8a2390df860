import {StyleSheet} from 'react-native';

import {spacing} from '~/theme';

export const styles = StyleSheet.create({
  button: {flexGrow: 1},
  lines: {gap: spacing.sm},
});
