import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {CommandDialog} from '~/common/Overlay/CommandDialog';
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

  const finishDeletion = () => {
    setIsConfirming(false);
    showToast(successMessage);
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
        <CommandDialog
          isDestructive
          title={title}
          message={message}
          confirmLabel={t('common.delete')}
          command={command}
          payload={recordId}
          onSuccess={finishDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
