import {fireEvent, render, screen} from '@testing-library/react-native';

import App from '~/App';
import {createMemoryServer} from '~testing/createMemoryServer';
import {pressButton} from '~testing/renderSession';
import {seedAccount} from '~testing/seedAccount';
import {createSignedInPlatform} from '~testing/startApp';
import {PROGRAM} from '~testing/teaching';

const openSettings = async network => {
  const platform = await createSignedInPlatform();
  await seedAccount(platform, PROGRAM);
  render(<App platform={platform} network={network} />);
  await screen.findByText('Maya');
  await pressButton('Settings');
};

const createOfflineNetwork = () =>
  Object.assign(createMemoryServer().createNetwork(), {isOnline: false});

const confirmDeletion = async text => {
  await pressButton(/^Delete account/);
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  await pressButton('Delete everything');
};

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('warns of unsent changes before signing out', async () => {
  await openSettings(createOfflineNetwork());
  await pressButton('Sign out');
  expect(screen.getByText('1 change hasn’t been sent yet')).toBeOnTheScreen();
});

it('deletes the account once the word is typed, in any case', async () => {
  const server = createMemoryServer();
  await openSettings(server.createNetwork());
  await confirmDeletion(' delete ');
  await screen.findByRole('button', {name: 'Send code'});
  expect(server.account.isDeleted).toBe(true);
});

it('keeps the account without the word', async () => {
  const server = createMemoryServer();
  await openSettings(server.createNetwork());
  await confirmDeletion('');
  await screen.findByText('Type the word DELETE.');
  expect(server.account.isDeleted).toBe(false);
});

it('says that deleting needs a connection', async () => {
  await openSettings(createOfflineNetwork());
  await confirmDeletion('DELETE');
  expect(
    await screen.findByText(/^We couldn’t confirm the deletion/),
  ).toBeOnTheScreen();
});
