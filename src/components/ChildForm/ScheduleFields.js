import Gift from 'lucide-react-native/icons/gift';
import {useWatch} from 'react-hook-form';

import {ChipGroup} from '~/common/Chip/ChipGroup';
import {StepperField} from '~/common/Field/StepperField';
import {Notice} from '~/common/Notice/Notice';
import {t} from '~/localization';
import {isIntervalSchedule, SCHEDULE_RANGES} from '~/services/constants';

import {scheduleSchema} from './childSchema';

const TYPE_OPTIONS = Object.keys(SCHEDULE_RANGES).map(type => ({
  value: type,
  label: t(`childForm.scheduleTypes.${type}`),
}));

export const ScheduleFields = ({form}) => {
  const schedule = useWatch({control: form.control, name: 'schedule'});
  const {data: validSchedule} = scheduleSchema.safeParse(schedule);
  const range = SCHEDULE_RANGES[schedule.type];

  const changeType = type => {
    const nextRange = SCHEDULE_RANGES[type];
    const value = nextRange === range ? schedule.value : nextRange.initial;
    form.setValue(
      'schedule',
      {type, value},
      {shouldDirty: true, shouldValidate: true},
    );
  };

  return (
    <>
      <ChipGroup
        label={t('childForm.schedule')}
        options={TYPE_OPTIONS}
        value={schedule.type}
        onChange={changeType}
      />
      {schedule.type !== 'CRF' && (
        <StepperField
          control={form.control}
          name="schedule.value"
          label={t(
            isIntervalSchedule(schedule)
              ? 'childForm.scheduleSeconds'
              : 'childForm.scheduleResponses',
          )}
          range={range}
        />
      )}
      {validSchedule && (
        <Notice
          icon={Gift}
          message={t(`childForm.scheduleExplanations.${validSchedule.type}`, {
            count: validSchedule.value,
          })}
        />
      )}
    </>
  );
};
