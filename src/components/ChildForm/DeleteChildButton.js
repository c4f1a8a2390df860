import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {Button} from '~/common/Button/Button';
import {ConfirmDialog} from '~/common/Overlay/ConfirmDialog';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {deleteChild} from '~/store/children/childrenActions';
import {showToast} from '~/utils/toast';

export const DeleteChildButton = ({child}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeChild, isRemoving] = useCommand(deleteChild);
  const name = child.firstName;

  const confirmDeletion = async () => {
    const {isSuccess} = await removeChild(child.id);
    if (isSuccess) {
      showToast(t('childForm.deleted', {name}));
    }
  };

  return (
    <>
      <Button
        variant="dangerOutline"
        icon={Trash}
        label={t('childForm.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('childForm.deleteTitle', {name})}
          message={t('childForm.deleteMessage', {name})}
          confirmLabel={t('common.delete')}
          isLoading={isRemoving}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
