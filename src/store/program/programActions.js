import {createCommand} from '~/store/commands';

/** Payload: {childId, librarySkillIds}. Copies the skills that the program lacks, with their cards. */
export const addLibrarySkills = createCommand('program/addLibrarySkills');

/** Payload: {id, childId, ...fields}. Creates the skill or replaces the given fields. */
export const saveSkill = createCommand('program/saveSkill');

/** Payload: the skill's id. */
export const archiveSkill = createCommand('program/archiveSkill');

/** Payload: {skillId, cards}, each card with at least `sdText`. Can reject with CardLimitError. */
export const addCards = createCommand('program/addCards');

/** Payload: the card's id. */
export const archiveCard = createCommand('program/archiveCard');

/** Payload: {cardId, toIndex}, the index among the active cards of its skill. */
export const moveCard = createCommand('program/moveCard');

/** Payload: {cardId, status}. Evaluation skips the card until `resetCardStatus`. */
export const setCardStatus = createCommand('program/setCardStatus');

/** Payload: the card's id. Gives the card the status that its history earns. */
export const resetCardStatus = createCommand('program/resetCardStatus');

/** Payload: the card's id. Returns it to training, where only later sessions count. */
export const reopenCard = createCommand('program/reopenCard');
