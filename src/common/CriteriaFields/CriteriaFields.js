import {useWatch} from 'react-hook-form';

import {StepperField} from '~/common/Field/StepperField';
import {SwitchField} from '~/common/Field/SwitchField';
import {t} from '~/localization';
import {CRITERIA_RANGES} from '~/services/constants';

import {criteriaSchema} from './criteriaSchema';

const PERCENT_FIELDS = ['acquiredPct', 'masteredPct'];
const SWITCH_FIELDS = ['requireIndependent', 'requireDifferentDays'];

const formatPercentHint = (percent, trialCount) => {
  const correctCount = Math.ceil((percent * trialCount) / 100);
  const key = correctCount === trialCount ? 'allTrials' : 'someTrials';
  return t(`criteria.hints.${key}`, {count: trialCount, percent, correctCount});
};

/** The mastery criteria under the form field `name`. */
export const CriteriaFields = ({control, name}) => {
  const {data: criteria} = criteriaSchema.safeParse(useWatch({control, name}));
  const getFieldProps = field => ({
    control,
    name: `${name}.${field}`,
    label: t(`criteria.fields.${field}`),
    hint: PERCENT_FIELDS.includes(field)
      ? criteria &&
        formatPercentHint(criteria[field], criteria.minTrialsPerSession)
      : t(`criteria.hints.${field}`),
  });

  return (
    <>
      {Object.entries(CRITERIA_RANGES).map(([field, range]) => (
        <StepperField key={field} range={range} {...getFieldProps(field)} />
      ))}
      {SWITCH_FIELDS.map(field => (
        <SwitchField key={field} {...getFieldProps(field)} />
      ))}
    </>
  );
};
