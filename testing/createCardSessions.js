import {createSession, createTrial} from './factories';

const TRIAL_FIELDS = {
  '+': {result: 'correct', prompt: 'independent'},
  p: {result: 'correct', prompt: 'verbal'},
  '-': {result: 'incorrect', prompt: 'independent'},
};

/**
 * Returns {session, trial} records for one ended session of `card` per pattern, on consecutive days from 1 June 2020.
 * In a pattern such as "+p-", + is a correct trial, p a prompted correct one and - an error.
 */
export const createCardSessions = (card, patterns, type = 'teaching') => {
  const {childId, id: cardId} = card;
  const sessions = patterns.map((_pattern, index) => {
    const localDate = `2020-06-${String(index + 1).padStart(2, '0')}`;
    return createSession({
      childId,
      type,
      localDate,
      startedAt: `${localDate}T09:00:00.000Z`,
      endedAt: `${localDate}T09:15:00.000Z`,
      cardIds: [cardId],
    });
  });
  const trials = sessions.flatMap(({id, localDate, startedAt}, index) =>
    [...patterns[index]].map(symbol =>
      createTrial({
        childId,
        cardId,
        sessionId: id,
        localDate,
        at: startedAt,
        ...TRIAL_FIELDS[symbol],
      }),
    ),
  );
  return {session: sessions, trial: trials};
};
