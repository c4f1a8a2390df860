import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {Screen} from '~/common/Screen/Screen';
import {ScreenHeader} from '~/common/Screen/ScreenHeader';
import {Heading} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {selectSyncErrors} from '~/store/sync/syncSelectors';
import {retrySyncErrors} from '~/store/sync/syncSlice';

import {DiscardChangeDialog} from './DiscardChangeDialog';
import {styles} from './styles';
import {SyncErrorTile} from './SyncErrorTile';
import {SyncSummary} from './SyncSummary';

const ErrorListHeader = ({syncErrors}) => {
  const [retry, isRetrying] = useCommand(retrySyncErrors);
  return (
    <View style={styles.listHeader}>
      <Heading style={styles.rowText}>
        {t('sync.errors.title', {count: syncErrors.length})}
      </Heading>
      {syncErrors.length > 1 && (
        <Button
          variant="primary"
          label={t('sync.errors.retryAll')}
          isLoading={isRetrying}
          onPress={() => retry(syncErrors.map(({key}) => key))}
        />
      )}
    </View>
  );
};

export const SyncStatus = ({navigation}) => {
  const {gutter} = useLayout();
  const syncErrors = useSelector(selectSyncErrors);
  const [errorToDiscard, setErrorToDiscard] = useState(null);
  return (
    <Screen>
      <View style={styles.column}>
        <ScreenHeader
          title={t('sync.title')}
          onBack={() => navigation.goBack()}
        />
      </View>
      <FlatList
        data={syncErrors}
        contentContainerStyle={[
          styles.column,
          styles.content,
          {paddingHorizontal: gutter},
        ]}
        ListHeaderComponent={
          <>
            <SyncSummary />
            {syncErrors.length > 0 && (
              <ErrorListHeader syncErrors={syncErrors} />
            )}
          </>
        }
        renderItem={({item}) => (
          <SyncErrorTile
            syncError={item}
            onDiscard={() => setErrorToDiscard(item)}
          />
        )}
      />
      {errorToDiscard && (
        <DiscardChangeDialog
          syncError={errorToDiscard}
          onClose={() => setErrorToDiscard(null)}
        />
      )}
    </Screen>
  );
};
