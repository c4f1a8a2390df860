import Bird from 'lucide-react-native/icons/bird';
import {StyleSheet, View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {colors, radii, spacing} from '~/theme';

/** The mark and the name, for a navy background. */
export const Logo = () => (
  <View style={styles.logo}>
    <View style={styles.mark}>
      <Bird size={24} color={colors.textInverse} />
    </View>
    <Text variant="subtitle" color={colors.textInverse}>
      {t('common.appName')}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  logo: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  mark: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
});
