import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {t} from '~/localization';

import {getFittedTextStyle} from './getFittedTextStyle';
import {InstructionText} from './InstructionText';
import {styles} from './styles';

const MAX_WIDTH = 820;
const SPACE_BEFORE_FINAL_DIRECTION = /\s+(?=\([^)]*\)$)/;

/** A card with nothing for the child to look at. Its text is for the instructor. */
export const InstructionFace = ({card, size, isResponseShown}) => {
  const width = Math.min(size.width * 0.88, MAX_WIDTH);
  const response =
    isResponseShown &&
    card.targetResponse &&
    t('stimulus.expectedResponse', {text: card.targetResponse});
  const instructionStyle = getFittedTextStyle(card.sdText, {
    width,
    height: size.height * 0.52,
    maxFontSize: Math.min(44, width / 10),
  });

  return (
    <View style={[styles.instruction, {width}]}>
      {card.sdText !== '' && (
        <InstructionText
          sdText={card.sdText.replace(SPACE_BEFORE_FINAL_DIRECTION, '\n')}
          allowFontScaling={false}
          color={card.textColor}
          style={[styles.centered, instructionStyle]}
        />
      )}
      {response ? (
        <>
          <View style={[styles.rule, {backgroundColor: card.textColor}]} />
          <Text
            allowFontScaling={false}
            color={card.textColor}
            style={[
              styles.centered,
              getFittedTextStyle(response, {
                width,
                height: size.height * 0.3,
                maxFontSize: Math.min(24, width / 17),
              }),
            ]}>
            {response}
          </Text>
        </>
      ) : null}
    </View>
  );
};
