import {StyleSheet, View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {radii, spacing, tones} from '~/theme';

/** A tinted message. `children` go under the text, for its actions. */
export const Notice = ({
  icon: Icon,
  title,
  message,
  tone = tones.amber,
  children,
  style,
  ...props
}) => (
  <View style={[styles.notice, {backgroundColor: tone.tint}, style]} {...props}>
    <Icon size={20} color={tone.text} />
    <View style={styles.body}>
      {title && (
        <Text variant="strong" color={tone.text}>
          {title}
        </Text>
      )}
      {message && (
        <Text variant="caption" color={tone.text}>
          {message}
        </Text>
      )}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    flexDirection: 'row',
    gap: spacing.md,
    borderRadius: radii.control,
  },
  body: {flex: 1, gap: 2, justifyContent: 'center'},
});
