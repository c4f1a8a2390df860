import uniqBy from 'lodash/uniqBy';
import {View} from 'react-native';

import {Picture} from '~/common/Picture/Picture';
import {Text} from '~/common/Text/Text';
import {fonts} from '~/theme';

import {styles} from './styles';

const MAX_SAMPLE_TEXT_LENGTH = 12;

const Pictures = ({cards, height}) => {
  const [first, second, third] = cards;
  return (third ? [second, first, third] : cards).map(card => {
    const size = height * (third && card !== first ? 0.44 : 0.7);
    return (
      <Picture
        key={card.imageKey}
        imageKey={card.imageKey}
        style={{width: size, height: size}}
      />
    );
  });
};

const formatSampleText = cards =>
  cards
    .map(card => card.displayText)
    .reduce((sample, text) => {
      const longerSample = `${sample}  ${text}`;
      return longerSample.length > MAX_SAMPLE_TEXT_LENGTH
        ? sample
        : longerSample;
    });

const CoverContent = ({cards, tone, height}) => {
  const pictureCards = uniqBy(
    cards.filter(card => card.imageKey),
    'imageKey',
  );
  if (pictureCards.length > 0) {
    return <Pictures cards={pictureCards.slice(0, 3)} height={height} />;
  }
  const textCards = cards.filter(card => card.displayText).slice(0, 3);
  if (textCards.length > 0) {
    const text = formatSampleText(textCards);
    const fontSize =
      height * (text.length > MAX_SAMPLE_TEXT_LENGTH ? 0.18 : 0.28);
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        color={tone.text}
        style={[
          styles.centered,
          {fontFamily: fonts.reading, fontSize, lineHeight: fontSize * 1.4},
        ]}>
        {text}
      </Text>
    );
  }
  return (
    <View style={styles.speechBubble}>
      <Text
        variant="small"
        allowFontScaling={false}
        numberOfLines={3}
        color={tone.text}
        style={styles.centered}>
        {cards[0].sdText}
      </Text>
    </View>
  );
};

/** A decorative banner with the first pictures of `cards`, or else their text, or else the first instruction. */
export const SkillCover = ({cards, tone, height}) => (
  <View
    aria-hidden
    style={[styles.cover, {height, backgroundColor: tone.tint}]}>
    <CoverContent cards={cards} tone={tone} height={height} />
  </View>
);
