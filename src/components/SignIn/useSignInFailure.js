import {useEffect, useState} from 'react';

import {usePlatform} from '~/hooks/usePlatform';
import {t} from '~/localization';

const formatSignInError = error =>
  t([`signIn.errors.${error.code}`, 'signIn.errors.unknown'], {
    count:
      error.details?.remainingAttempts ??
      Math.ceil((error.retryAfterSec ?? 60) / 60),
  });

/**
 * Routes a failed sign-in request: no connection sets `isOffline`, and anything else appears beside the field `name`.
 * `isOffline` never blocks a request, since the device can report offline while the server answers.
 */
export const useSignInFailure = (form, name) => {
  const {connectivity} = usePlatform();
  const [isOffline, setIsOffline] = useState(false);

  useEffect(
    () => connectivity.subscribe(isOnline => setIsOffline(!isOnline)),
    [connectivity],
  );

  const handleFailure = error => {
    const isUnreachable = error.code === 'network_unavailable';
    setIsOffline(isUnreachable);
    if (!isUnreachable) {
      form.setError(name, {message: formatSignInError(error)});
    }
  };
  return {isOffline, handleFailure};
};
