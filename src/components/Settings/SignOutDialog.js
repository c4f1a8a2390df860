import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useDispatch, useSelector} from 'react-redux';

import {Notice} from '~/common/Notice/Notice';
import {ConfirmDialog} from '~/common/Overlay/ConfirmDialog';
import {t} from '~/localization';
import {signOutRequested} from '~/store/auth/authSlice';
import {selectUnsentCount} from '~/store/sync/syncSelectors';

export const SignOutDialog = ({email, onClose}) => {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const signOut = () => {
    onClose();
    dispatch(signOutRequested());
  };
  return (
    <ConfirmDialog
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      confirmLabel={t('settings.signOut')}
      onConfirm={signOut}
      onCancel={onClose}>
      {unsentCount > 0 && (
        <Notice
          icon={CloudOff}
          title={t('settings.unsentTitle', {count: unsentCount})}
          message={t('settings.unsentMessage', {email})}
        />
      )}
    </ConfirmDialog>
  );
};
