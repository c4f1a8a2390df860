import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {t} from '~/localization';
import {colors, spacing} from '~/theme';

export const LoadingState = () => (
  <View style={styles.container}>
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
    />
  </View>
);

const styles = StyleSheet.create({
  container: {
    flex: 1,
    padding: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
