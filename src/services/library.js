import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import {createLibraryImageKey} from './imageKeys';
import {getCardLabel, hasFace} from './program';
import {createSearch, createSearchKey} from './search';

// The library's JSON files are large, so each is required on first use and not at launch.

export const LIBRARY_LEVELS = [1, 2, 3];

/** The library's word for each search key that it does not use. */
const SEARCH_ALIASES = new Map([
  ['abc', 'letter'],
  ['alphabet', 'letter'],
  ['colour', 'color'],
  ['emotion', 'feeling'],
  ['potty', 'toilet'],
  ['t-shirt', 'shirt'],
  ['tshirt', 'shirt'],
]);

/** Returns the fields of a card record that `libraryCard` defines. */
const toCardContent = libraryCard => ({
  sdText: libraryCard.sdText,
  targetResponse: libraryCard.targetResponse,
  displayText: libraryCard.displayText,
  imageKey: libraryCard.imageRef && createLibraryImageKey(libraryCard.imageRef),
  extraImageKeys: libraryCard.extraImageRefs.map(createLibraryImageKey),
});

const loadSkills = () => require('~/assets/library/skills.json');

/** Returns every library skill with its `cards`, in curriculum order. */
export const getLibrarySkills = once(() => {
  const cardsBySkillId = groupBy(
    require('~/assets/library/cards.json'),
    'skillId',
  );
  return loadSkills().map(skill => ({
    ...skill,
    cards: cardsBySkillId[skill.id].map(toCardContent),
  }));
});

const getSkillsById = once(() => keyBy(getLibrarySkills(), 'id'));

export const getLibrarySkill = id => getSkillsById()[id];

export const getLibraryDomains = once(() =>
  uniq(loadSkills().map(skill => skill.domain)),
);

/** Returns each starter program with its library `skills`. */
export const getStarterPrograms = once(() =>
  require('~/assets/library/starterPrograms.json').map(program => ({
    ...program,
    skills: program.skillIds.map(getLibrarySkill),
  })),
);

const getCardSearch = once(() =>
  createSearch(
    getLibrarySkills().flatMap(skill =>
      skill.cards.map(card => ({
        skill,
        card,
        skillName: skill.name,
        domain: skill.domain,
        sdText: card.sdText,
        targetResponse: card.targetResponse,
        label: hasFace(card) ? getCardLabel(card) : null,
      })),
    ),
    {skillName: 4, label: 3, domain: 2, targetResponse: 1, sdText: 1},
  ),
);

/** Builds a small part of the search index, and returns whether the index is complete. */
export const indexNextLibraryBatch = () => getCardSearch().indexNextBatch();

const listAllSkills = once(() =>
  sortBy(getLibrarySkills(), [
    'level',
    skill => skill.presentation === 'instruction',
  ]).map(skill => ({skill, matchingCards: skill.cards})),
);

const replaceAliases = query =>
  query.replace(
    /\S+/g,
    word => SEARCH_ALIASES.get(createSearchKey(word)) ?? word,
  );

const findSkills = query => {
  if (query.trim() === '') {
    return listAllSkills();
  }
  return Object.values(
    groupBy(getCardSearch()(replaceAliases(query)), 'skill.id'),
  ).map(matches => ({
    skill: matches[0].skill,
    matchingCards: matches.map(({card}) => card),
  }));
};

/**
 * Searches skills and their cards. A null `domain` or `level` matches all.
 *
 * @returns {{skill: object, matchingCards: object[]}[]} Best match first. A blank `query` lists all by level,
 * with the skills that show something before those that are only spoken.
 */
export const searchLibrary = ({query = '', domain = null, level = null}) =>
  findSkills(query).filter(
    ({skill}) =>
      (domain === null || skill.domain === domain) &&
      (level === null || skill.level === level),
  );

const getImagesByLabel = once(
  () =>
    new Map(
      Object.entries(
        groupBy(require('~/assets/library/images.json'), image =>
          createSearchKey(image.label),
        ),
      ),
    ),
);

/** Returns the keys of the library pictures whose whole label is `label`, best first. */
export const findLibraryImageKeys = label =>
  (getImagesByLabel().get(createSearchKey(label)) ?? []).map(image =>
    createLibraryImageKey(image.name),
  );
