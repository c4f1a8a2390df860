import uniqBy from 'lodash/uniqBy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {View} from 'react-native';

import {Picture} from '~/common/Picture/Picture';
import {Text} from '~/common/Text/Text';
import {fonts} from '~/theme';

import {styles} from './styles';

const MAX_SAMPLE_TEXT_LENGTH = 12;
// In an instruction, words in parentheses are done and not said.
const PARENTHESIZED_TEXT = /\s*\([^)]*\)/g;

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

const SpokenSample = ({cards, tone}) => {
  const text = cards
    .map(card => card.sdText.replace(PARENTHESIZED_TEXT, '').trim())
    .find(Boolean);
  return text ? (
    <View style={styles.speechBubble}>
      <Text
        variant="label"
        allowFontScaling={false}
        numberOfLines={2}
        color={tone.text}
        style={styles.centered}>
        {text}
      </Text>
    </View>
  ) : (
    <MessageCircle size={44} strokeWidth={1.5} color={tone.text} />
  );
};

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
  return <SpokenSample cards={cards} tone={tone} />;
};

/** A decorative banner with the first pictures of `cards`, or else their text, or else the first instruction. */
export const SkillCover = ({cards, tone, height}) => (
  <View
    aria-hidden
    style={[styles.cover, {height, backgroundColor: tone.tint}]}>
    <CoverContent cards={cards} tone={tone} height={height} />
  </View>
);
