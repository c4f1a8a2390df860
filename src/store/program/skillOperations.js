import {DEFAULT_CHOICE_COUNT} from '~/services/constants';
import {getLibrarySkill} from '~/services/library';
import {filterActiveRecords} from '~/services/program';
import {getNextSortOrder} from '~/services/sortOrder';
import {createId} from '~/utils/ids';

import {appendCards} from './cardOperations';

const listChildSkills = (transaction, childId) =>
  filterActiveRecords(transaction.listRecords('skill'), {childId});

/** Merges `fields` into the skill `fields.id`, or appends it to the program of `fields.childId`. */
export const storeSkill = (transaction, fields) =>
  transaction.save('skill', {
    description: null,
    criteriaOverride: null,
    sourceLibraryId: null,
    choiceCount: DEFAULT_CHOICE_COUNT,
    sortOrder: getNextSortOrder(listChildSkills(transaction, fields.childId)),
    archivedAt: null,
    ...transaction.getRecord('skill', fields.id),
    ...fields,
  });

const copyLibrarySkill = async (transaction, childId, librarySkillId) => {
  const {name, domain, description, presentation, cards} =
    getLibrarySkill(librarySkillId);
  const skill = await storeSkill(transaction, {
    id: createId(),
    childId,
    name,
    domain,
    description,
    presentation,
    sourceLibraryId: librarySkillId,
  });
  await appendCards(transaction, {skillId: skill.id, cards});
};

export const copyLibrarySkills = async (
  transaction,
  {childId, librarySkillIds},
) => {
  for (const librarySkillId of librarySkillIds) {
    const isInProgram = listChildSkills(transaction, childId).some(
      skill => skill.sourceLibraryId === librarySkillId,
    );
    if (!isInProgram) {
      await copyLibrarySkill(transaction, childId, librarySkillId);
    }
  }
};
