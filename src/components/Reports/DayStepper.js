import {format} from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';

import {IconButton} from '~/common/Button/IconButton';
import {DatePickerDialog} from '~/common/DatePickerDialog/DatePickerDialog';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {formatShortDate} from '~/localization/formatDate';
import {shiftLocalDate} from '~/services/dateRange';
import {colors} from '~/theme';
import {parseLocalDate} from '~/utils/dates';

import {styles} from './styles';

/** Returns "Today, Jan 10" or "Fri, Jan 8". */
export const formatDay = (localDate, today) => {
  const day = parseLocalDate(localDate);
  const date = formatShortDate(day);
  return localDate === today
    ? t('reports.date.today', {date})
    : `${format(day, 'EEE')}, ${date}`;
};

export const DayStepper = ({date, today, maxDate, onChange}) => {
  const {isTablet} = useLayout();
  const [isPicking, setIsPicking] = useState(false);
  const label = formatDay(date, today);
  return (
    <View style={[styles.stepper, !isTablet && styles.phoneStepper]}>
      <IconButton
        icon={ChevronLeft}
        label={t('reports.date.previous')}
        onPress={() => onChange(shiftLocalDate(date, -1))}
      />
      <Touchable
        aria-label={t('reports.date.chooseLabel', {date: label})}
        style={[
          styles.stepperDate,
          isTablet ? styles.tabletStepperDate : styles.fill,
        ]}
        onPress={() => setIsPicking(true)}>
        {isTablet && <Calendar size={18} color={colors.textPrimary} />}
        <Text variant="label" style={styles.centered}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('reports.date.next')}
        disabled={date >= maxDate}
        onPress={() => onChange(shiftLocalDate(date, 1))}
      />
      {isPicking && (
        <DatePickerDialog
          title={t('reports.date.choose')}
          value={date}
          maxDate={maxDate}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
};
