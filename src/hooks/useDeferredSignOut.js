import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {signOutDeferralEnded, signOutDeferred} from '~/store/auth/authSlice';

/** While the calling screen is mounted, a rejected token does not return the user to Sign in. */
export const useDeferredSignOut = () => {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(signOutDeferred());
    return () => {
      dispatch(signOutDeferralEnded());
    };
  }, [dispatch]);
};
