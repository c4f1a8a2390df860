import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';

import {filterActiveRecords} from '~/services/program';

export const selectRecordsById = (state, entity) => state.records[entity];

export const selectRecord = (state, entity, id) =>
  state.records[entity][id] ?? null;

const selectChildId = (_state, childId) => childId;

const listActiveRecords = (recordsById, childId) =>
  filterActiveRecords(Object.values(recordsById), {childId});

export const selectChildren = createSelector(
  [state => state.records.child],
  childrenById =>
    Object.values(childrenById).sort((first, second) =>
      first.firstName.localeCompare(second.firstName),
    ),
);

/** Selects a child's skills that are not archived, in order. */
const selectActiveSkills = createSelector(
  [state => state.records.skill, selectChildId],
  listActiveRecords,
);

/** Selects a child's program: each active skill with its active `cards`, both in order. */
export const selectProgram = createSelector(
  [selectActiveSkills, state => state.records.card, selectChildId],
  (skills, cardsById, childId) => {
    const cardsBySkillId = groupBy(
      listActiveRecords(cardsById, childId),
      'skillId',
    );
    return skills.map(skill => ({
      skill,
      cards: cardsBySkillId[skill.id] ?? [],
    }));
  },
);
