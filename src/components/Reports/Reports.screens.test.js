import {screen} from '@testing-library/react-native';

import {createEventTime} from '~/utils/dates';
import {createId} from '~/utils/ids';
import {createTrial} from '~testing/factories';
import {
  pressButton,
  pressControl,
  renderSessionSetup,
} from '~testing/renderSession';
import {CARD, CHILD, PROGRAM} from '~testing/teaching';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('offers no new copy of a report that the server is still sending', async () => {
  const time = createEventTime();
  await renderSessionSetup({
    ...PROGRAM,
    child: [{...CHILD, reportRecipients: ['dana@example.com']}],
    trial: [createTrial({childId: CHILD.id, cardId: CARD.id, ...time})],
    reportSend: [
      {
        id: createId(),
        childId: CHILD.id,
        date: time.localDate,
        status: 'pending',
        attempts: 1,
        createdAt: time.at,
      },
    ],
  });
  await pressControl('tab', 'Reports');
  await screen.findByText('By skill');

  await pressButton('Email report');

  expect(
    screen.getByText(/You can email a new copy once it’s sent/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Email this report?')).toBeNull();
});
