import MessageCircle from 'lucide-react-native/icons/message-circle';
import {StyleSheet, View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {colors, fonts, radii} from '~/theme';

import {Picture} from './Picture';

const MIN_FONT_SIZE = 10;

const ThumbnailContent = ({card, size}) => {
  if (card?.imageKey) {
    return (
      <Picture
        imageKey={card.imageKey}
        style={{width: size * 0.8, height: size * 0.8}}
      />
    );
  }
  if (card?.displayText) {
    const fontSize = Math.max(
      MIN_FONT_SIZE,
      Math.min(size / 2, (size * 1.4) / card.displayText.length),
    );
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.text, {fontSize, lineHeight: fontSize * 1.3}]}>
        {card.displayText}
      </Text>
    );
  }
  return <MessageCircle size={size * 0.42} color={colors.textSecondary} />;
};

/** A decorative square with a card's picture, its display text, or a speech bubble. */
export const CardThumbnail = ({
  card,
  size = 52,
  backgroundColor = colors.background,
}) => (
  <View
    aria-hidden
    style={[styles.thumbnail, {width: size, height: size, backgroundColor}]}>
    <ThumbnailContent card={card} size={size} />
  </View>
);

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  text: {fontFamily: fonts.reading, textAlign: 'center'},
});
