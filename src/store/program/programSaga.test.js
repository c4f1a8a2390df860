import {getLibrarySkill, getStarterPrograms} from '~/services/library';
import {saveCardWithImages} from '~/store/media/mediaSlice';
import {selectProgram, selectRecord} from '~/store/records/recordsSelectors';
import {createCardSessions} from '~testing/createCardSessions';
import {createCard, createChild, createSkill} from '~testing/factories';
import {seedAccount} from '~testing/seedAccount';
import {createSignedInPlatform, startApp} from '~testing/startApp';

import {CardLimitError} from './cardOperations';
import * as commands from './programActions';

const FARM_ANIMALS = 'naming-farm-animals';

const child = createChild();
const skill = createSkill({childId: child.id});
const [cow, pig, hen] = ['Cow', 'Pig', 'Hen'].map((targetResponse, index) =>
  createCard({
    childId: child.id,
    skillId: skill.id,
    targetResponse,
    sortOrder: 1024 * (index + 1),
  }),
);

const startWithRecords = async (records = {}) => {
  const platform = await createSignedInPlatform();
  await seedAccount(platform, {child: [child], ...records});
  const {store} = await startApp({platform});
  return {
    dispatch: store.dispatch,
    getProgram: () => selectProgram(store.getState(), child.id),
    getCard: id => selectRecord(store.getState(), 'card', id),
  };
};

const startWithSkill = records =>
  startWithRecords({skill: [skill], card: [cow, pig, hen], ...records});

const addSkills = (...librarySkillIds) =>
  commands.addLibrarySkills({childId: child.id, librarySkillIds});

const listAnswers = ({cards}) => cards.map(card => card.targetResponse);

describe('library skills', () => {
  test('are copied with their cards, white and not started', async () => {
    const {dispatch, getProgram} = await startWithRecords();

    await dispatch(addSkills(FARM_ANIMALS));

    expect(getProgram()).toMatchObject([
      {
        skill: {name: 'Farm animals', sourceLibraryId: FARM_ANIMALS},
        cards: Array(10).fill({
          status: 'not_started',
          bgColor: '#FFFFFF',
          textColor: '#12203A',
        }),
      },
    ]);
  });

  test('are not copied twice', async () => {
    const {dispatch, getProgram} = await startWithRecords();

    await dispatch(addSkills(FARM_ANIMALS));
    await dispatch(addSkills(FARM_ANIMALS));

    expect(getProgram()).toHaveLength(1);
  });

  test('are copied unchanged after an edited copy was deleted', async () => {
    const {dispatch, getProgram} = await startWithRecords();
    const libraryAnswers = listAnswers(getLibrarySkill(FARM_ANIMALS));
    await dispatch(addSkills(FARM_ANIMALS));
    const [copy] = getProgram();
    await dispatch(
      saveCardWithImages({id: copy.cards[0].id, targetResponse: 'Moo'}),
    );
    await dispatch(commands.archiveSkill(copy.skill.id));

    await dispatch(addSkills(FARM_ANIMALS));

    expect(getProgram().map(listAnswers)).toEqual([libraryAnswers]);
  });

  test.each(getStarterPrograms())(
    'of the starter program $name are added in order',
    async ({skillIds}) => {
      const {dispatch, getProgram} = await startWithRecords();

      await dispatch(addSkills(...skillIds));

      expect(getProgram().map(entry => entry.skill.sourceLibraryId)).toEqual(
        skillIds,
      );
    },
  );
});

