import {memo} from 'react';
import {FlatList, View} from 'react-native';

import {useLayout} from '~/hooks/useLayout';

import {LibraryTile} from './LibraryTile';
import {CELL_PADDING, styles} from './styles';

const getResultKey = ({skill}) => skill.id;

/** A virtualized grid of the `results` of `searchLibrary`. */
export const LibraryGrid = memo(
  ({results, copyIdsByLibraryId, selectedId, onSelect}) => {
    const {isTablet, gutter} = useLayout();
    const columnCount = isTablet ? 3 : 2;
    const cellStyle = [styles.cell, {width: `${100 / columnCount}%`}];

    return (
      <FlatList
        key={columnCount}
        data={results}
        keyExtractor={getResultKey}
        numColumns={columnCount}
        initialNumToRender={isTablet ? 3 : 4}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.grid,
          {paddingHorizontal: gutter - CELL_PADDING},
        ]}
        renderItem={({item}) => (
          <View style={cellStyle}>
            <LibraryTile
              {...item}
              isAdded={copyIdsByLibraryId.has(item.skill.id)}
              isSelected={item.skill.id === selectedId}
              onSelect={onSelect}
            />
          </View>
        )}
      />
    );
  },
);
