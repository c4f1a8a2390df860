import {format, isValid, parse} from 'date-fns';

const INPUT_FORMAT = 'yyyy-MM-dd';
const INPUT_STYLE = {
  border: '1px solid #DEDCD6',
  borderRadius: 12,
  font: '16px Poppins-Regular',
  padding: 12,
};

const formatDate = date => date && format(date, INPUT_FORMAT);

export const DatePicker = ({value, minimumDate, maximumDate, onChange}) => {
  const handleChange = ({target}) => {
    const date = parse(target.value, INPUT_FORMAT, value);
    if (isValid(date) && target.validity.valid) {
      onChange(date);
    }
  };

  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={formatDate(value)}
      min={formatDate(minimumDate)}
      max={formatDate(maximumDate)}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
};
