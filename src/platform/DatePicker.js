import DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useEffect, useRef} from 'react';
import {Platform} from 'react-native';

export const isDatePickerInline = Platform.OS === 'ios';

export const DatePicker = ({onChange, onDismiss, ...dateProps}) => {
  // Android reopens its dialog, and resets the selection, whenever a handler's
  // identity changes, so the picker receives stable handlers.
  const handlers = useRef({onChange, onDismiss});
  useEffect(() => {
    handlers.current = {onChange, onDismiss};
  });
  const handleValueChange = useCallback(
    (event, date) => handlers.current.onChange(date),
    [],
  );
  const handleDismiss = useCallback(() => handlers.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={isDatePickerInline ? 'inline' : 'default'}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      {...dateProps}
    />
  );
};
