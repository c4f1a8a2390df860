import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, BackHandler, Platform} from 'react-native';

import imageSources from '~/assets/library/imageSources';
import {
  createDeleteChange,
  createUpsertChange,
} from '~/store/persistence/entities';
import {
  advanceTime,
  openSummary,
  pressButton,
  pressControl,
  renderSession,
  renderSessionSetup,
  SCORE_LOCK_MS,
  scoreTrial,
} from '~testing/renderSession';
import {createFarmProgram} from '~testing/startSessionApp';

const SYNC_DELAY_MS = 60_000;

const getInstruction = () => screen.getByText(/^“Find the/);

const getUndoButton = () => screen.getByRole('button', {name: /^Undo/});

const pushRemoteChanges = async (server, changes) => {
  await advanceTime(SYNC_DELAY_MS);
  server.account.push(changes);
  await advanceTime(SYNC_DELAY_MS);
};

const createArchiveChange = card => {
  const time = new Date(Date.now() + 1000).toISOString();
  return createUpsertChange('card', {
    ...card,
    archivedAt: time,
    updatedAt: time,
  });
};

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('a score button', () => {
  it('confirms the stored trial and resets the prompt for the next card', async () => {
    const {platform} = await renderSession();
    await pressControl('radio', 'Verbal');
    await scoreTrial('Correct · Verbal');
    expect(platform.haptics.confirm).toHaveBeenCalledTimes(1);
    expect(getInstruction()).toHaveTextContent('“Find the pig.”');
    expect(screen.getByRole('radio', {name: 'Independent'})).toBeChecked();
  });

  it('records one trial on a double tap', async () => {
    const {readEvents} = await renderSession();
    await pressButton('Correct');
    await advanceTime(200);
    await pressButton('Correct');
    expect(await readEvents('trial')).toHaveLength(1);
  });

  it('shows an error, no confirmation and the same card when the disk is full', async () => {
    const {platform, storage} = await renderSession();
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));
    await scoreTrial('Incorrect');
    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(platform.haptics.confirm).not.toHaveBeenCalled();
    expect(getInstruction()).toHaveTextContent('“Find the cow.”');
  });
});

describe('Undo', () => {
  it('restores the card and its prompt', async () => {
    await renderSession();
    await pressControl('radio', 'Model');
    await scoreTrial('Incorrect');
    await pressButton(/^Undo/);
    expect(getInstruction()).toHaveTextContent('“Find the cow.”');
    expect(screen.getByRole('radio', {name: 'Model'})).toBeChecked();
  });

  it('expires after ten seconds', async () => {
    await renderSession();
    await pressButton('Correct');
    await advanceTime(9999);
    expect(getUndoButton()).toBeEnabled();
    await advanceTime(1000);
    expect(getUndoButton()).toBeDisabled();
  });
});

it.each([
  ['Cow', 'correct'],
  ['Pig', 'incorrect'],
])(
  'scores a touch of %s on the cow’s choice card as %s',
  async (name, result) => {
    const {readEvents} = await renderSession(
      createFarmProgram({skill: {presentation: 'choice'}}),
    );
    await scoreTrial(name);
    expect(await readEvents('trial')).toMatchObject([
      {result, choiceCount: 3, selectedIndex: expect.any(Number)},
    ]);
  },
);

it('shows the answer on request, for one card only', async () => {
  await renderSession();
  await pressButton('Show answer');
  expect(screen.getByText('Answer: Cow')).toBeOnTheScreen();
  await pressButton('Skip');
  expect(screen.queryByText(/^Answer/)).toBeNull();
});

it('selects a prompt for the first correction trial', async () => {
  await renderSession(undefined, () =>
    pressControl('switch', 'Error correction'),
  );
  await scoreTrial('Incorrect');
  expect(getInstruction()).toHaveTextContent('“Find the cow.”');
  expect(screen.getByRole('radio', {name: 'Model'})).toBeChecked();
});

it('says when every card has enough trials', async () => {
  const program = createFarmProgram({
    child: {schedule: {type: 'FR', value: 5}},
  });
  await renderSession({...program, card: program.card.slice(0, 1)});
  await scoreTrial('Correct');
  await scoreTrial('Correct');
  expect(screen.getByText('2 of 3 trials for this card')).toBeOnTheScreen();
  await scoreTrial('Correct');
  expect(screen.getByText('Every card has enough trials')).toBeOnTheScreen();
});

