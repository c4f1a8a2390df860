import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {
  advanceTime,
  pressButton,
  pressControl,
  renderSession,
  renderSessionSetup,
} from '~testing/renderSession';

const DURATION_LABEL = 'Duration in seconds (optional)';

const openSheet = async () => {
  const app = await renderSessionSetup();
  await pressButton('Record behavior');
  return app;
};

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('saves a behavior alone, with the timer’s duration', async () => {
  const {readEvents} = await openSheet();
  await pressControl('radio', 'Crying');
  await advanceTime(20_000);
  await pressButton('Save');
  expect(await readEvents('abcEvent')).toMatchObject([
    {
      sessionId: null,
      antecedent: '',
      behavior: 'Crying',
      consequence: '',
      durationSec: 20,
      intensity: 1,
    },
  ]);
});

const saveBehavior = async () => {
  await pressControl('radio', 'Crying');
  await pressButton('Save');
};

it.each([
  ['in a session', renderSession, 'Behavior'],
  ['outside a session', renderSessionSetup, 'Record behavior'],
])(
  'records the time at which it opened, %s',
  async (_context, renderApp, buttonName) => {
    const {readEvents} = await renderApp();
    const openedAtMs = Date.now();
    await pressButton(buttonName);
    await advanceTime(90_000);

    await saveBehavior();

    const [event] = await readEvents('abcEvent');
    expect(Date.parse(event.at) - openedAtMs).toBeLessThan(1000);
  },
);

it('removes its validation toast when the save succeeds', async () => {
  await renderSession();
  await pressButton('Behavior');
  await pressButton('Save');

  await saveBehavior();

  expect(screen.queryByText(/^Choose a behavior/)).toBeNull();
});

it('saves free text and a typed duration', async () => {
  const {readEvents} = await openSheet();
  await pressControl('radio', 'Crying');
  await pressControl('radio', 'Other');
  fireEvent.changeText(
    screen.getByLabelText('Other: What happened after'),
    'Went  outside ',
  );
  fireEvent.changeText(screen.getByLabelText(DURATION_LABEL), '45');
  await pressButton('Save');
  expect(await readEvents('abcEvent')).toMatchObject([
    {consequence: 'Went outside', durationSec: 45},
  ]);
});

it('needs a behavior', async () => {
  const {readEvents} = await openSheet();
  await pressButton('Save');
  expect(screen.getAllByText(/^Choose a behavior/)[0]).toBeOnTheScreen();
  expect(await readEvents('abcEvent')).toEqual([]);
});

it('asks before discarding a choice', async () => {
  await openSheet();
  await pressControl('radio', 'Crying');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('while it asks before discarding', () => {
  beforeEach(async () => {
    await openSheet();
    await pressControl('radio', 'Crying');
    await pressButton('Close');
  });

  it('presents one native modal', () => {
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('returns to the sheet on Android’s back button', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.getByRole('radio', {name: 'Crying'})).toBeChecked();
  });
});

it('stops the session’s clock while it is open', async () => {
  await renderSession();
  await pressButton('Behavior');
  await advanceTime(30_000);
  await pressButton('Close');
  await advanceTime(2500);
  expect(screen.getByText('0:03 · 0 trials')).toBeOnTheScreen();
});

describe('Manage lists', () => {
  const addItem = async text => {
    await openSheet();
    await pressButton('Manage lists');
    fireEvent.changeText(screen.getByLabelText('New item'), text);
    await pressButton('Add');
  };

  it('adds a chip to the open sheet', async () => {
    await addItem('Biting');
    await pressButton('Close');
    expect(screen.getByRole('radio', {name: 'Biting'})).toBeOnTheScreen();
  });

  it('refuses an item that differs only in case', async () => {
    await addItem(' crying');
    expect(screen.getByText('That’s already in this list.')).toBeOnTheScreen();
  });
});
