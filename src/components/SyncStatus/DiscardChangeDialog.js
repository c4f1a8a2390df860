import {ConfirmDialog} from '~/common/Overlay/ConfirmDialog';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {discardSyncErrors} from '~/store/sync/syncSlice';

import {formatChangeName} from './describeSyncError';

export const DiscardChangeDialog = ({syncError: {key, change}, onClose}) => {
  const [discard, isDiscarding] = useCommand(discardSyncErrors);
  const confirmDiscard = async () => {
    await discard([key]);
    onClose();
  };
  const messageKey =
    change.entity === 'child' ? 'discardChildMessage' : 'discardMessage';
  return (
    <ConfirmDialog
      isDestructive
      title={t('sync.errors.discardTitle')}
      message={t(`sync.errors.${messageKey}`, {name: formatChangeName(change)})}
      confirmLabel={t('sync.errors.discard')}
      isLoading={isDiscarding}
      onConfirm={confirmDiscard}
      onCancel={onClose}
    />
  );
};
