import {memo, useState} from 'react';
import {View} from 'react-native';

import {Face} from './Face';
import {InstructionFace} from './InstructionFace';
import {OptionGrid} from './OptionGrid';
import {styles} from './styles';

const FACE_FILL_RATIO = 0.84;

const StimulusContent = ({stimulus, size, ...optionProps}) => {
  const {card, presentation, sample, options} = stimulus;
  if (options.length > 0) {
    return <OptionGrid stimulus={stimulus} size={size} {...optionProps} />;
  }
  if (sample) {
    return (
      <Face
        face={sample}
        color={card.textColor}
        width={size.width * FACE_FILL_RATIO}
        height={size.height * FACE_FILL_RATIO}
      />
    );
  }
  return (
    <InstructionFace
      card={card}
      size={size}
      isResponseShown={presentation === 'instruction'}
    />
  );
};

/**
 * A card as the child sees it. `stimulus` comes from `createStimulus` or `createPreviewStimulus`, and `style` sets
 * the size. With `onSelect(index)`, the options of a choice or match card can be touched.
 */
export const Stimulus = memo(({stimulus, onSelect, isDisabled, style}) => {
  const [size, setSize] = useState({width: 0, height: 0});
  const background =
    stimulus.options.length > 0
      ? styles.optionBackground
      : {backgroundColor: stimulus.card.bgColor};

  return (
    <View
      style={[styles.frame, background, style]}
      onLayout={({nativeEvent: {layout}}) => setSize(layout)}>
      <View style={styles.content}>
        <StimulusContent
          stimulus={stimulus}
          size={size}
          isDisabled={isDisabled}
          onSelect={onSelect}
        />
      </View>
    </View>
  );
});
