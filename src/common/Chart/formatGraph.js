import {format} from 'date-fns/format';

import {formatShare} from '~/localization/formatNumber';
import {PROMPTS} from '~/services/constants';
import {PRESET_RANGES, resolveRange} from '~/services/dateRange';
import {getCardLabel} from '~/services/program';
import {parseLocalDate} from '~/utils/dates';

import {formatLocalDate} from '~/localization/formatDate';
import {t} from '~/localization';

export const formatRange = range => {
  if (range in PRESET_RANGES) {
    return t(`graphs.ranges.${range}`);
  }
  const {startDate, endDate} = resolveRange(range);
  return t('graphs.customRange', {
    startDate: formatLocalDate(startDate),
    endDate: formatLocalDate(endDate),
  });
};

/** Returns "80% · 16 of 20". */
export const formatPercentOf = (count, total) =>
  t('graphs.percentOf', {
    percent: formatShare(count, total),
    count,
    total,
  });

export const formatPointDate = ({localDate}) =>
  `${format(parseLocalDate(localDate), 'EEEE')}, ${formatLocalDate(localDate)}`;

export const formatPointValue = ({values, total}, metric) => {
  if (metric === 'prompt_levels') {
    return PROMPTS.map((prompt, index) => ({
      prompt: t(`teaching.prompts.${prompt}`),
      count: values[index].count,
    }))
      .filter(({count}) => count > 0)
      .map(level => t('graphs.promptCount', level))
      .join('\n');
  }
  const [{count}] = values;
  return total
    ? formatPercentOf(count, total)
    : t(`graphs.counts.${metric}`, {count});
};

export const formatRecordName = (record, name) =>
  record.archivedAt ? t('graphs.deletedTarget', {name}) : name;

/** Returns the name of what `config` graphs. */
export const formatGraphTarget = ({targetType, targetId}, {skills, cards}) => {
  if (targetType === 'behavior') {
    return targetId ?? t('graphs.allBehaviors');
  }
  if (targetId === null) {
    return t('graphs.allSkills');
  }
  const record = (targetType === 'card' ? cards : skills).find(
    ({id}) => id === targetId,
  );
  return record
    ? formatRecordName(record, record.name ?? getCardLabel(record))
    : t('graphs.unknownTarget');
};

export const formatGoal = ({goal, metric}) =>
  t(
    goal.requireIndependent && metric === 'percent_correct'
      ? 'graphs.independentGoal'
      : 'graphs.goal',
    goal,
  );
