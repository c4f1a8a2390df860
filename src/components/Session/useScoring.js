import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import {RESULT_ICONS} from '~/common/IconCircle/resultIcons';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {createTrialFields} from '~/services/sessionView';
import {recordTrial, undoTrial} from '~/store/session/sessionActions';
import {resultTones, tones} from '~/theme';

import {useLock} from './useLock';

const DOUBLE_TAP_LOCK_MS = 250;
/** A child's repeated touch comes later than an adult's double tap. */
const OPTION_LOCK_MS = 800;
const UNDO_WINDOW_MS = 10_000;

const getDefaultPrompt = turn => {
  if (turn?.step !== 'prompted') {
    return 'independent';
  }
  if (turn.lastPrompt !== 'independent') {
    return turn.lastPrompt;
  }
  return turn.stimulus.options.length > 0 ? 'gestural' : 'model';
};

/**
 * Scores `turn` with the selected prompt, and undoes the last trial. On mount, each score and `lockScoring()`,
 * `isLocked` holds briefly for the score buttons, and `areOptionsLocked` longer for the child's options.
 * `arePromptsLocked` skips scores, whose second tap cannot land on a prompt.
 */
export const useScoring = (turn, showConfirmation) => {
  const [runRecord, isRecording] = useCommand(recordTrial);
  const [runUndo, isUndoing] = useCommand(undoTrial);
  const [isDebouncing, lockControls] = useLock(DOUBLE_TAP_LOCK_MS);
  const [areOptionsDebouncing, lockOptions] = useLock(OPTION_LOCK_MS);
  const [arePromptsLocked, lockPrompts] = useLock(DOUBLE_TAP_LOCK_MS);
  const [selection, setSelection] = useState(null);
  const [lastTrial, setLastTrial] = useState(null);
  const prompt =
    turn && selection?.turnIndex === turn.index
      ? selection.prompt
      : getDefaultPrompt(turn);

  const selectPrompt = useLatestCallback(level =>
    setSelection({turnIndex: turn.index, prompt: level}),
  );

  const lockScoring = () => {
    lockControls();
    lockOptions();
    lockPrompts();
  };

  const scoreTurn = useLatestCallback(async (result, selectedIndex) => {
    lockControls();
    lockOptions();
    const {isSuccess, result: receipt} = await runRecord(
      createTrialFields(turn, {result, prompt, selectedIndex}),
    );
    if (isSuccess) {
      setLastTrial({
        receipt,
        turnIndex: turn.index,
        undoDeadlineMs: Date.now() + UNDO_WINDOW_MS,
      });
      showConfirmation({
        label: t(`teaching.results.${result}`),
        icon: RESULT_ICONS[result],
        tone: resultTones[result],
      });
    }
  });

  const scoreTouch = useLatestCallback(index =>
    scoreTurn(
      index === turn.stimulus.targetIndex ? 'correct' : 'incorrect',
      index,
    ),
  );

  const undoLastTrial = async () => {
    const {receipt, turnIndex} = lastTrial;
    if ((await runUndo(receipt)).isSuccess) {
      setSelection({turnIndex, prompt: receipt.trial.prompt});
      setLastTrial(null);
      showConfirmation({
        label: t('session.undone'),
        icon: Undo2,
        tone: tones.neutral,
      });
    }
  };

  const isLocked = isDebouncing || isRecording || isUndoing;
  return {
    prompt,
    isLocked,
    arePromptsLocked,
    areOptionsLocked: isLocked || areOptionsDebouncing,
    undoDeadlineMs: lastTrial?.undoDeadlineMs ?? 0,
    lockScoring,
    selectPrompt,
    scoreTurn,
    scoreTouch,
    undoLastTrial,
  };
};
