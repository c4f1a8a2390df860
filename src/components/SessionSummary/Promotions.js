import PartyPopper from 'lucide-react-native/icons/party-popper';
import {View} from 'react-native';

import {StatusBadge} from '~/common/Badge/StatusBadge';
import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {Heading, Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {getCardLabel} from '~/services/program';
import {colors, tones} from '~/theme';

import {styles} from './styles';

const Promotion = ({card, earnedStatus}) => (
  <View
    accessible
    role="listitem"
    aria-label={t('sessionSummary.promotion', {
      card: getCardLabel(card),
      status: t(`sessionSummary.earnedStatuses.${earnedStatus}`),
    })}
    style={styles.promotion}>
    <CardThumbnail card={card} size={56} />
    <View style={styles.promotionText}>
      <Text variant="strong" numberOfLines={2}>
        {getCardLabel(card)}
      </Text>
      <StatusBadge status={earnedStatus} />
    </View>
  </View>
);

/** Celebrates the cards that became acquired or mastered, if any did. */
export const Promotions = ({child, cardSummaries}) => {
  const promotions = cardSummaries.filter(summary => summary.earnedStatus);
  if (promotions.length === 0) {
    return null;
  }
  return (
    <View style={styles.celebration}>
      <View style={styles.celebrationTitle}>
        <PartyPopper size={32} color={tones.amber.fill} />
        <Heading color={colors.textInverse} style={styles.flexible}>
          {t('sessionSummary.promotions', {
            name: child.firstName,
            count: promotions.length,
          })}
        </Heading>
      </View>
      <View role="list" style={styles.promotions}>
        {promotions.map(({card, earnedStatus}) => (
          <Promotion key={card.id} card={card} earnedStatus={earnedStatus} />
        ))}
      </View>
    </View>
  );
};
