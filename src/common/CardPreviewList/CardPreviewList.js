import {StyleSheet, View} from 'react-native';

import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {getCardLabel, hasFace} from '~/services/program';
import {colors, radii, spacing, tones} from '~/theme';

const MAX_GRID_LABEL_LENGTH = 14;
// One for a singular and one for a plural.
const MAX_GRID_PATTERN_COUNT = 2;

const hasShortLabel = card =>
  getCardLabel(card).length <= MAX_GRID_LABEL_LENGTH;

/** Returns the instruction of `card` without its label, so that "Touch the cow" and "Touch the pig" are equal. */
const getInstructionPattern = card =>
  card.sdText.toLowerCase().replace(getCardLabel(card).toLowerCase(), '');

/** The grid omits instructions, so it suits only picture cards that ask nearly the same thing. */
const isGridSufficient = cards =>
  cards.every(card => card.imageKey && hasShortLabel(card)) &&
  new Set(cards.map(getInstructionPattern)).size <= MAX_GRID_PATTERN_COUNT;

const CardCell = ({card}) => (
  <View role="listitem" style={styles.cell}>
    <View style={styles.cellContent}>
      <CardThumbnail card={card} size={76} />
      <Text variant="caption" color={colors.textPrimary} style={styles.label}>
        {getCardLabel(card)}
      </Text>
    </View>
  </View>
);

const CardLine = ({card, hasThumbnail, isFaceExpected}) => (
  <View role="listitem" style={styles.line}>
    {hasThumbnail && <CardThumbnail card={card} size={64} />}
    <View style={styles.lineText}>
      <Text variant="label">{card.sdText}</Text>
      {card.targetResponse && (
        <Text variant="caption">{card.targetResponse}</Text>
      )}
      {isFaceExpected && !hasFace(card) && (
        <Text variant="caption" color={tones.amber.text}>
          {t('teaching.missingFace')}
        </Text>
      )}
    </View>
  </View>
);

/** Shows the content of `cards` that are not yet in a program. `isFaceExpected` flags those with nothing to look at. */
export const CardPreviewList = ({cards, isFaceExpected = false}) => {
  const isGrid = isGridSufficient(cards);
  const hasThumbnails = cards.some(hasFace);
  const Item = isGrid ? CardCell : CardLine;
  return (
    <View role="list" style={isGrid && styles.grid}>
      {cards.map((card, index) => (
        <Item
          key={index}
          card={card}
          hasThumbnail={hasThumbnails}
          isFaceExpected={isFaceExpected}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {margin: -spacing.xs, flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: `${100 / 3}%`, padding: spacing.xs},
  cellContent: {
    flexGrow: 1,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  label: {textAlign: 'center'},
  line: {
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  lineText: {flex: 1},
});
