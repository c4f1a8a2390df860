import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {Text} from '~/common/Text/Text';
import {tileStyle} from '~/common/Tile/Tile';
import {Touchable} from '~/common/Touchable/Touchable';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {formatLocalDate} from '~/localization/formatDate';
import {getCardLabel} from '~/services/program';
import {colors, statusTones, tones} from '~/theme';

import {styles} from './styles';

const CheckMark = ({isChecked, size, style}) => (
  <View
    style={[
      styles.checkMark,
      {width: size, height: size},
      isChecked && styles.checkedMark,
      style,
    ]}>
    {isChecked && (
      <Check size={size - 8} color={colors.textInverse} strokeWidth={3} />
    )}
  </View>
);

const getCardCaption = (card, maintenance) => {
  if (!maintenance) {
    return {
      text: t(`teaching.statuses.${card.status}`),
      color: statusTones[card.status].text,
    };
  }
  const {type, dueDate} = maintenance;
  const isUrgent = type === 'due' || type === 'needs_review';
  return {
    text: t(`sessionSetup.maintenance.${type}`, {
      date: dueDate && formatLocalDate(dueDate),
    }),
    color: isUrgent ? tones.amber.text : colors.textSecondary,
  };
};

const CardToggle = ({card, maintenance, isSelected, onPress}) => {
  const {isTablet} = useLayout();
  const caption = getCardCaption(card, maintenance);
  return (
    <View style={isTablet ? styles.tabletCardCell : styles.cardCell}>
      <Touchable
        role="checkbox"
        aria-label={getCardLabel(card)}
        aria-checked={isSelected}
        accessibilityHint={caption.text}
        style={[styles.cardToggle, isSelected && styles.selectedCardToggle]}
        onPress={onPress}>
        <CardThumbnail
          card={card}
          size={isTablet ? 64 : 52}
          backgroundColor="transparent"
        />
        <Text variant="label" numberOfLines={3} style={styles.cardText}>
          {getCardLabel(card)}
        </Text>
        <Text variant="small" color={caption.color} style={styles.cardText}>
          {caption.text}
        </Text>
        <CheckMark isChecked={isSelected} size={20} style={styles.cardMark} />
      </Touchable>
    </View>
  );
};

const formatCardCount = ({cards, isPicked, selectedCards}) => {
  const total = t('teaching.cardCount', {count: cards.length});
  return isPicked
    ? t('sessionSetup.selectedCount', {
        selectedCount: selectedCards.length,
        cards: total,
      })
    : total;
};

/** `entry` is an element of `listSetupSkills`. A picked skill shows its cards. */
export const SkillPicker = ({
  entry,
  maintenanceByCardId,
  onToggle,
  onSelectCards,
}) => {
  const {skill, cards, isPicked, selectedCards} = entry;
  const selectedIds = selectedCards.map(card => card.id);
  const bulkAction = selectedIds.length < cards.length ? 'selectAll' : 'clear';

  return (
    <View style={tileStyle}>
      <View style={styles.skillHeader}>
        <Touchable
          role="checkbox"
          aria-label={skill.name}
          aria-checked={isPicked}
          style={styles.skillToggle}
          onPress={onToggle}>
          <CheckMark isChecked={isPicked} size={26} />
          <View style={styles.flexible}>
            <Text variant="strong" numberOfLines={2}>
              {skill.name}
            </Text>
            <Text variant="caption">{formatCardCount(entry)}</Text>
          </View>
          {!isPicked && <CardThumbnail card={cards[0]} size={44} />}
        </Touchable>
        {isPicked && (
          <Button
            variant="link"
            label={t(`sessionSetup.${bulkAction}`)}
            aria-label={t(`sessionSetup.${bulkAction}Label`, {
              name: skill.name,
            })}
            onPress={() =>
              onSelectCards(
                bulkAction === 'clear' ? [] : cards.map(card => card.id),
              )
            }
          />
        )}
      </View>
      {isPicked && (
        <View style={styles.cardGrid}>
          {cards.map(card => (
            <CardToggle
              key={card.id}
              card={card}
              maintenance={maintenanceByCardId[card.id]}
              isSelected={selectedIds.includes(card.id)}
              onPress={() => onSelectCards(xor(selectedIds, [card.id]))}
            />
          ))}
        </View>
      )}
    </View>
  );
};
