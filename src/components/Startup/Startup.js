import {useDispatch} from 'react-redux';

import {ErrorState} from '~/common/EmptyState/ErrorState';
import {LoadingState} from '~/common/EmptyState/LoadingState';
import {Screen} from '~/common/Screen/Screen';
import {t} from '~/localization';
import {startupRetried} from '~/store/auth/authSlice';

/** Shown while the stored account opens, and when it cannot. */
export const Startup = ({status}) => {
  const dispatch = useDispatch();
  const isUpdateRequired = status === 'update_required';
  return (
    <Screen>
      {status === 'starting' ? (
        <LoadingState />
      ) : (
        <ErrorState
          title={t(
            isUpdateRequired ? 'startup.updateTitle' : 'startup.failedTitle',
          )}
          message={t(
            isUpdateRequired
              ? 'startup.updateMessage'
              : 'startup.failedMessage',
          )}
          onRetry={() => dispatch(startupRetried())}
        />
      )}
    </Screen>
  );
};
