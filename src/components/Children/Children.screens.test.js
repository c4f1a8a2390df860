import {render, screen} from '@testing-library/react-native';

import App from '~/App';
import {createAbcEvent, createChild, createTrial} from '~testing/factories';
import {createMediaServer} from '~testing/media';
import {advanceTime, pressButton, pressControl} from '~testing/renderSession';
import {seedAccount} from '~testing/seedAccount';
import {createSignedInPlatform} from '~testing/startApp';
import {CHILD, PROGRAM} from '~testing/teaching';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createMediaServer();
});

afterEach(() => {
  jest.useRealTimers();
});

const renderApp = async records => {
  const platform = await createSignedInPlatform();
  await seedAccount(platform, {...PROGRAM, ...records});
  render(<App platform={platform} network={server.createNetwork()} />);
};

it('says "No recent sessions" when the latest days hold only behavior events', async () => {
  await renderApp({
    trial: [createTrial({childId: CHILD.id, localDate: '2026-01-04'})],
    abcEvent: ['2026-01-05', '2026-01-06', '2026-01-07'].map(localDate =>
      createAbcEvent({childId: CHILD.id, sessionId: null, localDate}),
    ),
  });

  expect(await screen.findByText('No recent sessions')).toBeOnTheScreen();
});

it('reloads a child’s history after another child’s card was open', async () => {
  await renderApp({child: [CHILD, createChild({firstName: 'Leo'})]});
  server.addRoute('POST /media', () => ({status: 413}));
  const rejectedPhotoButtons = [
    /^Maya/,
    /^Farm animals/,
    /^Cow/,
    'Edit card',
    'Camera',
    'Save',
    'Back',
    'Children',
  ];
  const cardVisitButtons = [
    /^Leo/,
    'Sync status: Problem',
    'Edit card',
    'Back',
    'Back',
  ];
  for (const name of [...rejectedPhotoButtons, ...cardVisitButtons]) {
    await pressButton(name);
  }

  await pressControl('tab', 'Graphs');
  await advanceTime(1000);

  expect(screen.queryByLabelText(/^Loading/)).toBeNull();
});
