import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {useChild} from '~/hooks/useChild';
import {getCriteria} from '~/services/program';
import {summarizeCards} from '~/services/sessionSummary';
import {selectCardHistory} from '~/store/history/historySelectors';
import {selectRecordsById} from '~/store/records/recordsSelectors';

/** Returns `summarizeCards` for the session in `records`, or null until the child's history is loaded. */
export const useCardSummaries = records => {
  const child = useChild();
  const cardsById = useSelector(state => selectRecordsById(state, 'card'));
  const skillsById = useSelector(state => selectRecordsById(state, 'skill'));
  const getSessionAggregates = useSelector(state =>
    selectCardHistory(state, child.id),
  );

  return useMemo(() => {
    // A deleted card or skill is only archived, but discarding a refused one erases it.
    const entries = records.session.cardIds.flatMap(id => {
      const card = cardsById[id];
      const skill = skillsById[card?.skillId];
      return skill ? {card, skill, criteria: getCriteria(child, skill)} : [];
    });
    return (
      getSessionAggregates &&
      summarizeCards({...records, entries, getSessionAggregates})
    );
  }, [cardsById, child, getSessionAggregates, records, skillsById]);
};
