import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {formatShortDate} from '~/localization/formatDate';
import {selectRecord} from '~/store/records/recordsSelectors';
import {retrySyncErrors} from '~/store/sync/syncSlice';
import {tones} from '~/theme';

import {formatChangeName, formatRefusal} from './describeSyncError';
import {styles} from './styles';

export const SyncErrorTile = ({syncError, onDiscard}) => {
  const {key, childId, change, error} = syncError;
  const child = useSelector(state => selectRecord(state, 'child', childId));
  const [retryErrors, isRetrying] = useCommand(retrySyncErrors);
  const name = formatChangeName(change);
  const details = [
    change.entity !== 'child' && child?.firstName,
    formatShortDate(new Date(change.updatedAt)),
  ];
  return (
    <Tile>
      <View style={styles.errorText}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
        <Text color={tones.red.text}>{formatRefusal(error)}</Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('common.retry')}
          aria-label={t('sync.errors.retry', {name})}
          isLoading={isRetrying}
          style={styles.action}
          onPress={() => retryErrors([key])}
        />
        <Button
          variant="dangerOutline"
          label={t('sync.errors.discard')}
          aria-label={t('sync.errors.discardNamed', {name})}
          style={styles.action}
          onPress={onDiscard}
        />
      </View>
    </Tile>
  );
};
