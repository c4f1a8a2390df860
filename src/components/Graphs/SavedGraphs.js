import {View} from 'react-native';

import {Heading, Text} from '~/common/Text/Text';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';

import {SavedGraphTile} from './SavedGraphTile';
import {styles} from './styles';

const MIN_TILE_WIDTH = 280;

export const SavedGraphs = ({configs, source, selectedId, onOpen}) => {
  const columnCount = Math.max(
    1,
    Math.floor(useLayout().width / MIN_TILE_WIDTH),
  );
  return (
    <View>
      <Heading>{t('graphs.savedGraphs')}</Heading>
      {configs.length === 0 && (
        <Text variant="caption">{t('graphs.savedGraphsEmpty')}</Text>
      )}
      <View
        role="group"
        aria-label={t('graphs.savedGraphs')}
        style={styles.savedGrid}>
        {configs.map(config => (
          <View
            key={config.id}
            style={[styles.savedCell, {width: `${100 / columnCount}%`}]}>
            <SavedGraphTile
              config={config}
              source={source}
              isSelected={config.id === selectedId}
              onOpen={() => onOpen(config)}
            />
          </View>
        ))}
      </View>
    </View>
  );
};
