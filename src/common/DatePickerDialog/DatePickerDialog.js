import {endOfDay} from 'date-fns/endOfDay';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {Dialog} from '~/common/Overlay/Dialog';
import {usePlatform} from '~/hooks/usePlatform';
import {t} from '~/localization';
import {colors, spacing} from '~/theme';
import {parseLocalDate, toLocalDate} from '~/utils/dates';

/**
 * Asks for a day, while mounted. `value`, `minDate`, `maxDate` and the argument of `onSelect` are YYYY-MM-DD.
 * `onClose` follows both a selection and a cancellation.
 */
export const DatePickerDialog = ({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}) => {
  const {DatePicker, isDatePickerInline} = usePlatform();
  const [draftDate, setDraftDate] = useState(value);
  const pickerProps = {
    value: parseLocalDate(draftDate),
    minimumDate: minDate ? parseLocalDate(minDate) : undefined,
    maximumDate: maxDate ? endOfDay(parseLocalDate(maxDate)) : undefined,
    onDismiss: onClose,
  };
  const selectDate = localDate => {
    onClose();
    onSelect(localDate);
  };

  if (!isDatePickerInline) {
    return (
      <DatePicker
        {...pickerProps}
        onChange={date => selectDate(toLocalDate(date))}
      />
    );
  }
  // The inline calendar also reports a change when its month wheel turns, so a button confirms.
  return (
    <Dialog
      title={title}
      maxWidth={380}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('common.done')}
          style={styles.button}
          onPress={() => selectDate(draftDate)}
        />
      }>
      <View style={styles.calendar}>
        <DatePicker
          {...pickerProps}
          themeVariant="light"
          accentColor={colors.accent}
          onChange={date => setDraftDate(toLocalDate(date))}
        />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  // The calendar is 320 points wide, more than a small phone's dialog leaves inside its padding.
  calendar: {marginHorizontal: -spacing.lg, alignItems: 'center'},
  button: {flexGrow: 1},
});
