import {fireEvent, screen} from '@testing-library/react-native';

import {
  openSummary,
  pressButton,
  pressControl,
  renderSession,
  scoreTrial,
} from '~testing/renderSession';
import {createFarmProgram} from '~testing/startSessionApp';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('says why a card did not count', async () => {
  await renderSession();
  await scoreTrial('Correct');
  await openSummary();
  expect(
    screen.getByText('Didn’t count: 1 of the 3 trials needed'),
  ).toBeOnTheScreen();
});

it('saves the name and notes, and gives the name to the next session', async () => {
  const {readEvents} = await renderSession();
  await openSummary();
  fireEvent.changeText(screen.getByLabelText('Instructor (optional)'), 'Ana');
  fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Tired.');
  await pressButton('Done');
  await pressControl('tab', 'Session');
  await pressButton('Start session');
  expect(await readEvents('session')).toMatchObject([
    {instructorName: 'Ana', notes: 'Tired.'},
    {instructorName: 'Ana', notes: null},
  ]);
});

it('offers to reopen a card that failed its maintenance check', async () => {
  const program = createFarmProgram({
    card: {status: 'mastered', statusChangedAt: '2020-06-01T09:00:00.000Z'},
  });
  const {readEvents} = await renderSession(program, () =>
    pressControl('radio', 'Maintenance · 3 due'),
  );
  await scoreTrial('Incorrect');
  await openSummary();
  expect(await readEvents('statusChange')).toEqual([]);
  await pressButton('Reopen Cow');
  expect(await readEvents('statusChange')).toMatchObject([
    {fromStatus: 'mastered', toStatus: 'in_training'},
  ]);
});

it('says that a prompted answer does not pass a maintenance check', async () => {
  const program = createFarmProgram({
    card: {status: 'mastered', statusChangedAt: '2020-06-01T09:00:00.000Z'},
  });
  await renderSession(program, () =>
    pressControl('radio', 'Maintenance · 3 due'),
  );
  await pressControl('radio', 'Verbal');
  await scoreTrial('Correct · Verbal');
  await openSummary();
  expect(
    screen.getByText(
      'Needs review: under 90%, because only independent answers count',
    ),
  ).toBeOnTheScreen();
});
