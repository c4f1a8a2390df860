import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useCommand} from '~/hooks/useCommand';
import {draftsReleased, importDeviceImage} from '~/store/media/mediaSlice';

/**
 * Holds the pictures that a form imports for the card or child `ownerId`. Call it in the form: the files of
 * those that were not saved are removed when it unmounts. `failure` is the last import's {code, source}, or null.
 */
export const usePictureImport = ownerId => {
  const dispatch = useDispatch();
  const [source, setSource] = useState(null);
  const [error, setError] = useState(null);
  const [runImport, isImporting] = useCommand(importDeviceImage, setError);

  useEffect(() => () => dispatch(draftsReleased(ownerId)), [dispatch, ownerId]);

  return {
    ownerId,
    isImporting,
    importingSource: isImporting ? source : null,
    failure: error && {code: error.code, source},
    clearFailure: () => setError(null),
    /** Resolves to the picture's image key, or null if the import was cancelled or failed. */
    importFromDevice: async nextSource => {
      setSource(nextSource);
      setError(null);
      const {result} = await runImport({ownerId, source: nextSource});
      return result ?? null;
    },
  };
};
