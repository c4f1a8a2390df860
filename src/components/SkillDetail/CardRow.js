import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {memo} from 'react';
import {View} from 'react-native';
import Sortable from 'react-native-sortables';

import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {getCardLabel} from '~/services/program';
import {colors} from '~/theme';

import {CardStatusBadge} from './CardStatusBadge';
import {styles} from './styles';

export const CardRow = memo(
  ({card, progressText, isReviewNeeded, hasHandle, onOpen}) => {
    const {isTablet} = useLayout();
    const label = getCardLabel(card);
    const statusText = isReviewNeeded
      ? t('skillDetail.needsReview')
      : t(`teaching.statuses.${card.status}`);
    const isTextOnly = !card.imageKey && !card.displayText;
    const badge = (
      <CardStatusBadge status={card.status} isReviewNeeded={isReviewNeeded} />
    );
    return (
      <View style={styles.row}>
        {hasHandle && (
          <Sortable.Handle style={styles.handle}>
            <GripVertical size={20} color={colors.controlOff} />
          </Sortable.Handle>
        )}
        <Touchable
          aria-label={[label, statusText, progressText ?? ''].join(', ')}
          style={styles.rowContent}
          onPress={() => onOpen(card.id)}>
          <CardThumbnail card={card} />
          <View style={styles.fill}>
            <View style={styles.rowTitle}>
              <Text variant="strong" numberOfLines={2} style={styles.rowLabel}>
                {label}
              </Text>
              {!isTablet && badge}
            </View>
            {isTextOnly && card.targetResponse && (
              <Text
                variant="caption"
                color={colors.textPrimary}
                numberOfLines={2}>
                {t('skillDetail.instruction', {text: card.sdText})}
              </Text>
            )}
            {progressText && <Text variant="caption">{progressText}</Text>}
          </View>
          {isTablet && badge}
        </Touchable>
      </View>
    );
  },
);
