import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useCommand} from '~/hooks/useCommand';
import {isSessionPaused} from '~/services/sessionTime';
import {setSessionPaused} from '~/store/session/sessionActions';

/** Returns [isPaused, setPaused] for `session`. Leaving the app pauses it. */
export const usePause = session => {
  const [setPaused] = useCommand(setSessionPaused);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        setPaused(true);
      }
    });
    return () => subscription.remove();
  }, [setPaused]);

  return [isSessionPaused(session), setPaused];
};
