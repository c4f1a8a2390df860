import {fireEvent, render, screen} from '@testing-library/react-native';

import {PlatformContext} from '~/hooks/usePlatform';
import {createFakePlatform} from '~testing/createFakePlatform';

import {DatePickerDialog} from './DatePickerDialog';

const renderDialog = isDatePickerInline => {
  const handlers = {onSelect: jest.fn(), onClose: jest.fn()};
  render(
    <PlatformContext value={createFakePlatform({isDatePickerInline})}>
      <DatePickerDialog title="Day" value="2027-01-10" {...handlers} />
    </PlatformContext>,
  );
  return handlers;
};

const pickDate = date =>
  fireEvent(screen.getByTestId('date-picker'), 'change', date);

describe('DatePickerDialog', () => {
  it('selects the inline calendar’s day only on Done', () => {
    const {onSelect} = renderDialog(true);

    pickDate(new Date(2027, 0, 3, 0, 30));
    pickDate(new Date(2027, 0, 4, 23, 30));
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onSelect.mock.calls).toEqual([['2027-01-04']]);
  });

  it('selects the system dialog’s day at once', () => {
    const {onSelect, onClose} = renderDialog(false);

    pickDate(new Date(2027, 0, 3, 0, 30));

    expect(onSelect).toHaveBeenCalledWith('2027-01-03');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('selects nothing when the system dialog is dismissed', () => {
    const {onSelect, onClose} = renderDialog(false);

    fireEvent(screen.getByTestId('date-picker'), 'dismiss');

    expect(onSelect).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
