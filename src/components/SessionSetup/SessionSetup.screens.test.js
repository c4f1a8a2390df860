import {screen} from '@testing-library/react-native';

import {pressControl, renderSessionSetup} from '~testing/renderSession';
import {createFarmProgram} from '~testing/startSessionApp';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('keeps the session type when its tab is pressed again', async () => {
  await renderSessionSetup();
  await pressControl('radio', 'Maintenance');
  await pressControl('tab', 'Session');
  expect(screen.getByRole('radio', {name: 'Maintenance'})).toBeChecked();
});

it.each([
  ['not_started', 'No mastered cards to check yet.'],
  ['mastered', 'Nothing is due. Choose cards to check them anyway.'],
])('says why maintenance selects no %s card', async (status, expectedText) => {
  await renderSessionSetup(
    createFarmProgram({
      card: {status, statusChangedAt: new Date().toISOString()},
    }),
  );
  await pressControl('radio', 'Maintenance');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
