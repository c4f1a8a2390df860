import {act, fireEvent, render, screen} from '@testing-library/react-native';

import App from '~/App';
import {openAccountStorage} from '~/store/persistence/deviceStorage';

import {createMemoryServer} from './createMemoryServer';
import {seedAccount} from './seedAccount';
import {createSignedInPlatform, TEST_CREDENTIALS} from './startApp';
import {readStoredEvents} from './startDevice';
import {createFarmProgram} from './startSessionApp';

export const SCORE_LOCK_MS = 250;
const OPTION_LOCK_MS = 800;

/** Presses the last control with `role` and `name`, which is the one in the topmost sheet or dialog. */
export const pressControl = async (role, name) => {
  const controls = await screen.findAllByRole(role, {name});
  // The braces keep `act` from awaiting the handler, which may never finish.
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
};

export const pressButton = name => pressControl('button', name);

/** Needs Jest's fake timers. */
export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Presses a score button or an option, and waits until the next can be pressed. */
export const scoreTrial = async name => {
  await pressButton(name);
  await advanceTime(OPTION_LOCK_MS);
};

/** Renders the app with `program`, on Maya's Session tab. Returns {platform, server, network, storage, readEvents}. */
export const renderSessionSetup = async (program = createFarmProgram()) => {
  const platform = await createSignedInPlatform();
  const server = createMemoryServer();
  const network = server.createNetwork();
  await seedAccount(platform, program);
  render(<App platform={platform} network={network} />);
  await pressButton(/^Maya/);
  await pressControl('tab', 'Session');
  const storage = openAccountStorage(platform, TEST_CREDENTIALS.account.id);
  return {
    platform,
    server,
    network,
    storage,
    readEvents: entity => readStoredEvents(storage, entity),
  };
};

/** Like `renderSessionSetup`, then starts a sequential session. `chooseSetup()` can change the setup first. */
export const renderSession = async (program, chooseSetup) => {
  const app = await renderSessionSetup(program);
  await pressControl('radio', 'Sequential');
  await chooseSetup?.();
  await pressButton('Start session');
  await pressButton('Got it, let’s start');
  await screen.findByRole('button', {name: 'Correct'});
  await advanceTime(OPTION_LOCK_MS);
  return app;
};

export const openSummary = async () => {
  await pressButton('End session');
  await pressButton('End session');
  await screen.findByText('Results by card');
};
