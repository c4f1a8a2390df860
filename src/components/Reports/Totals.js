import chunk from 'lodash/chunk';
import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {formatNumber, formatShare} from '~/localization/formatNumber';

import {styles} from './styles';

/** "Independent" fits half of a 360-point window up to this scale. */
const MAX_LABEL_SCALE = 1.4;

const listTotals = summary => [
  {
    value: formatNumber(summary.totalTrialCount),
    label:
      summary.totalTrialCount === 1
        ? t('reports.totals.singleTrial')
        : t('reports.totals.trials', {count: summary.sessionCount}),
  },
  {
    value: formatShare(
      summary.counts.independentCorrectCount,
      summary.counts.trialCount,
    ),
    label: t('reports.totals.independent'),
  },
  {
    value: formatNumber(summary.reinforcerCount),
    label: t('reports.totals.reinforcers', {count: summary.reinforcerCount}),
  },
  {
    value: formatNumber(summary.behaviorCount),
    label: t('reports.totals.behaviors', {count: summary.behaviorCount}),
  },
];

export const Totals = ({summary}) => {
  const {isTablet} = useLayout();
  return chunk(listTotals(summary), isTablet ? 4 : 2).map((totals, index) => (
    <View key={index} style={styles.totals}>
      {totals.map(({value, label}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.total}>
          <Text variant="subtitle">{value}</Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  ));
};
