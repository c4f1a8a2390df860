import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {Text} from '~/common/Text/Text';
import {useLayout} from '~/hooks/useLayout';
import {colors, radii, spacing} from '~/theme';

/** A phone's header has no free space, so a toast goes below it, and in portrait below its second row too. */
const PHONE_TOP_OFFSETS = {portrait: 132, landscape: 88};

const ToastMessage = ({icon: Icon, backgroundColor, message}) => (
  <View
    role="alert"

    style={[styles.toast, {backgroundColor}]}>
    <Icon size={20} color={colors.textInverse} />
    <Text variant="label" color={colors.textInverse} style={styles.message}>
      {message}
    </Text>
  </View>
);

const TOAST_CONFIG = {
  success: ({text1, isVisible}) =>
    isVisible && (
      <ToastMessage
        icon={CircleCheck}
        backgroundColor={colors.textPrimary}
        message={text1}
      />
    ),
  error: ({text1, isVisible}) =>
    isVisible && (
      <ToastMessage
        icon={CircleAlert}
        backgroundColor={colors.danger}
        message={text1}
      />
    ),
};

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const {width, height, isTablet} = useLayout();
  const topOffset = isTablet
    ? spacing.md
    : PHONE_TOP_OFFSETS[width > height ? 'landscape' : 'portrait'];
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + topOffset} />;
};

const styles = StyleSheet.create({
  toast: {
    maxWidth: 520,
    pointerEvents: 'none',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
    boxShadow: '0 6px 20px rgba(18, 32, 58, 0.25)',
  },
  message: {flexShrink: 1},
});
