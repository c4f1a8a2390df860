import {useMemo} from 'react';

import {formatRecordName} from '~/common/Chart/formatGraph';
import {Select} from '~/common/Select/Select';
import {t} from '~/localization';
import {
  getCriteriaMetric,
  getTargetSkill,
  listBehaviors,
} from '~/services/graphs/graph';
import {TRIAL_METRICS} from '~/services/graphs/graphPoints';
import {getCardLabel} from '~/services/program';
import {foldText} from '~/utils/text';

import {styles} from './styles';

const METRIC_OPTIONS = TRIAL_METRICS.map(value => ({
  value,
  label: t(`graphs.metrics.${value}`),
  hint: t(`graphs.metricHints.${value}`),
}));

const getTargetKey = (targetType, targetId) =>
  `${targetType}/${foldText(targetId ?? '')}`;

const createTargetOption = (targetType, targetId, label) => ({
  value: getTargetKey(targetType, targetId),
  label,
  group: t(targetType === 'skill' ? 'graphs.skills' : 'graphs.behaviors'),
  target: {targetType, targetId},
});

const listTargetOptions = ({skills, aggregates}) => [
  createTargetOption('skill', null, t('graphs.allSkills')),
  ...skills.map(skill =>
    createTargetOption('skill', skill.id, formatRecordName(skill, skill.name)),
  ),
  createTargetOption('behavior', null, t('graphs.allBehaviors')),
  ...listBehaviors(aggregates).map(behavior =>
    createTargetOption('behavior', behavior, behavior),
  ),
];

const listCardOptions = (skill, cards) => [
  {value: null, label: t('graphs.allCards')},
  ...cards
    .filter(card => card.skillId === skill.id)
    .map(card => ({
      value: card.id,
      label: formatRecordName(card, getCardLabel(card)),
    })),
];

const getMetricForTarget = ({targetType}, metric, criteria) => {
  if (targetType === 'behavior') {
    return 'behavior_frequency';
  }
  return TRIAL_METRICS.includes(metric) ? metric : getCriteriaMetric(criteria);
};

/** Chooses what to graph: a skill or behavior, then one of the skill's cards, then the metric. */
export const TargetSelects = ({config, source, onChange}) => {
  const targetOptions = useMemo(() => listTargetOptions(source), [source]);
  const skill = getTargetSkill(config, source);

  const changeTarget = key => {
    const {target} = targetOptions.find(option => option.value === key);
    onChange({
      ...target,
      metric: getMetricForTarget(target, config.metric, source.child.criteria),
    });
  };

  return (
    <>
      <Select
        label={t('graphs.target')}
        options={targetOptions}
        value={
          skill
            ? getTargetKey('skill', skill.id)
            : getTargetKey(config.targetType, config.targetId)
        }
        style={styles.select}
        onChange={changeTarget}
      />
      {skill && (
        <Select
          label={t('graphs.card')}
          options={listCardOptions(skill, source.cards)}
          value={config.targetType === 'card' ? config.targetId : null}
          style={styles.select}
          onChange={cardId =>
            onChange({
              targetType: cardId ? 'card' : 'skill',
              targetId: cardId ?? skill.id,
            })
          }
        />
      )}
      {config.targetType !== 'behavior' && (
        <Select
          label={t('graphs.metric')}
          options={METRIC_OPTIONS}
          value={config.metric}
          style={styles.select}
          onChange={metric => onChange({metric})}
        />
      )}
    </>
  );
};
