import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {Dialog} from '~/common/Overlay/Dialog';
import {Text} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {openSession} from '~/navigation/sessionNavigation';
import {selectRecord} from '~/store/records/recordsSelectors';
import {
  finishInterruptedSession,
  resumeInterruptedSession,
} from '~/store/session/sessionActions';
import {selectActiveSession} from '~/store/session/sessionSelectors';
import {colors} from '~/theme';

import {styles} from './styles';

const selectInterruptedChild = state =>
  selectRecord(state, 'child', selectActiveSession(state)?.childId);

const SessionButton = ({command, ...props}) => {
  const navigation = useNavigation();
  const [runCommand, isRunning] = useCommand(command);
  const continueSession = async () => {
    const {isSuccess, result} = await runCommand();
    if (isSuccess) {
      openSession(navigation, result);
    }
  };
  return (
    <Button
      isLoading={isRunning}
      style={styles.spacer}
      onPress={continueSession}
      {...props}
    />
  );
};

/** Offers to resume or finish the session that was running when the app closed. Without one it renders nothing. */
export const InterruptedSessionDialog = ({onClose}) => {
  const child = useSelector(selectInterruptedChild);
  return (
    child && (
      <Dialog
        title={t('session.interrupted.title', {name: child.firstName})}
        footer={
          <>
            <SessionButton
              command={finishInterruptedSession}
              label={t('session.interrupted.finish')}
            />
            <SessionButton
              command={resumeInterruptedSession}
              variant="primary"
              label={t('session.resume')}
            />
          </>
        }
        onClose={onClose}>
        <Text color={colors.textSecondary}>
          {t('session.interrupted.message')}
        </Text>
      </Dialog>
    )
  );
};

/** Shows InterruptedSessionDialog on the first screen until it is dismissed. */
export const InterruptedSessionPrompt = () => {
  const isFocused = useIsFocused();
  const [isDismissed, setIsDismissed] = useState(false);
  return (
    isFocused &&
    !isDismissed && (
      <InterruptedSessionDialog onClose={() => setIsDismissed(true)} />
    )
  );
};
