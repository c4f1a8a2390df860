import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

/**
 * Indexes the ended sessions of `sessionType` in `dayAggregates`.
 *
 * @returns {(card) => object[]} A lookup of a card's session aggregates, oldest first, since its `reopenedAt`:
 * {sessionId, localDate, startedAt, endedAt, utcOffsetMin, trialCount, correctCount, independentCorrectCount}.
 */
export const indexCardHistory = (dayAggregates, sessionType = 'teaching') => {
  const sessions = sortBy(
    dayAggregates.flatMap(aggregate =>
      aggregate.sessions
        .filter(session => session.type === sessionType && session.endedAt)
        .map(session => ({...session, localDate: aggregate.localDate})),
    ),
    ['startedAt', 'id'],
  );
  // A session that crosses midnight has counts in more than one day.
  const entriesBySessionId = groupBy(
    dayAggregates.flatMap(aggregate => Object.entries(aggregate.trialCounts)),
    ([sessionId]) => sessionId,
  );
  const sessionsByCardId = new Map();
  for (const session of sessions) {
    for (const [, countsByCardId] of entriesBySessionId[session.id] ?? []) {
      for (const cardId of Object.keys(countsByCardId)) {
        if (!sessionsByCardId.has(cardId)) {
          sessionsByCardId.set(cardId, new Set());
        }
        sessionsByCardId.get(cardId).add(session);
      }
    }
  }

  const createSessionAggregate = (session, cardId) => {
    const dailyCounts = entriesBySessionId[session.id].flatMap(
      ([, countsByCardId]) => countsByCardId[cardId] ?? [],
    );
    return {
      sessionId: session.id,
      localDate: session.localDate,
      startedAt: session.startedAt,
      endedAt: session.endedAt,
      utcOffsetMin: session.utcOffsetMin,
      trialCount: sumBy(dailyCounts, 'trialCount'),
      correctCount: sumBy(dailyCounts, 'correctCount'),
      independentCorrectCount: sumBy(dailyCounts, 'independentCorrectCount'),
    };
  };

  return card =>
    [...(sessionsByCardId.get(card.id) ?? [])]
      .filter(
        session => !card.reopenedAt || session.startedAt > card.reopenedAt,
      )
      .map(session => createSessionAggregate(session, card.id));
};