describe('cards', () => {
  const addCards = cardCount =>
    commands.addCards({
      skillId: skill.id,
      cards: Array(cardCount).fill({sdText: 'Clap'}),
    });

  test('a new card goes last', async () => {
    const {dispatch, getProgram} = await startWithSkill();
    const {id} = createCard();

    await dispatch(
      saveCardWithImages({
        id,
        skillId: skill.id,
        sdText: 'Say it',
        targetResponse: 'Ant',
      }),
    );

    expect(listAnswers(getProgram()[0])).toEqual(['Cow', 'Pig', 'Hen', 'Ant']);
  });

  test('an edit keeps the fields that it does not name', async () => {
    const {dispatch, getCard} = await startWithSkill({
      card: [{...cow, status: 'acquired'}],
    });

    await dispatch(saveCardWithImages({id: cow.id, sdText: 'Who is this?'}));

    expect(getCard(cow.id)).toMatchObject({
      sdText: 'Who is this?',
      status: 'acquired',
    });
  });

  test('a skill takes 300 cards', async () => {
    const {dispatch, getProgram} = await startWithSkill({card: []});

    await dispatch(addCards(300));

    expect(getProgram()[0].cards).toHaveLength(300);
  });

  test('a list past the limit adds nothing', async () => {
    const {dispatch, getProgram} = await startWithSkill();

    await expect(dispatch(addCards(298))).rejects.toThrow(CardLimitError);

    expect(getProgram()[0].cards).toHaveLength(3);
  });

  test('a deleted card leaves the program and keeps its label', async () => {
    const {dispatch, getProgram, getCard} = await startWithSkill();

    await dispatch(commands.archiveCard(pig.id));

    expect(listAnswers(getProgram()[0])).toEqual(['Cow', 'Hen']);
    expect(getCard(pig.id).targetResponse).toBe('Pig');
  });

  test('deleting a card that is no longer stored writes nothing', async () => {
    const {dispatch} = await startWithSkill({card: []});

    await expect(dispatch(commands.archiveCard(pig.id))).rejects.toThrow(
      'Cannot save a card without an id.',
    );
  });

  test('a move leaves the other cards unwritten', async () => {
    const {dispatch, getProgram, getCard} = await startWithSkill();
    const storedPig = getCard(pig.id);

    await dispatch(commands.moveCard({cardId: hen.id, toIndex: 1}));

    expect(listAnswers(getProgram()[0])).toEqual(['Cow', 'Hen', 'Pig']);
    expect(getCard(pig.id)).toBe(storedPig);
  });
});

describe('status', () => {
  const startWithMasteredCow = patterns =>
    startWithSkill({
      card: [{...cow, status: 'mastered', statusSetBy: 'manual'}],
      ...createCardSessions(cow, patterns),
    });

  test('a manual status is logged as set by a person', async () => {
    const {dispatch, getCard} = await startWithSkill();

    const statusChange = await dispatch(
      commands.setCardStatus({cardId: cow.id, status: 'mastered'}),
    );

    expect(getCard(cow.id)).toMatchObject({
      status: 'mastered',
      statusSetBy: 'manual',
    });
    expect(statusChange).toMatchObject({
      fromStatus: 'not_started',
      toStatus: 'mastered',
      setBy: 'manual',
    });
  });

  test.each([
    [[], 'not_started'],
    [['+--'], 'in_training'],
    [['+++', '+++'], 'acquired'],
    [['+++', '+++', '+++'], 'mastered'],
  ])('a reset after sessions %j gives %s', async (patterns, status) => {
    const {dispatch, getCard} = await startWithMasteredCow(patterns);

    await dispatch(commands.resetCardStatus(cow.id));

    expect(getCard(cow.id)).toMatchObject({status, statusSetBy: 'auto'});
  });

  test('reopening returns a card to automatic training', async () => {
    const {dispatch, getCard} = await startWithMasteredCow([]);

    await dispatch(commands.reopenCard(cow.id));

    expect(getCard(cow.id)).toMatchObject({
      status: 'in_training',
      statusSetBy: 'auto',
    });
  });

  test('sessions before a reopening no longer count', async () => {
    const {dispatch, getCard} = await startWithMasteredCow([
      '+++',
      '+++',
      '+++',
    ]);
    await dispatch(commands.reopenCard(cow.id));

    await dispatch(commands.resetCardStatus(cow.id));

    expect(getCard(cow.id).status).toBe('not_started');
  });
});
