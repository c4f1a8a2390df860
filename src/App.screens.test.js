import {fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {openAccountStorage} from '~/store/persistence/deviceStorage';
import {createEventTime} from '~/utils/dates';
import {createFakePlatform} from '~testing/createFakePlatform';
import {createMemoryServer} from '~testing/createMemoryServer';
import {createAbcEvent, createSession, createTrial} from '~testing/factories';
import {pressButton, pressControl} from '~testing/renderSession';
import {seedAccount} from '~testing/seedAccount';
import {createSignedInPlatform, TEST_CREDENTIALS} from '~testing/startApp';
import {CARD, CHILD, PROGRAM} from '~testing/teaching';

import App from './App';

const renderApp = (platform, network = createMemoryServer().createNetwork()) =>
  render(<App platform={platform} network={network} />);

const createPlatformWithHistory = async () => {
  const platform = await createSignedInPlatform();
  const {at, ...day} = createEventTime();
  const session = createSession({
    childId: CHILD.id,
    startedAt: at,
    endedAt: at,
    ...day,
  });
  const eventFields = {childId: CHILD.id, sessionId: session.id, at, ...day};
  await seedAccount(platform, {
    ...PROGRAM,
    session: [session],
    trial: [createTrial({...eventFields, cardId: CARD.id})],
    abcEvent: [createAbcEvent(eventFields)],
  });
  return platform;
};

const OPEN_CHILD = ['button', /^Maya/];
const OPEN_SKILL = ['button', /^Farm animals/];
const button = name => ['button', name];
const tab = name => ['tab', name];

// Each row: the screen, the controls that lead to it from Children, and a text that it shows.
const SCREENS = [
  ['Children', [], 'Choose who you’re teaching today'],
  ['Child Form', [button('Edit Maya')], 'Mastery criteria'],
  ['Settings', [button('Settings')], 'parent@example.com'],
  ['Credits', [button('Settings'), button(/^Credits/)], /^Noto Emoji/],
  ['Sync', [button(/^Sync status/)], 'Sync'],
  ['Program', [OPEN_CHILD], 'Add from library'],
  ['Library', [OPEN_CHILD, button('Add from library')], 'Any level'],
  ['Skill Form', [OPEN_CHILD, button('New skill')], 'Domain'],
  ['Skill Detail', [OPEN_CHILD, OPEN_SKILL], 'Add card'],
  [
    'Card Form',
    [OPEN_CHILD, OPEN_SKILL, button('Add card')],
    'Background color',
  ],
  ['Card List Form', [OPEN_CHILD, OPEN_SKILL, button('Add a list')], 'Save'],
  ['Session setup', [OPEN_CHILD, tab('Session')], 'Start session'],
  [
    'Session',
    [
      OPEN_CHILD,
      tab('Session'),
      button('Start session'),
      button('Got it, let’s start'),
    ],
    'No response',
  ],
  ['Graphs', [OPEN_CHILD, tab('Graphs')], 'Saved graphs'],
  [
    'Graph table',
    [OPEN_CHILD, tab('Graphs'), ['radio', 'Table']],
    '100% · 1 of 1',
  ],
  [
    'Phase lines',
    [OPEN_CHILD, tab('Graphs'), button('Phase lines')],
    'What changed',
  ],
  [
    'Progress report',
    [OPEN_CHILD, tab('Graphs'), button('Progress report')],
    'Share PDF',
  ],
  ['Reports', [OPEN_CHILD, tab('Reports')], 'Cow · Correct'],
];

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe.each([
  ['tablet', {width: 1180, height: 820}],
  ['phone', {width: 390, height: 844}],
])('on a %s', (_device, size) => {
  beforeEach(() => Dimensions.set({window: {...size, scale: 2, fontScale: 1}}));

  it.each(SCREENS)('renders %s', async (_name, controls, expectedText) => {
    renderApp(await createPlatformWithHistory());
    await screen.findByText('Maya');
    for (const [role, name] of controls) {
      await pressControl(role, name);
    }
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('draws the chart once it has a width', async () => {
  renderApp(await createPlatformWithHistory());
  await pressControl(...OPEN_CHILD);
  await pressControl(...tab('Graphs'));
  const chart = await screen.findByRole('img', {
    name: /^Percent independent: 1 point/,
  });
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 600}}});
  fireEvent(chart, 'responderRelease', {nativeEvent: {locationX: 0}});
  expect(screen.getByText('100% · 1 of 1')).toBeOnTheScreen();
});

it('says that a sign-in code has expired', async () => {
  const network = createMemoryServer().createNetwork();
  network.intercept = ({route}) =>
    route === 'POST /auth/code'
      ? {status: 204}
      : {status: 400, data: {error: {code: 'code_expired'}}};
  renderApp(createFakePlatform(), network);
  fireEvent.changeText(
    await screen.findByLabelText('Email'),
    'ann@example.com',
  );
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await pressButton('Sign in');
  expect(
    await screen.findByText('That code has expired. Send a new one.'),
  ).toBeOnTheScreen();
});

it('offers a retry when the records cannot be opened', async () => {
  const platform = await createPlatformWithHistory();
  jest
    .spyOn(
      openAccountStorage(platform, TEST_CREDENTIALS.account.id),
      'getAllKeys',
    )
    .mockRejectedValueOnce(new Error('I/O error'));
  renderApp(platform);
  await pressButton('Retry');
  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

it('recovers from a crash without a blank screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const platform = await createSignedInPlatform();
  const {Image} = platform;
  platform.Image = () => {
    throw new Error('Render failed');
  };
  renderApp(platform);
  await screen.findByText('Something went wrong');
  platform.Image = Image;
  await pressButton('Back to Cardlark');
  expect(await screen.findByText('Add your first child.')).toBeOnTheScreen();
  consoleError.mockRestore();
});
