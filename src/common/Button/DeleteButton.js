import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {ConfirmDialog} from '~/common/Overlay/ConfirmDialog';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {showToast} from '~/utils/toast';

import {Button} from './Button';

/** Asks with `title` and `message`, then runs `command(recordId)`. */
export const DeleteButton = ({
  command,
  recordId,
  label,
  title,
  message,
  successMessage,
}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteRecord, isDeleting] = useCommand(command);

  const confirmDeletion = async () => {
    const {isSuccess} = await deleteRecord(recordId);
    if (isSuccess) {
      setIsConfirming(false);
      showToast(successMessage);
    }
  };

  return (
    <>
      <Button
        variant="dangerOutline"
        icon={Trash}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={title}
          message={message}
          confirmLabel={t('common.delete')}
          isLoading={isDeleting}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
