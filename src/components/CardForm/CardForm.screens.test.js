import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {ScrollView, View} from 'react-native';

import App from '~/App';
import {createUpsertChange} from '~/store/persistence/entities';
import {createMediaServer} from '~testing/media';
import {pressButton, pressControl} from '~testing/renderSession';
import {seedAccount} from '~testing/seedAccount';
import {createSignedInPlatform} from '~testing/startApp';
import {CARD, PROGRAM} from '~testing/teaching';

let server;
let platform;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

beforeEach(async () => {
  server = createMediaServer();
  platform = await createSignedInPlatform();
  await seedAccount(platform, PROGRAM);
  render(<App platform={platform} network={server.createNetwork()} />);
  await pressButton(/^Maya/);
  await pressButton(/^Farm animals/);
  await pressButton(/^Cow/);
  await pressButton('Edit card');
});

it('opens Settings from the explanation of denied photo access', async () => {
  platform.permissions.request.mockResolvedValue('denied');
  await pressButton('Photos');
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();

  await pressControl('link', 'Open Settings');

  expect(platform.permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('scrolls the field that a failed Save focuses into view with its message', async () => {
  View.prototype.measureLayout.mockImplementationOnce((_parent, onSuccess) =>
    onSuccess(0, 900),
  );
  const input = screen.getAllByPlaceholderText('#RRGGBB').at(-1);
  fireEvent.changeText(input, '#12');

  await pressButton('Save');
  fireEvent(input, 'focus');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 804});
});

it('asks before discarding a typed web address', async () => {
  await pressButton('Web address');
  fireEvent.changeText(
    screen.getByPlaceholderText('https://example.com/cow.jpg'),
    'https://exa',
  );

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('previews an empty card with an unquoted placeholder', () => {
  fireEvent.changeText(screen.getByLabelText('Instruction'), '');

  expect(screen.getByText('Your card appears here')).toBeOnTheScreen();
});

it('disables Save while a photo is importing', async () => {
  platform.imageResizer.resizeToJpeg.mockReturnValue(new Promise(() => {}));

  await pressButton('Camera');

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it.each([
  ['picture', {imageKey: 'library:lion_noto'}],
  ['response', {targetResponse: 'Lion'}],
])(
  'keeps a %s that another device saved while the form was open',
  async (_name, remoteFields) => {
    const updatedAt = new Date().toISOString();
    await act(async () =>
      server.account.push([
        createUpsertChange('card', {...CARD, ...remoteFields, updatedAt}),
      ]),
    );
    fireEvent.changeText(screen.getByLabelText('Instruction'), 'Who roars?');

    await pressButton('Save');

    await waitFor(() =>
      expect(server.account.listRecords('card')).toMatchObject([
        {sdText: 'Who roars?', ...remoteFields},
      ]),
    );
  },
);

it('is opened from the sync problem of its rejected picture', async () => {
  server.addRoute('POST /media', () => ({status: 413}));
  await pressButton('Camera');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Sync status: Problem');
  expect(screen.getByText(/^It’s too large to send/)).toBeOnTheScreen();

  await pressButton('Edit card');

  expect(screen.getByDisplayValue('Cow')).toBeOnTheScreen();
});
