import {useNavigation} from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import Play from 'lucide-react-native/icons/play';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {Text} from '~/common/Text/Text';
import {InterruptedSessionDialog} from '~/components/Session/InterruptedSessionDialog';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {openSession} from '~/navigation/sessionNavigation';
import {getCriteria} from '~/services/program';
import {MAX_SESSION_CARD_COUNT} from '~/services/sessionSetup';
import {selectDeviceId} from '~/store/auth/authSlice';
import {startSession} from '~/store/session/sessionActions';
import {HAS_SEEN_TRIAL_GUIDE_KEY} from '~/store/session/sessionKeys';
import {selectActiveSession} from '~/store/session/sessionSelectors';
import {selectValue} from '~/store/values/valuesSlice';

import {styles} from './styles';
import {TrialGuide} from './TrialGuide';

const getSelectionProblem = (cardCount, {skills, isNothingDue}) => {
  if (cardCount > MAX_SESSION_CARD_COUNT) {
    return t('sessionSetup.tooManyCards', {max: MAX_SESSION_CARD_COUNT});
  }
  if (cardCount > 0) {
    return null;
  }
  if (skills.length === 0) {
    return t('sessionSetup.nothingToSelect');
  }
  return t(
    isNothingDue ? 'sessionSetup.nothingDue' : 'sessionSetup.nothingSelected',
  );
};

const formatPlan = ({child, sessionType, skills, cardCount}) => {
  const trialCount = sumBy(
    skills,
    ({skill, selectedCards}) =>
      selectedCards.length * getCriteria(child, skill).minTrialsPerSession,
  );
  return t(
    sessionType === 'teaching'
      ? 'sessionSetup.plan'
      : 'sessionSetup.planWithoutMastery',
    {
      cards: t('teaching.cardCount', {count: cardCount}),
      trials: t('teaching.trialCount', {count: trialCount}),
    },
  );
};

/** Starts the session that `setup` describes. An unfinished session, or else the unseen guide, comes first. */
export const StartPanel = ({sessionType, setup}) => {
  const navigation = useNavigation();
  const child = useChild();
  const deviceId = useSelector(selectDeviceId);
  const activeSession = useSelector(selectActiveSession);
  const hasSeenGuide = useSelector(state =>
    selectValue(state, HAS_SEEN_TRIAL_GUIDE_KEY),
  );
  const [runStart, isStarting] = useCommand(startSession);
  const [dialog, setDialog] = useState(null);
  const {skills, selection, options} = setup;
  const cardIds = skills.flatMap(({selectedCards}) =>
    selectedCards.map(card => card.id),
  );
  const problem = getSelectionProblem(cardIds.length, setup);

  const beginSession = async () => {
    const {isSuccess, result} = await runStart({
      childId: child.id,
      deviceId,
      type: sessionType,
      cardIds,
      selection: sessionType === 'maintenance' ? null : selection,
      ...options,
    });
    if (isSuccess) {
      openSession(navigation, result);
    }
  };
  const requestStart = () => {
    if (activeSession) {
      setDialog('interrupted');
    } else if (hasSeenGuide) {
      beginSession();
    } else {
      setDialog('guide');
    }
  };

  return (
    <View style={styles.field}>
      <Text variant="caption" style={styles.centered}>
        {problem ??
          formatPlan({child, sessionType, skills, cardCount: cardIds.length})}
      </Text>
      <Button
        variant="primary"
        icon={Play}
        label={t('sessionSetup.start')}
        disabled={problem !== null}
        isLoading={isStarting}
        style={styles.start}
        onPress={requestStart}
      />
      {dialog === 'interrupted' && (
        <InterruptedSessionDialog onClose={() => setDialog(null)} />
      )}
      {dialog === 'guide' && (
        <TrialGuide
          confirmLabel={t('sessionSetup.guide.start')}
          onConfirm={beginSession}
          onClose={() => setDialog(null)}
        />
      )}
    </View>
  );
};
