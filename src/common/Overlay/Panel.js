import X from 'lucide-react-native/icons/x';
import {ScrollView, StyleSheet, View} from 'react-native';

import {IconButton} from '~/common/Button/IconButton';
import {Heading} from '~/common/Text/Text';
import {t} from '~/localization';
import {colors, spacing} from '~/theme';

/** The title, body and footer of a dialog or sheet. Turn `isScrollable` off when `children` hold their own list. */
export const Panel = ({
  title,
  headerAction,
  footer,
  onClose,
  isScrollable = true,
  style,
  children,
}) => (
  <View style={[styles.panel, style]}>
    <View style={styles.header}>
      <Heading style={styles.title}>{title}</Heading>
      {headerAction}
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
    {isScrollable ? (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
    ) : (
      <View style={[styles.body, styles.fixedBody]}>{children}</View>
    )}
    {footer && <View style={styles.footer}>{footer}</View>}
  </View>
);

const styles = StyleSheet.create({
  panel: {flexShrink: 1, backgroundColor: colors.surface},
  header: {
    paddingTop: spacing.md,
    paddingLeft: spacing.tile,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1},
  body: {padding: spacing.tile, paddingTop: spacing.xs, gap: spacing.lg},
  fixedBody: {flexGrow: 1, flexShrink: 1},
  footer: {
    padding: spacing.tile,
    paddingTop: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
});
