import {memo} from 'react';
import {View} from 'react-native';

import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {StatusProgressBar} from '~/common/ProgressBar/ProgressBar';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {STATUSES} from '~/services/constants';
import {countCardsByStatus} from '~/services/program';
import {getDecorativeTone} from '~/theme';

import {styles} from './styles';

const formatStatusCounts = statusCounts =>
  STATUSES.filter(status => statusCounts[status] > 0)
    .reverse()
    .map(status =>
      t(`teaching.statusCounts.${status}`, {count: statusCounts[status]}),
    )
    .join(' · ');

export const SkillTile = memo(({skill, cards, isSelected, onOpen}) => {
  const statusCounts = countCardsByStatus(cards);
  const summary = formatStatusCounts(statusCounts) || t('program.noCards');
  return (
    <Touchable
      style={[styles.skillTile, isSelected && styles.selectedTile]}
      onPress={() => onOpen(skill.id)}>
      <CardThumbnail
        card={cards[0]}
        size={68}
        backgroundColor={getDecorativeTone(skill.name).tint}
      />
      <View style={styles.skillText}>
        <Text variant="strong">{skill.name}</Text>
        <StatusProgressBar statusCounts={statusCounts} />
        <Text variant="caption">{summary}</Text>
      </View>
    </Touchable>
  );
});
