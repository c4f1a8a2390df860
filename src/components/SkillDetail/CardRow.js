import GripVertical from 'lucide-react-native/icons/grip-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {View} from 'react-native';
import Sortable from 'react-native-sortables';

import {Badge} from '~/common/Badge/Badge';
import {StatusBadge} from '~/common/Badge/StatusBadge';
import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {getCardLabel} from '~/services/program';
import {colors, tones} from '~/theme';

import {styles} from './styles';

/** Returns the instruction of a card that has nothing else to tell it from others, or null. */
const formatInstruction = card =>
  !card.imageKey && !card.displayText && card.targetResponse
    ? t('skillDetail.instruction', {text: card.sdText})
    : null;

export const CardRow = memo(
  ({card, progressText, isReviewNeeded, hasHandle, onOpen}) => {
    const instruction = formatInstruction(card);
    return (
      <View style={styles.row}>
        {hasHandle && (
          <Sortable.Handle style={styles.handle}>
            <GripVertical size={20} color={colors.controlOff} />
          </Sortable.Handle>
        )}
        <Touchable style={styles.rowContent} onPress={() => onOpen(card.id)}>
          <CardThumbnail card={card} />
          <View style={styles.rowText}>
            <View style={styles.rowTitle}>
              <Text variant="strong" numberOfLines={2} style={styles.rowLabel}>
                {getCardLabel(card)}
              </Text>
              {isReviewNeeded ? (
                <Badge
                  icon={TriangleAlert}
                  label={t('skillDetail.needsReview')}
                  tone={tones.amber}
                />
              ) : (
                <StatusBadge status={card.status} />
              )}
            </View>
            {instruction && (
              <Text
                variant="caption"
                color={colors.textPrimary}
                numberOfLines={2}>
                {instruction}
              </Text>
            )}
            {progressText && <Text variant="caption">{progressText}</Text>}
          </View>
        </Touchable>
      </View>
    );
  },
);
