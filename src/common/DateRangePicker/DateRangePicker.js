import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '~/common/Chip/ChipGroup';
import {useLayout} from '~/hooks/useLayout';
import {useToday} from '~/hooks/useToday';
import {t} from '~/localization';
import {
  createCustomRange,
  PRESET_RANGES,
  resolveRange,
} from '~/services/dateRange';
import {spacing} from '~/theme';

import {DateButton} from './DateButton';

const CUSTOM = 'custom';
const OPTIONS = [...Object.keys(PRESET_RANGES), CUSTOM].map(value => ({
  value,
  label: t(`graphs.ranges.${value}`),
}));

/** Chooses a `range` as `resolveRange` reads it: a preset, or two dates. */
export const DateRangePicker = ({range, onChange}) => {
  const {isTablet} = useLayout();
  const today = useToday();
  const {startDate, endDate} = resolveRange(range, today);
  const isCustom = !(range in PRESET_RANGES);
  return (
    <View style={[styles.picker, !isTablet && styles.phonePicker]}>
      <ChipGroup
        isJustified={!isTablet}
        label={t('graphs.range')}
        options={OPTIONS}
        value={isCustom ? CUSTOM : range}
        onChange={value =>
          onChange(
            value === CUSTOM ? createCustomRange(startDate, endDate) : value,
          )
        }
      />
      {isCustom && (
        <View style={styles.dates}>
          <DateButton
            label={t('graphs.from')}
            value={startDate}
            maxDate={today}
            onChange={date => onChange(createCustomRange(date, endDate))}
          />
          <DateButton
            label={t('graphs.to')}
            value={endDate}
            maxDate={today}
            onChange={date => onChange(createCustomRange(startDate, date))}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {maxWidth: '100%', gap: spacing.sm},
  phonePicker: {width: '100%'},
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
