import {t} from '~/localization';
import {formatLocalDate} from '~/localization/formatDate';
import {formatPercent} from '~/localization/formatNumber';
import {getCardLabel} from '~/services/program';

const MAX_LABEL_COUNT = 3;

const formatCardLabels = cards => {
  const labels = cards.slice(0, MAX_LABEL_COUNT).map(getCardLabel).join(', ');
  const count = cards.length - MAX_LABEL_COUNT;
  return count > 0
    ? t('program.attention.moreLabels', {labels, count})
    : labels;
};

const getTextValues = finding => {
  switch (finding.type) {
    case 'checks_due':
      return {
        count: finding.cards.length,
        labels: formatCardLabels(finding.cards),
        date: formatLocalDate(finding.dueDate),
      };
    case 'position_bias':
      return {position: t(`program.attention.positions.${finding.position}`)};
    default:
      return {
        label: getCardLabel(finding.card),
        skillName: finding.skill.name,
        percents: finding.percents?.map(formatPercent).join(', '),
      };
  }
};

/** Returns {title, evidence} for a finding of `listFindings`. */
export const formatFinding = finding => {
  const values = {...finding, ...getTextValues(finding)};
  const evidence = t(`program.attention.evidence.${finding.type}`, values);
  return {
    title: t(`program.attention.titles.${finding.type}`, values),
    evidence: finding.requireIndependent
      ? t('program.attention.independentOnly', {evidence})
      : evidence,
  };
};
