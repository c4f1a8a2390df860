import sortBy from 'lodash/sortBy';

import {t} from '~/localization';

import {isHigherStatus} from './mastery';
import {getCardLabel} from './program';

/** Archived records keep their labels. One that has not been pulled yet gets a generic label. */
const getCardFields = (cardId, {skillsById, cardsById}) => {
  const card = cardsById[cardId];
  return {
    cardLabel: card ? getCardLabel(card) : t('teaching.unknownCard'),
    skillId: card?.skillId ?? null,
    skillName: skillsById[card?.skillId]?.name ?? t('teaching.unknownSkill'),
  };
};

/**
 * Offline devices each log a card's promotion from the status that they last saw.
 * Omits an automatic change whose `fromStatus` is not the card's previous listed `toStatus`, unless it goes higher.
 */
const omitStaleChanges = statusChanges => {
  const statusesByCardId = new Map();
  return sortBy(statusChanges, 'at').filter(
    ({cardId, fromStatus, toStatus, setBy}) => {
      const listedStatus = statusesByCardId.get(cardId) ?? fromStatus;
      const isStale =
        fromStatus !== listedStatus && !isHigherStatus(toStatus, listedStatus);
      if (setBy === 'auto' && isStale) {
        return false;
      }
      statusesByCardId.set(cardId, toStatus);
      return true;
    },
  );
};

export const isDemotion = ({fromStatus, toStatus}) =>
  isHigherStatus(fromStatus, toStatus);

/**
 * Lists the sessions and events of `day`, oldest first. Each item is its record plus `entity`.
 * A session also has `at`, its start. A trial or status change also has `cardLabel`, `skillId` and `skillName`.
 *
 * @param {{skillsById: object, cardsById: object}} program Every skill and card, archived ones included.
 */
export const listDayEvents = (day, program) => {
  const labelRecords = (entity, records) =>
    records.map(record => ({
      ...record,
      entity,
      at: record.at ?? record.startedAt,
      ...(record.cardId && getCardFields(record.cardId, program)),
    }));

  // The sort is stable, so at equal times a cause precedes its effect.
  return sortBy(
    [
      ...labelRecords('session', day.sessions),
      ...labelRecords('trial', day.trials),
      ...labelRecords('reinforcementEvent', day.reinforcementEvents),
      ...labelRecords('abcEvent', day.abcEvents),
      ...labelRecords('statusChange', omitStaleChanges(day.statusChanges)),
    ],
    'at',
  );
};
