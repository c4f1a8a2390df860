import {memo} from 'react';
import {View} from 'react-native';

import {Picture} from '~/common/Picture/Picture';
import {Text} from '~/common/Text/Text';

import {getFittedTextStyle} from './getFittedTextStyle';
import {styles} from './styles';

const MAX_FONT_SIZE = 280;
const CAPTION_HEIGHT_RATIO = 0.25;

/** A card's picture, its display text, or the text under the picture. */
export const Face = memo(
  ({face, color, width, height, isDecorative = false}) => {
    const {label, imageKey, displayText} = face;
    const textHeight = imageKey ? height * CAPTION_HEIGHT_RATIO : height;
    return (
      <View aria-hidden={isDecorative} style={[styles.face, {width, height}]}>
        {imageKey && (
          <Picture
            imageKey={imageKey}
            label={isDecorative ? undefined : label}
            style={{width, height: displayText ? height - textHeight : height}}
          />
        )}
        {displayText ? (
          <Text
            allowFontScaling={false}
            color={color}
            style={[
              styles.displayText,
              getFittedTextStyle(displayText, {
                width,
                height: textHeight,
                maxFontSize: MAX_FONT_SIZE,
              }),
            ]}>
            {displayText}
          </Text>
        ) : null}
      </View>
    );
  },
);
