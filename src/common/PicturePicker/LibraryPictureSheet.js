import xor from 'lodash/xor';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {FlatList} from 'react-native';

import {Button} from '~/common/Button/Button';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {SearchField} from '~/common/Field/SearchField';
import {BottomSheet} from '~/common/Overlay/BottomSheet';
import {Text} from '~/common/Text/Text';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {searchLibraryImages} from '~/services/libraryImages';
import {tones} from '~/theme';

import {LibraryPictureTile} from './LibraryPictureTile';
import {styles} from './styles';

const MAX_WIDTH = 860;
const MIN_COLUMN_WIDTH = 120;

const getImageKey = image => image.imageKey;

/**
 * Chooses up to `maxCount` bundled pictures that are not among `usedKeys`, and calls `onSelect(imageKeys)`.
 * When `maxCount` is 1, a tap chooses at once. The search starts with `suggestedQuery` if that has results.
 */
export const LibraryPictureSheet = ({
  suggestedQuery = '',
  usedKeys,
  maxCount,
  onSelect,
  onClose,
}) => {
  const {width} = useLayout();
  const [query, setQuery] = useState(() =>
    searchLibraryImages(suggestedQuery).length > 0 ? suggestedQuery.trim() : '',
  );
  const [selectedKeys, setSelectedKeys] = useState([]);
  const deferredQuery = useDeferredValue(query);
  const images = useMemo(
    () => searchLibraryImages(deferredQuery),
    [deferredQuery],
  );
  const toggleKey = useCallback(
    imageKey => setSelectedKeys(keys => xor(keys, [imageKey])),
    [],
  );
  const columnCount = Math.floor(Math.min(width, MAX_WIDTH) / MIN_COLUMN_WIDTH);
  const isFull = selectedKeys.length === maxCount;

  const renderImage = ({item: {imageKey, label}}) => {
    const isUsed = usedKeys.includes(imageKey);
    const isSelected = selectedKeys.includes(imageKey);
    return (
      <LibraryPictureTile
        imageKey={imageKey}
        label={label}
        columnCount={columnCount}
        isSelected={isUsed || isSelected}
        isDisabled={isUsed || (isFull && !isSelected)}
        onToggle={maxCount === 1 ? key => onSelect([key]) : toggleKey}
      />
    );
  };

  return (
    <BottomSheet
      title={t('pictures.library.title')}
      maxWidth={MAX_WIDTH}
      isScrollable={false}
      style={styles.librarySheet}
      onClose={onClose}
      footer={
        maxCount > 1 && (
          <Button
            variant="primary"
            label={t('pictures.library.add', {count: selectedKeys.length})}
            disabled={selectedKeys.length === 0}
            style={styles.footerButton}
            onPress={() => onSelect(selectedKeys)}
          />
        )
      }>
      <SearchField
        label={t('pictures.library.search')}
        value={query}
        onChange={setQuery}
      />
      {isFull && (
        <Text variant="caption" aria-live="polite">
          {t('pictures.library.remainingCount', {count: maxCount})}
        </Text>
      )}
      {images.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone={tones.neutral}
          title={t('pictures.library.emptyTitle')}
          message={t('pictures.library.emptyMessage')}
        />
      ) : (
        <FlatList
          // A new search starts at the top, and FlatList cannot change its column count.
          key={`${columnCount}/${deferredQuery}`}
          data={images}
          keyExtractor={getImageKey}
          numColumns={columnCount}
          initialNumToRender={6}
          maxToRenderPerBatch={4}
          windowSize={5}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={styles.libraryGrid}
          renderItem={renderImage}
        />
      )}
    </BottomSheet>
  );
};
