import groupBy from 'lodash/groupBy';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {ErrorState} from '~/common/EmptyState/ErrorState';
import {LoadingState} from '~/common/EmptyState/LoadingState';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {useChild} from '~/hooks/useChild';
import {t} from '~/localization';
import {selectHasHistoryFailed} from '~/store/history/historySelectors';
import {historyRequested} from '~/store/history/historySlice';
import {colors} from '~/theme';

import {CardResult} from './CardResult';
import {styles} from './styles';

const PendingResults = () => {
  const dispatch = useDispatch();
  const child = useChild();
  return useSelector(selectHasHistoryFailed) ? (
    <ErrorState onRetry={() => dispatch(historyRequested(child.id))} />
  ) : (
    <LoadingState />
  );
};

/** `cardSummaries` is null while loading. */
export const CardResults = ({cardSummaries, style}) => (
  <Tile title={t('sessionSummary.results')} style={style}>
    {!cardSummaries && <PendingResults />}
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
