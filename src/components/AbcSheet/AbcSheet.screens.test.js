import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  pressControl,
  renderSession,
  renderSessionSetup,
} from '~testing/renderSession';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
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
