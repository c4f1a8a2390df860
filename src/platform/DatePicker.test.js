import DateTimePicker from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import {DatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DATE = new Date(2027, 0, 10);
const getPickerProps = () => DateTimePicker.mock.lastCall[0];

describe('DatePicker', () => {
  it('keeps the native handler stable across renders', () => {
    const {rerender} = render(<DatePicker value={DATE} onChange={jest.fn()} />);
    const firstHandler = getPickerProps().onValueChange;

    rerender(<DatePicker value={DATE} onChange={jest.fn()} />);

    expect(getPickerProps().onValueChange).toBe(firstHandler);
  });

  it('passes the picked date to the latest onChange', () => {
    const onChange = jest.fn();
    const {rerender} = render(<DatePicker value={DATE} onChange={jest.fn()} />);
    rerender(<DatePicker value={DATE} onChange={onChange} />);

    getPickerProps().onValueChange({}, new Date(2027, 0, 3));

    expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 3));
  });
});
