import {t} from '~/localization';

import {ConfirmDialog} from './ConfirmDialog';

/** Asks before unsaved input is lost. */
export const DiscardDialog = ({onDiscard, onCancel}) => (
  <ConfirmDialog
    isDestructive
    title={t('common.discard.title')}
    message={t('common.discard.message')}
    confirmLabel={t('common.discard.confirm')}
    cancelLabel={t('common.discard.cancel')}
    onConfirm={onDiscard}
    onCancel={onCancel}
  />
);
