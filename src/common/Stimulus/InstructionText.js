import {Text as NativeText} from 'react-native';

import {Text} from '~/common/Text/Text';
import {t} from '~/localization';

import {styles} from './styles';

// The capture group puts each direction at an odd index of the split.
const DIRECTION_PATTERN = /(\([^)]*\))/;

/** An instruction. Words to say are quoted, unless lighter directions in parentheses already set them apart. */
export const InstructionText = ({sdText, ...props}) => {
  const parts = sdText.split(DIRECTION_PATTERN);
  return (
    <Text variant="heading" {...props}>
      {parts.length === 1
        ? t('stimulus.quotation', {text: sdText})
        : parts.map((part, index) => (
            <NativeText key={index} style={index % 2 === 1 && styles.direction}>
              {part}
            </NativeText>
          ))}
    </Text>
  );
};
