import {ScrollView, StyleSheet, View} from 'react-native';

import {IconCircle} from '~/common/IconCircle/IconCircle';
import {Heading, Text} from '~/common/Text/Text';
import {colors, spacing, tones} from '~/theme';

/** A picture (`illustration`, or else `icon`), a sentence, and the next action as `children`. It fills its parent. */
export const EmptyState = ({
  illustration,
  icon,
  tone = tones.accent,
  title,
  message,
  children,
}) => (
  <ScrollView
    contentContainerStyle={styles.container}
    keyboardShouldPersistTaps="handled">
    {illustration ?? <IconCircle icon={icon} tone={tone} size={88} />}
    <View style={styles.text}>
      <Heading variant="subtitle" style={styles.centered}>
        {title}
      </Heading>
      {message && (
        <Text color={colors.textSecondary} style={styles.centered}>
          {message}
        </Text>
      )}
    </View>
    {children && <View style={styles.actions}>{children}</View>}
  </ScrollView>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  text: {maxWidth: 400, gap: spacing.sm},
  centered: {textAlign: 'center'},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
