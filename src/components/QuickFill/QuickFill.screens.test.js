import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton, pressControl, renderSession} from '~testing/renderSession';

const DISCARD_TITLE = 'Discard your changes?';

const fillField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(async () => {
  jest.useFakeTimers();
  await renderSession();
  await pressButton('Reinforcer');
});

afterEach(() => {
  jest.useRealTimers();
});

describe('the Reinforcer sheet', () => {
  it('keeps typed text when the discard is cancelled', async () => {
    fillField('Something else', 'Sticker');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Sticker')).toBeOnTheScreen();
  });

  it('closes without confirmation when nothing is typed', async () => {
    await pressButton('Close');

    expect(screen.queryByRole('button', {name: 'Close'})).toBeNull();
  });
});

describe('Manage lists', () => {
  beforeEach(() => pressButton('Manage lists'));

  it('asks before discarding a new item', async () => {
    fillField('New item', 'Sticker');

    await pressButton('Close');

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  it('asks before discarding a new name', async () => {
    await pressButton('Rename Bubbles');
    fillField('New name', 'Big bubbles');

    await pressButton('Close');

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  it('opens another list once the discard is confirmed', async () => {
    fillField('New item', 'Sticker');

    await pressControl('radio', 'Behavior');
    await pressButton('Discard');

    expect(screen.getByText('Crying')).toBeOnTheScreen();
  });

  it('closes without confirmation after a new name is saved', async () => {
    await pressButton('Rename Bubbles');
    fillField('New name', 'Big bubbles');
    await pressButton('Save');

    await pressButton('Close');

    expect(screen.getByRole('button', {name: 'Big bubbles'})).toBeOnTheScreen();
  });
});
