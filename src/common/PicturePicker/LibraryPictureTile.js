import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {View} from 'react-native';

import {Picture} from '~/common/Picture/Picture';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {colors} from '~/theme';

import {styles} from './styles';

export const LibraryPictureTile = memo(
  ({imageKey, label, columnCount, isSelected, isDisabled, onToggle}) => (
    <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        disabled={isDisabled}
        style={[styles.libraryTile, isSelected && styles.selectedTile]}
        onPress={() => onToggle(imageKey)}>
        <Picture imageKey={imageKey} style={styles.libraryPicture} />
        <Text variant="small" numberOfLines={2} style={styles.libraryLabel}>
          {label}
        </Text>
        {isSelected && (
          <View style={styles.selectionBadge}>
            <Check size={16} strokeWidth={3} color={colors.textInverse} />
          </View>
        )}
      </Touchable>
    </View>
  ),
);
