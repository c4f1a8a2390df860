import {useMemo} from 'react';

import {useChild} from '~/hooks/useChild';
import {useFocusedSelector} from '~/hooks/useFocusedSelector';
import {useToday} from '~/hooks/useToday';
import {formatCardProgress} from '~/localization/formatCardProgress';
import {getCardProgress} from '~/services/cardProgress';
import {listMaintenanceStates} from '~/services/maintenance';
import {getCriteria, hasFace} from '~/services/program';
import {
  selectAggregates,
  selectCardHistory,
} from '~/store/history/historySelectors';

/** Returns {card, progressText, isReviewNeeded, isFaceMissing} for each of `cards`. `progressText` is null until the history is loaded. */
export const useCardItems = (skill, cards) => {
  const child = useChild();
  const today = useToday();
  const aggregates = useFocusedSelector(state =>
    selectAggregates(state, child.id),
  );
  const getSessionAggregates = useFocusedSelector(state =>
    selectCardHistory(state, child.id),
  );

  return useMemo(() => {
    const criteria = getCriteria(child, skill);
    const maintenanceStates = listMaintenanceStates({
      child,
      program: [{skill, cards}],
      aggregates: aggregates ?? [],
      today,
    });
    return cards.map(card => ({
      card,
      progressText:
        getSessionAggregates &&
        formatCardProgress(
          getCardProgress({
            card,
            criteria,
            sessionAggregates: getSessionAggregates(card),
          }),
        ),
      isFaceMissing: skill.presentation !== 'instruction' && !hasFace(card),
      isReviewNeeded: maintenanceStates.some(
        state => state.card === card && state.type === 'needs_review',
      ),
    }));
  }, [aggregates, cards, child, getSessionAggregates, skill, today]);
};
