import {useCallback, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {t} from '~/localization';
import {showErrorToast} from '~/utils/toast';

const showSaveError = () => showErrorToast(t('common.saveFailed'));

/**
 * Returns [run, isRunning] for a store command. `run(payload)` resolves to {isSuccess, result} and never rejects:
 * a failure goes to `onError`. A call made while one is running is ignored, so a double tap saves once.
 */
export const useCommand = (command, onError = showSaveError) => {
  const dispatch = useDispatch();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const run = useCallback(
    async payload => {
      if (isRunningRef.current) {
        return {isSuccess: false};
      }
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        return {isSuccess: true, result: await dispatch(command(payload))};
      } catch (error) {
        onError(error);
        return {isSuccess: false};
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [command, dispatch, onError],
  );
  return [run, isRunning];
};
