import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {useChild} from '~/hooks/useChild';
import {useProgram} from '~/hooks/useProgram';
import {
  getTrialProgress,
  getTurnView,
  getUpcomingStimulus,
  indexSessionCards,
} from '~/services/sessionView';
import {getStimulusImageKeys} from '~/services/stimulus';
import {getLastPromptsKey} from '~/store/session/sessionKeys';
import {selectValue} from '~/store/values/valuesSlice';

/**
 * Derives the current turn (see `getTurnView`), or null if no card is left. It adds the turn's `index`, the card's
 * `progress` and `lastPrompt`, and the `upcomingImageKeys` to preload.
 */
export const useTurn = ({session, trials}, skips) => {
  const child = useChild();
  const program = useProgram();
  const earlierPrompts = useSelector(state =>
    selectValue(state, getLastPromptsKey(child.id)),
  );
  const sessionCards = useMemo(
    () => indexSessionCards(session.cardIds, program),
    [session.cardIds, program],
  );

  return useMemo(() => {
    const options = {session, sessionCards, trials, skips};
    const turn = getTurnView(options);
    if (!turn) {
      return null;
    }
    const {cardId} = turn;
    return {
      ...turn,
      index: trials.length + skips.length,
      progress: getTrialProgress({...options, child, cardId}),
      lastPrompt:
        trials.findLast(trial => trial.cardId === cardId)?.prompt ??
        earlierPrompts?.[cardId],
      upcomingImageKeys: getStimulusImageKeys(
        getUpcomingStimulus(turn, options),
      ),
    };
  }, [child, earlierPrompts, session, sessionCards, skips, trials]);
};
