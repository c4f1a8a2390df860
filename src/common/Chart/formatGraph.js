import {format} from 'date-fns/format';
import groupBy from 'lodash/groupBy';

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

const formatPooledValue = ({values, total}, metric) => {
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

const formatBaselinePart = (counts, metric) =>
  t('graphs.baselinePart', {
    count:
      metric === 'percent_independent'
        ? counts.independentCorrectCount
        : counts.correctCount,
    total: counts.trialCount,
  });

/** Returns the counts of `point`. On a mixed day, a last line gives the baseline part. */
export const formatPointValue = (point, metric) => {
  const value = formatPooledValue(point, metric);
  return point.baselineCounts
    ? `${value}\n${formatBaselinePart(point.baselineCounts, metric)}`
    : value;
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

export const formatGoal = ({goal}) => t('graphs.goal', goal);

export const formatMarkerLabel = marker =>
  marker.label ?? t(`graphs.phases.${marker.phase}`);

/** Returns the key to the markers of `graph`: one {type, text} per type and label, with all of its dates. */
export const listMarkerKeyEntries = ({markers}, formatDate) =>
  Object.values(
    groupBy(markers, marker => `${marker.type}/${formatMarkerLabel(marker)}`),
  ).map(group => ({
    type: group[0].type,
    text: t('graphs.markerKey', {
      label: formatMarkerLabel(group[0]),
      dates: group.map(({date}) => formatDate(date)).join(' · '),
    }),
  }));
