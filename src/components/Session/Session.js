import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {ErrorState} from '~/common/EmptyState/ErrorState';
import {LoadingState} from '~/common/EmptyState/LoadingState';
import {Screen} from '~/common/Screen/Screen';
import {SessionSummary} from '~/components/SessionSummary/SessionSummary';
import {useCommand} from '~/hooks/useCommand';
import {useDeferredSignOut} from '~/hooks/useDeferredSignOut';
import {t} from '~/localization';
import {leaveSession} from '~/navigation/sessionNavigation';
import {endSession} from '~/store/session/sessionActions';
import {
  selectActiveSession,
  selectHasSessionFailed,
  selectSessionRecords,
} from '~/store/session/sessionSelectors';
import {sessionReleased, sessionRequested} from '~/store/session/sessionSlice';
import {tones} from '~/theme';

import {RunningSession} from './RunningSession';

const DeletedSession = ({isActive, onLeave}) => {
  const [runEnd] = useCommand(endSession);
  const closeSession = async () => {
    if (!isActive || (await runEnd()).isSuccess) {
      onLeave();
    }
  };
  return (
    <EmptyState
      icon={CircleAlert}
      tone={tones.neutral}
      title={t('session.removedTitle')}
      message={t('session.removedMessage')}>
      <Button
        variant="primary"
        label={t('common.done')}
        onPress={closeSession}
      />
    </EmptyState>
  );
};

/** A session and then its summary. They share a route, so that a rejected token waits for both. */
export const Session = ({navigation, route: {params}}) => {
  const dispatch = useDispatch();
  const activeSession = useSelector(selectActiveSession);
  const records = useSelector(selectSessionRecords);
  const hasFailed = useSelector(selectHasSessionFailed);
  const returnToChild = () => leaveSession(navigation, params.childId);

  useDeferredSignOut();
  useEffect(() => {
    dispatch(sessionRequested(params));
    return () => {
      dispatch(sessionReleased());
    };
  }, [dispatch, params]);

  if (!records) {
    return (
      <Screen>
        {hasFailed ? (
          <ErrorState onRetry={() => dispatch(sessionRequested(params))}>
            <Button label={t('common.back')} onPress={returnToChild} />
          </ErrorState>
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  if (!records.session) {
    return (
      <Screen>
        <DeletedSession
          isActive={activeSession !== null}
          onLeave={returnToChild}
        />
      </Screen>
    );
  }
  return activeSession ? (
    <RunningSession records={records} skips={activeSession.skips} />
  ) : (
    <SessionSummary records={records} onLeave={returnToChild} />
  );
};
