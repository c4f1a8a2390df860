import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {formatShare} from '~/localization/formatNumber';
import {countTrials} from '~/services/dayAggregate';

import {styles} from './styles';

const MAX_THREE_COLUMN_FONT_SCALE = 1.1;

export const Totals = ({records}) => {
  'use memo';

  const {isTablet, fontScale} = useLayout();
  const phoneStyle =
    fontScale > MAX_THREE_COLUMN_FONT_SCALE
      ? styles.halfTotal
      : styles.thirdTotal;
  const counts = countTrials(records.trials);
  const totals = {
    trials: records.trials.length,
    correct: formatShare(counts.correctCount, counts.trialCount),
    independent: formatShare(counts.independentCorrectCount, counts.trialCount),
    reinforcers: records.reinforcementEvents.length,
    behaviors: records.abcEvents.length,
  };
  return (
    <Tile>
      <View style={styles.totals}>
        {Object.entries(totals).map(([name, value]) => (
          <View
            key={name}
            accessible
            style={[styles.total, !isTablet && phoneStyle]}>
            <Text variant="title">{value}</Text>
            <Text variant="caption">
              {t(`sessionSummary.totals.${name}`, {count: value})}
            </Text>
          </View>
        ))}
      </View>
      {counts.correctionCount > 0 && (
        <Text variant="caption">
          {t('sessionSummary.corrections', {count: counts.correctionCount})}
        </Text>
      )}
    </Tile>
  );
};
