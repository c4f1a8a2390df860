// ./seed comes first: it registers Babel for src/.
const {factories, seedRecords} = require('./seed');
const {getLibrarySkills} = require('../../src/services/library');
const {readStoredValues, signIn} = require('../support');
const {openChild} = require('./children');
const {waitUntilSynced} = require('./sync');

/** Returns Maya with copies of the library skills named in `skillNames`, as `seedRecords` takes them. */
const createLibraryProgram = (skillNames, childFields) => {
  const child = factories.createChild(childFields);
  const records = {child: [child], skill: [], card: []};
  skillNames.forEach((name, sortOrder) => {
    const {domain, presentation, cards} = getLibrarySkills().find(
      skill => skill.name === name,
    );
    const skill = factories.createSkill({
      childId: child.id,
      name,
      domain,
      presentation,
      sortOrder,
    });
    records.skill.push(skill);
    records.card.push(
      ...cards.map((content, index) =>
        factories.createCard({
          ...content,
          childId: child.id,
          skillId: skill.id,
          sortOrder: index,
        }),
      ),
    );
  });
  return records;
};

/** Starts signed out and ends on Maya's Program, which holds `records`. */
const openSeededProgram = async (page, email, records) => {
  await seedRecords(email, records);
  await signIn(page, email);
  await waitUntilSynced(page);
  await openChild(page, 'Maya');
};

/** Resolves to the stored events in a day's `collection`, such as `trials`, oldest first. */
const readStoredEvents = async (page, collection) =>
  (await readStoredValues(page, 'day/')).flatMap(day => day[collection]);

module.exports = {createLibraryProgram, openSeededProgram, readStoredEvents};
