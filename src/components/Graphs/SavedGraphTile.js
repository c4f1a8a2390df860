import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {View} from 'react-native';

import {IconButton} from '~/common/Button/IconButton';
import {ChartPreview} from '~/common/Chart/ChartPreview';
import {formatGraphTarget, formatRange} from '~/common/Chart/formatGraph';
import {CommandDialog} from '~/common/Overlay/CommandDialog';
import {Text} from '~/common/Text/Text';
import {tileStyle} from '~/common/Tile/Tile';
import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {deleteGraphConfig} from '~/store/graphs/graphsActions';

import {PREVIEW_HEIGHT, styles} from './styles';
import {useGraph} from './useGraph';

export const SavedGraphTile = ({config, source, isSelected, onOpen}) => {
  const graph = useGraph(config, source);
  const [isConfirming, setIsConfirming] = useState(false);
  const names = {
    title: formatGraphTarget(config, source),
    subtitle: `${t(`graphs.metrics.${config.metric}`)} · ${formatRange(config.range)}`,
  };

  return (
    <View style={styles.savedFrame}>
      <Touchable
        style={[tileStyle, styles.savedTile, isSelected && styles.selectedTile]}
        onPress={onOpen}>
        <View>
          <Text variant="strong" numberOfLines={1} style={styles.savedTitle}>
            {names.title}
          </Text>
          <Text variant="caption">{names.subtitle}</Text>
        </View>
        {graph.points.length > 0 ? (
          <ChartPreview graph={graph} height={PREVIEW_HEIGHT} />
        ) : (
          <View style={[styles.noPoints, styles.noPreview]}>
            <Text variant="caption">{t('graphs.noPointsShort')}</Text>
          </View>
        )}
      </Touchable>
      <IconButton
        icon={Trash}
        label={t('graphs.delete', names)}
        style={styles.deleteTile}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CommandDialog
          isDestructive
          title={t('graphs.deleteTitle')}
          message={t('graphs.deleteMessage')}
          confirmLabel={t('common.delete')}
          command={deleteGraphConfig}
          payload={config}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
};
