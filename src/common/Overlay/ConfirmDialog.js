import {StyleSheet} from 'react-native';

import {Button} from '~/common/Button/Button';
import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {colors} from '~/theme';

import {Dialog} from './Dialog';

export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) => (
  <Dialog
    title={title}
    onClose={onCancel}
    footer={
      <>
        <Button label={cancelLabel} style={styles.button} onPress={onCancel} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          style={styles.button}
          onPress={onConfirm}
        />
      </>
    }>
    <Text color={colors.textSecondary}>{message}</Text>
    {children}
  </Dialog>
);

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
