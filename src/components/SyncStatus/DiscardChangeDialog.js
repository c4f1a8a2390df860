import {CommandDialog} from '~/common/Overlay/CommandDialog';
import {t} from '~/localization';
import {discardSyncErrors} from '~/store/sync/syncSlice';

import {formatChangeName} from './describeSyncError';

export const DiscardChangeDialog = ({syncError: {key, change}, onClose}) => {
  const messageKey =
    change.entity === 'child' ? 'discardChildMessage' : 'discardMessage';
  return (
    <CommandDialog
      isDestructive
      title={t('sync.errors.discardTitle')}
      message={t(`sync.errors.${messageKey}`, {name: formatChangeName(change)})}
      confirmLabel={t('sync.errors.discard')}
      command={discardSyncErrors}
      payload={[key]}
      onSuccess={onClose}
      onCancel={onClose}
    />
  );
};
