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
import {getCardLabel, hasFace} from '~/services/program';
import {colors, tones} from '~/theme';

import {formatInstruction} from './formatInstruction';
import {styles} from './styles';

export const CardRow = memo(
  ({card, progressText, isReviewNeeded, isFaceMissing, hasHandle, onOpen}) => {
    // Only the instruction tells a card without a face from others.
    const instruction =
      !hasFace(card) && card.targetResponse
        ? formatInstruction(card.sdText)
        : null;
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
            {isFaceMissing && (
              <Text variant="caption" color={tones.amber.text}>
                {t('teaching.missingFace')}
              </Text>
            )}
            {progressText && <Text variant="caption">{progressText}</Text>}
          </View>
        </Touchable>
      </View>
    );
  },
);
