import countBy from 'lodash/countBy';
import filter from 'lodash/filter';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import {foldText} from '~/utils/text';

import {STATUSES} from './constants';

/** Returns the short name of `card` for lists and reports. */
export const getCardLabel = card =>
  card.displayText ?? card.targetResponse ?? card.sdText;

/** Tells whether `card` has something for the child to look at. */
export const hasFace = card => Boolean(card.imageKey || card.displayText);

export const getCardImageKeys = card =>
  card.imageKey ? [card.imageKey, ...card.extraImageKeys] : [];

export const getCriteria = (child, skill) =>
  skill.criteriaOverride ?? child.criteria;

/** Returns the number of `cards` in each status, zeros included. */
export const countCardsByStatus = cards => {
  const counts = countBy(cards, 'status');
  return Object.fromEntries(
    STATUSES.map(status => [status, counts[status] ?? 0]),
  );
};

/** Returns the skills or cards in `records` that have `properties` and are not archived, in order. */
export const filterActiveRecords = (records, properties) =>
  sortBy(filter(records, {...properties, archivedAt: null}), [
    'sortOrder',
    'id',
  ]);

/** Returns the {skill, cards} entry of `skillId` in `program`, or undefined if the skill is archived or unknown. */
export const findProgramEntry = (program, skillId) =>
  program.find(({skill}) => skill.id === skillId);

/** Returns {domain, entries} in order of first use. Domains that differ only in case or accents are one. */
export const groupProgramByDomain = program =>
  Object.values(groupBy(program, ({skill}) => foldText(skill.domain))).map(
    entries => ({domain: entries[0].skill.domain, entries}),
  );
