import {useState} from 'react';

import {useDeferredSignOut} from '~/hooks/useDeferredSignOut';

import {DiscardDialog} from './DiscardDialog';

/**
 * Protects the input of a dialog or sheet. Returns {requestClose, discardDialog}: `requestClose` calls `onClose`,
 * after asking if `isDirty`, and `discardDialog` goes among the children.
 */
export const useDiscardGuard = (isDirty, onClose) => {
  const [isConfirming, setIsConfirming] = useState(false);

  useDeferredSignOut();

  return {
    requestClose: () => (isDirty ? setIsConfirming(true) : onClose()),
    discardDialog: isConfirming && (
      <DiscardDialog
        onDiscard={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    ),
  };
};
