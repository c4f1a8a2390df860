import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {t} from '~/localization';

import {StatusChangeBadge} from './StatusChangeBadge';
import {styles} from './styles';

const COLLAPSED_COUNT = 3;

/** The day's status changes, latest first. */
export const StatusChanges = ({statusChanges}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChanges = statusChanges
    .slice(isExpanded ? 0 : -COLLAPSED_COUNT)
    .reverse();
  return (
    <Tile title={t('reports.statusChanges.title')}>
      {visibleChanges.map(change => (
        <View key={change.id} accessible style={styles.row}>
          <View style={styles.fill}>
            <Text style={styles.rowTitle}>{change.cardLabel}</Text>
            <Text variant="caption">{change.skillName}</Text>
          </View>
          <StatusChangeBadge change={change} />
        </View>
      ))}
      {visibleChanges.length < statusChanges.length && (
        <Button
          label={t('reports.statusChanges.showAll', {
            count: statusChanges.length,
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Tile>
  );
};
