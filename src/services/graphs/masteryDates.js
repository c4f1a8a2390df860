/** Returns a Map from the id of each mastered card in `cards` to the day on which it last became mastered. */
export const getMasteryDates = (cards, aggregates) => {
  const masteredCardIds = new Set(
    cards.filter(card => card.status === 'mastered').map(card => card.id),
  );
  return new Map(
    aggregates.flatMap(({localDate, statusChanges}) =>
      statusChanges
        .filter(
          ({cardId, toStatus}) =>
            toStatus === 'mastered' && masteredCardIds.has(cardId),
        )
        .map(({cardId}) => [cardId, localDate]),
    ),
  );
};
