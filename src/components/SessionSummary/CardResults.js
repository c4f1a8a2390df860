import groupBy from 'lodash/groupBy';
import {View} from 'react-native';

import {PendingHistory} from '~/common/EmptyState/PendingHistory';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {t} from '~/localization';
import {colors} from '~/theme';

import {CardResult} from './CardResult';
import {styles} from './styles';

/** `cardSummaries` is null while loading. */
export const CardResults = ({cardSummaries, style}) => {
  'use memo';
  return (
    <Tile title={t('sessionSummary.results')} style={style}>
      {!cardSummaries && <PendingHistory />}
      {Object.values(groupBy(cardSummaries, 'skill.id')).map(summaries => (
        <View key={summaries[0].skill.id}>
          <Text
            variant="label"
            color={colors.textSecondary}
            style={styles.skillName}>
            {summaries[0].skill.name}
          </Text>
          {summaries.map(summary => (
            <CardResult key={summary.card.id} summary={summary} />
          ))}
        </View>
      ))}
    </Tile>
  );
};
