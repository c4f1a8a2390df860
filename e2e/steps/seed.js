// dev/demo comes first: it registers Babel for src/ and testing/.
const {loadDemoAccount, openAccount, pushChanges} = require('../../dev/demo');
const {shiftLocalDate} = require('../../src/services/dateRange');
const {createUpsertChange} = require('../../src/store/persistence/entities');
const {toLocalDate} = require('../../src/utils/dates');
const factories = require('../../testing/factories');
const {API_URL, MAILBOX_URL} = require('../support/addresses');

const SERVER_URLS = {apiUrl: API_URL, mailboxUrl: MAILBOX_URL};

/** Pushes a generated history to the account of `email`. `options` are those of `generateHistory`. */
const seedHistory = (email, options) =>
  loadDemoAccount({...SERVER_URLS, email, ...options});

/** Pushes `recordsByEntity`, such as {child: [...], trial: [...]}, to the account of `email`. */
const seedRecords = async (email, recordsByEntity) => {
  const {http} = await openAccount({...SERVER_URLS, email});
  const updatedAt = new Date().toISOString();
  await pushChanges(
    http,
    Object.entries(recordsByEntity).flatMap(([entity, records]) =>
      records.map(record => createUpsertChange(entity, {...record, updatedAt})),
    ),
  );
};

const getPastDate = daysAgo =>
  shiftLocalDate(toLocalDate(new Date()), -daysAgo);

/** Returns an event's time fields for `offsetSec` after 09:00 UTC on `localDate`. */
const createSeedTime = (localDate, offsetSec = 0) => ({
  at: new Date(
    Date.parse(`${localDate}T09:00:00Z`) + offsetSec * 1000,
  ).toISOString(),
  localDate,
  utcOffsetMin: 0,
});

/** Returns Maya with the skill "Farm animals" and its card "Cow", as `seedRecords` takes them. */
const createProgramRecords = childFields => {
  const child = factories.createChild(childFields);
  const skill = factories.createSkill({childId: child.id});
  const card = factories.createCard({childId: child.id, skillId: skill.id});
  return {child: [child], skill: [skill], card: [card], session: [], trial: []};
};

/** Adds to `records` an ended session on `localDate`, with one trial of the card for each entry of `trialFields`. */
const addSessionRecords = (records, localDate, trialFields) => {
  const [{id: cardId, childId}] = records.card;
  const session = factories.createSession({
    childId,
    localDate,
    cardIds: [cardId],
    startedAt: createSeedTime(localDate).at,
    endedAt: createSeedTime(localDate, trialFields.length + 1).at,
  });
  records.session.push(session);
  records.trial.push(
    ...trialFields.map((fields, index) =>
      factories.createTrial({
        childId,
        cardId,
        sessionId: session.id,
        ...createSeedTime(localDate, index + 1),
        ...fields,
      }),
    ),
  );
  return session;
};

module.exports = {
  addSessionRecords,
  createProgramRecords,
  createSeedTime,
  factories,
  getPastDate,
  seedHistory,
  seedRecords,
};
