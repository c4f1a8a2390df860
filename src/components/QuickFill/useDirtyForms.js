import {useCallback, useState} from 'react';

/** Returns [hasDirtyForm, registerDirtyForm] for the QuickFillForms of one sheet. Registering returns its cleanup. */
export const useDirtyForms = () => {
  const [dirtyFormCount, setDirtyFormCount] = useState(0);
  const registerDirtyForm = useCallback(() => {
    setDirtyFormCount(count => count + 1);
    return () => setDirtyFormCount(count => count - 1);
  }, []);
  return [dirtyFormCount > 0, registerDirtyForm];
};
