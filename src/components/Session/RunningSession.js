import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import {useMemo, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import {CommandDialog} from '~/common/Overlay/CommandDialog';
import {AbcSheet} from '~/components/AbcSheet/AbcSheet';
import {useAndroidBack} from '~/hooks/useAndroidBack';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {getSessionFeedback} from '~/services/sessionView';
import {
  endSession,
  recordAbcEvent,
  recordReinforcer,
  skipCard,
} from '~/store/session/sessionActions';
import {tones} from '~/theme';

import {ActionButtons} from './ActionButtons';
import {FeedbackBanner} from './FeedbackBanner';
import {InstructionRow} from './InstructionRow';
import {PicturePreloader} from './PicturePreloader';
import {PromptSelector} from './PromptSelector';
import {ReinforcerSheet} from './ReinforcerSheet';
import {SessionFrame} from './SessionFrame';
import {SessionStatus} from './SessionStatus';
import {Stage} from './Stage';
import {EndButton, PauseButton, UndoButton} from './TopBarButtons';
import {TrialProgress} from './TrialProgress';
import {useConfirmation} from './useConfirmation';
import {useKeepAwake} from './useKeepAwake';
import {usePause} from './usePause';
import {useScoring} from './useScoring';
import {useTurn} from './useTurn';

const EndDialog = ({isEarly, onCancel}) => (
  <CommandDialog
    title={t('session.endTitle')}
    message={t(isEarly ? 'session.endEarlyMessage' : 'session.endMessage')}
    confirmLabel={t('session.end')}
    cancelLabel={t('session.keepGoing')}
    command={endSession}
    onCancel={onCancel}
  />
);

/** A tap renders this several times: locked, stored, confirmed and unlocked. Stable handlers let its memoized parts skip those renders. */
export const RunningSession = ({records, skips}) => {
  const {session, trials} = records;
  const turn = useTurn(records, skips);
  const feedback = useMemo(() => getSessionFeedback(records), [records]);
  const [confirmation, showConfirmation] = useConfirmation();
  const scoring = useScoring(turn, showConfirmation);
  const [isPaused, setPaused] = usePause(session);
  const [runSkip] = useCommand(skipCard);
  const [runRecordReinforcer] = useCommand(recordReinforcer);
  const [runRecordBehavior] = useCommand(recordAbcEvent);
  const [overlay, setOverlay] = useState(null);
  const isIdle = isPaused || !turn;
  const trialProgress = useMemo(
    () => turn && <TrialProgress progress={turn.progress} />,
    [turn],
  );

  // The second tap of a double tap lands on whatever the first one uncovered, and must not score or select a prompt.
  const closeOverlay = () => {
    scoring.lockScoring();
    setOverlay(null);
  };
  const resumeSession = useLatestCallback(() => {
    scoring.lockScoring();
    setPaused(false);
  });
  const pauseSession = useLatestCallback(() => setPaused(true));
  const skipTurn = useLatestCallback(() => runSkip(turn.cardId));
  const confirmEnd = useLatestCallback(() => setOverlay({type: 'end'}));
  const openReinforcers = useLatestCallback(() =>
    setOverlay({type: 'reinforcer'}),
  );
  const openBehavior = useLatestCallback(() => {
    setOverlay({type: 'behavior', wasPaused: isPaused});
    setPaused(true);
  });
  const closeBehavior = () => {
    closeOverlay();
    setPaused(overlay.wasPaused);
  };
  const saveReinforcer = useLatestCallback(async text => {
    const outcome = await runRecordReinforcer(text);
    if (outcome.isSuccess) {
      closeOverlay();
      showConfirmation({label: text, icon: Gift, tone: tones.amber});
    }
    return outcome;
  });
  const saveBehavior = async (values, timeMs) => {
    const outcome = await runRecordBehavior({
      ...values,
      timeMs,
      childId: session.childId,
      isInSession: true,
    });
    if (outcome.isSuccess) {
      showConfirmation({label: values.behavior, icon: Flag, tone: tones.blue});
    }
    return outcome;
  };

  useKeepAwake();
  useAndroidBack(confirmEnd);

  return (
    <>
      <SessionFrame
        leading={
          <>
            <EndButton
              isComplete={turn?.progress.isComplete}
              onPress={confirmEnd}
            />
            <SessionStatus
              session={session}
              trialCount={trials.length}
              confirmation={confirmation}
            />
          </>
        }
        trailing={
          <>
            <UndoButton
              deadlineMs={scoring.undoDeadlineMs}
              isDisabled={scoring.isLocked}
              onPress={scoring.undoLastTrial}
            />
            <PauseButton isDisabled={isPaused} onPress={pauseSession} />
          </>
        }
        banner={
          feedback && (
            <FeedbackBanner
              feedback={feedback}
              session={session}
              onRepeat={saveReinforcer}
              onChoose={openReinforcers}
            />
          )
        }
        progress={trialProgress}
        stage={
          <Stage
            turn={turn}
            isPaused={isPaused}
            isLocked={scoring.areOptionsLocked}
            onSelect={scoring.scoreTouch}
            onResume={resumeSession}
          />
        }
        renderInstruction={progress =>
          turn && (
            <InstructionRow turn={turn} isDisabled={isPaused} onSkip={skipTurn}>
              {progress}
            </InstructionRow>
          )
        }>
        <PromptSelector
          isBaseline={session.type === 'baseline'}
          prompt={scoring.prompt}
          lastPrompt={turn?.lastPrompt}
          isDisabled={isIdle || scoring.arePromptsLocked}
          onChange={scoring.selectPrompt}
        />
        <ActionButtons
          prompt={scoring.prompt}
          isScoringDisabled={isIdle || scoring.isLocked}
          onScore={scoring.scoreTurn}
          onBehavior={openBehavior}
          onReinforcer={openReinforcers}
        />
      </SessionFrame>
      {turn?.upcomingImageKeys.map((imageKey, index) => (
        <PicturePreloader key={index} imageKey={imageKey} />
      ))}
      {overlay?.type === 'end' && (
        <EndDialog
          isEarly={
            session.type === 'teaching' && turn?.progress.isComplete === false
          }
          onCancel={closeOverlay}
        />
      )}
      {overlay?.type === 'reinforcer' && (
        <ReinforcerSheet onRecord={saveReinforcer} onClose={closeOverlay} />
      )}
      {overlay?.type === 'behavior' && (
        <AbcSheet onSave={saveBehavior} onClose={closeBehavior} />
      )}
    </>
  );
};
