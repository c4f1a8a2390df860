import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {
  ColumnScreen,
  useColumnContentStyle,
} from '~/common/Screen/ColumnScreen';
import {Heading} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {selectFailedUploads} from '~/store/media/mediaSelectors';
import {selectSyncErrors} from '~/store/sync/syncSelectors';
import {retrySyncErrors} from '~/store/sync/syncSlice';

import {DiscardChangeDialog} from './DiscardChangeDialog';
import {FailedUploadTile} from './FailedUploadTile';
import {styles} from './styles';
import {SyncErrorTile} from './SyncErrorTile';
import {SyncSummary} from './SyncSummary';

const ErrorListHeader = ({syncErrors}) => {
  const [retryErrors, isRetrying] = useCommand(retrySyncErrors);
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
          onPress={() => retryErrors(syncErrors.map(({key}) => key))}
        />
      )}
    </View>
  );
};

const FailedUploads = () => {
  const uploads = useSelector(selectFailedUploads);
  if (uploads.length === 0) {
    return null;
  }
  return (
    <View style={styles.uploads}>
      <Heading>{t('sync.uploads.title', {count: uploads.length})}</Heading>
      {uploads.map(upload => (
        <FailedUploadTile key={upload.id} upload={upload} />
      ))}
    </View>
  );
};

export const SyncStatus = ({navigation}) => {
  const contentStyle = useColumnContentStyle();
  const syncErrors = useSelector(selectSyncErrors);
  const [errorToDiscard, setErrorToDiscard] = useState(null);
  return (
    <ColumnScreen title={t('sync.title')} onBack={() => navigation.goBack()}>
      <FlatList
        data={syncErrors}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <>
            <SyncSummary />
            <FailedUploads />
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
    </ColumnScreen>
  );
};
