import {StyleSheet, View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {radii, spacing} from '~/theme';

/** `tone` is one of the theme's `tones`. */
export const Badge = ({label, icon: Icon, tone}) => (
  <View style={[styles.badge, {backgroundColor: tone.tint}]}>
    {Icon && <Icon size={13} color={tone.text} strokeWidth={2.25} />}
    <Text variant="small" color={tone.text}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
});
