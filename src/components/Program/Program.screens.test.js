import {fireEvent, render, screen} from '@testing-library/react-native';

import App from '~/App';
import {createCard, createSession, createTrial} from '~testing/factories';
import {pressButton, pressControl} from '~testing/renderSession';
import {seedAccount} from '~testing/seedAccount';
import {createSignedInPlatform, offlineNetwork} from '~testing/startApp';
import {CARD, CHILD, PROGRAM, SKILL} from '~testing/teaching';

const openProgram = async records => {
  const platform = await createSignedInPlatform();
  await seedAccount(platform, records);
  render(<App platform={platform} network={offlineNetwork} />);
  await pressButton(/^Maya/);
};

const openCowMenu = async records => {
  await openProgram(records);
  await pressButton('Farm animals');
  await pressButton('Cow');
};

const createSiblingCard = fields =>
  createCard({childId: CHILD.id, skillId: SKILL.id, sortOrder: 1, ...fields});

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('marks a library skill once it is added', async () => {
  await openProgram({child: [CHILD]});
  await pressButton('Add from library');
  fireEvent.changeText(
    screen.getByLabelText('Search skills and cards'),
    'zoo animal',
  );
  await pressButton('Zoo animals');

  await pressButton('Add 10 cards');

  expect(await screen.findByText('In Maya’s program')).toBeOnTheScreen();
});

it('moves a card without dragging', async () => {
  await openCowMenu({
    ...PROGRAM,
    card: [CARD, createSiblingCard({targetResponse: 'Pig'})],
  });

  await pressButton('Move down');

  expect(await screen.findByText('Card 2 of 2')).toBeOnTheScreen();
});

it('reopens a mastered card after asking', async () => {
  await openCowMenu({...PROGRAM, card: [{...CARD, status: 'mastered'}]});

  await pressButton('Reopen');
  await screen.findByText('Teach “Cow” again?');
  await pressButton('Reopen');

  expect(
    await screen.findByText('2 sessions at 80% to acquire'),
  ).toBeOnTheScreen();
});

it('offers to add cards once the last one is deleted', async () => {
  await openCowMenu(PROGRAM);

  await pressButton('Delete card');
  await pressButton('Delete');

  expect(await screen.findByText(/^Make one with a picture/)).toBeOnTheScreen();
});

it('keeps the toast of a dialog that closes', async () => {
  await openCowMenu(PROGRAM);

  await pressButton('Delete card');
  await pressButton('Delete');

  expect(await screen.findByText('Card deleted')).toBeOnTheScreen();
});

it('applies a skill’s own criteria', async () => {
  await openProgram(PROGRAM);
  await pressButton('Farm animals');
  await pressButton('Edit skill');

  await pressControl('switch', 'Use different criteria for this skill');
  fireEvent.changeText(screen.getByLabelText('Mastered at (% correct)'), '100');
  await pressButton('Save');

  expect(
    await screen.findByText('Goal: mastered at 100% in 3 sessions in a row'),
  ).toBeOnTheScreen();
});

it('adds a pasted list of cards', async () => {
  await openProgram(PROGRAM);
  await pressButton('Farm animals');
  await pressButton('Add a list');

  fireEvent.changeText(
    screen.getByLabelText('Cards, one on each line'),
    'Pig\nHen',
  );
  await pressButton('Save');

  expect(await screen.findByText('All 3')).toBeOnTheScreen();
});

it('reports the pasted cards that it skipped', async () => {
  await openProgram(PROGRAM);
  await pressButton('Farm animals');
  await pressButton('Add a list');

  fireEvent.changeText(
    screen.getByLabelText('Cards, one on each line'),
    'Pig\ncow',
  );
  await pressButton('Save');

  expect(
    await screen.findByText('1 card added. Skipped 1 that was already here.'),
  ).toBeOnTheScreen();
});

it('shows the rest of a long skill on request', async () => {
  const cards = Array.from({length: 32}, (_card, sortOrder) =>
    createSiblingCard({targetResponse: `Word ${sortOrder + 1}`, sortOrder}),
  );
  await openProgram({...PROGRAM, card: cards});
  await pressButton('Farm animals');

  await pressButton('Show 2 more');

  expect(screen.getByText('Word 32')).toBeOnTheScreen();
});

it('keeps Reset to automatic in the menu of an automatic card', async () => {
  await openCowMenu(PROGRAM);

  expect(
    screen.getByRole('button', {name: 'Reset to automatic'}),
  ).toBeDisabled();
});

it('opens the menu of a card that needs review', async () => {
  const session = createSession({childId: CHILD.id, type: 'maintenance'});
  await openProgram({
    ...PROGRAM,
    card: [
      {
        ...CARD,
        status: 'mastered',
        statusChangedAt: '2020-06-01T09:00:00.000Z',
      },
    ],
    session: [session],
    trial: [
      createTrial({
        childId: CHILD.id,
        sessionId: session.id,
        cardId: CARD.id,
        result: 'incorrect',
      }),
    ],
  });

  await pressButton(/^Cow \(Farm animals\) needs review/);
  await pressButton('Reopen');
  await pressButton('Reopen');

  expect(await screen.findByText('Card reopened')).toBeOnTheScreen();
  expect(screen.queryByText('Edit card')).toBeNull();
});

it.each([
  [
    'flags a card with nothing to show',
    'No picture or text for the child to see',
  ],
  ['does not label an action as speech', 'Instruction: (Hand over a toy.)'],
])('%s', async (_name, expectedText) => {
  await openProgram({
    ...PROGRAM,
    card: [createSiblingCard({sdText: '(Hand over a toy.)'})],
  });

  await pressButton('Farm animals');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
