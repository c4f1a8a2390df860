import {StyleSheet, View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {useAnnouncement} from '~/hooks/useAnnouncement';
import {radii, spacing, tones} from '~/theme';

/** A tinted message. `children` go under the text, for its actions. Screen readers announce one with `isAlert`. */
export const Notice = ({
  icon: Icon,
  title,
  message,
  tone = tones.amber,
  isAlert = false,
  children,
  style,
}) => {
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <View
      style={[styles.notice, {backgroundColor: tone.tint}, style]}
      role={isAlert ? 'alert' : undefined}>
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
};

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    flexDirection: 'row',
    gap: spacing.md,
    borderRadius: radii.control,
  },
  body: {flex: 1, gap: 2, justifyContent: 'center'},
});