it('offers a typed reinforcer again in the Due banner', async () => {
  await renderSession();
  await pressButton('Reinforcer');
  fireEvent.changeText(screen.getByLabelText('Something else'), ' Tickles ');
  await pressButton('Record');
  await advanceTime(SCORE_LOCK_MS);
  await scoreTrial('Correct');
  expect(screen.getByRole('button', {name: 'Gave Tickles'})).toBeOnTheScreen();
});

it('ignores a tap that follows the closing of a sheet at once', async () => {
  const {readEvents} = await renderSession();
  await pressButton('Reinforcer');
  await pressButton('Bubbles');
  await pressButton('Correct');
  expect(await readEvents('trial')).toEqual([]);
});

it('ignores a prompt tap that follows the closing of a sheet at once', async () => {
  await renderSession();
  await pressButton('Reinforcer');
  await pressButton('Bubbles');
  await pressControl('radio', 'Verbal');
  expect(screen.getByRole('radio', {name: 'Independent'})).toBeChecked();
});

it('ignores a prompt tap that follows the start at once', async () => {
  await renderSessionSetup();
  await pressButton('Start session');
  await pressButton('Got it, let’s start');
  await pressControl('radio', 'Gestural');
  expect(screen.getByRole('radio', {name: 'Independent'})).toBeChecked();
});

it('locks the options for longer than the score buttons', async () => {
  await renderSession(createFarmProgram({skill: {presentation: 'choice'}}));
  await pressButton('Cow');
  await advanceTime(400);
  expect(screen.getByRole('button', {name: 'Pig'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Correct'})).toBeEnabled();
  await advanceTime(400);
  expect(screen.getByRole('button', {name: 'Pig'})).toBeEnabled();
});

it('preloads the next card’s picture', async () => {
  const {platform} = await renderSession();
  expect(platform.preloadImages.mock.calls).toEqual([
    [[imageSources.pig_noto()]],
  ]);
});

it('keeps the screen awake until the session ends', async () => {
  const {platform} = await renderSession();
  expect(platform.keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(platform.keepAwake.deactivate).not.toHaveBeenCalled();
  await openSummary();
  expect(platform.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

it('pauses when the app goes to the background', async () => {
  await renderSession();
  const [, handleChange] = AppState.addEventListener.mock.calls.at(-1);
  await act(async () => handleChange('background'));
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Correct'})).toBeDisabled();
});

it('asks before Android’s back button ends the session', async () => {
  const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSession();
  platformProperty.restore();
  const [, handleBack] = addListener.mock.calls.at(-1);
  act(() => {
    expect(handleBack()).toBe(true);
  });
  expect(screen.getByText('End this session?')).toBeOnTheScreen();
});

it('signs out on a rejected token only after the summary', async () => {
  const {network} = await renderSession();
  network.intercept = () => ({
    status: 401,
    data: {error: {code: 'unauthorized'}},
  });
  await scoreTrial('Correct');
  await advanceTime(SYNC_DELAY_MS);
  await openSummary();
  await advanceTime(SYNC_DELAY_MS);
  await pressButton('Done');
  expect(
    await screen.findByRole('button', {name: 'Send code'}),
  ).toBeOnTheScreen();
});

describe('a change on another device', () => {
  it('moves on from a deleted card', async () => {
    const program = createFarmProgram();
    const {server} = await renderSession(program);
    await pushRemoteChanges(server, [createArchiveChange(program.card[0])]);
    expect(getInstruction()).toHaveTextContent('“Find the pig.”');
  });

  it('can still end a session whose cards were all deleted', async () => {
    const program = createFarmProgram();
    const {server} = await renderSession(program);
    await pushRemoteChanges(server, program.card.map(createArchiveChange));
    expect(screen.getByText('No cards left')).toBeOnTheScreen();
    await openSummary();
  });

  it('leaves the session of a deleted child', async () => {
    const program = createFarmProgram();
    const {server} = await renderSession(program);
    await pushRemoteChanges(server, [
      createDeleteChange('child', program.child[0], new Date().toISOString()),
    ]);
    await pressButton(/^Back to/);
    expect(await screen.findByText(/^Add your first child/)).toBeOnTheScreen();
  });
});
