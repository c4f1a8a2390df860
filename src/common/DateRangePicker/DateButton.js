import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';

import {Chip} from '~/common/Chip/Chip';
import {DatePickerDialog} from '~/common/DatePickerDialog/DatePickerDialog';
import {formatLocalDate} from '~/localization/formatDate';

const MIN_DATE = '2000-01-01';

/** Shows the local date `value` after `label`, and opens the date picker. */
export const DateButton = ({label, value, maxDate, onChange, style}) => {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Chip
        icon={Calendar}
        label={`${label}: ${formatLocalDate(value)}`}
        style={style}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePickerDialog
          title={label}
          value={value}
          minDate={MIN_DATE}
          maxDate={maxDate}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};
