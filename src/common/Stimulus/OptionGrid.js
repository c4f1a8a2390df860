import chunk from 'lodash/chunk';
import {Pressable, View} from 'react-native';

import {t} from '~/localization';

import {Face} from './Face';
import {getGrid} from './getGrid';
import {styles} from './styles';

const FACE_FILL_RATIO = 0.84;

/** The options of a choice card, or a match card's sample above them. All share the target's colors. */
export const OptionGrid = ({stimulus, size, isDisabled, onSelect}) => {
  const {card, sample, options} = stimulus;
  const {columnCount, gap, tileSize} = getGrid(stimulus, size);
  const tileStyle = [
    styles.tile,
    {
      width: tileSize,
      height: tileSize,
      borderRadius: Math.min(24, tileSize / 8),
      backgroundColor: card.bgColor,
    },
  ];
  const faceProps = {
    color: card.textColor,
    width: tileSize * FACE_FILL_RATIO,
    height: tileSize * FACE_FILL_RATIO,
  };
  const tiles = options.map((face, index) =>
    onSelect ? (
      // Not a Touchable: dimming the row while it is disabled would flicker in front of the child.
      <Pressable
        key={index}
        role="button"
        aria-label={face.label}
        disabled={isDisabled}
        style={({pressed}) => [tileStyle, pressed && styles.pressedTile]}
        onPress={() => onSelect(index)}>
        <Face isDecorative face={face} {...faceProps} />
      </Pressable>
    ) : (
      <View key={index} style={tileStyle}>
        <Face face={face} {...faceProps} />
      </View>
    ),
  );

  return (
    <View style={[styles.grid, {gap}]}>
      {sample && (
        <View style={[tileStyle, styles.sampleTile]}>
          <Face face={sample} {...faceProps} />
        </View>
      )}
      <View role="group" aria-label={t('stimulus.options')} style={{gap}}>
        {chunk(tiles, columnCount).map((row, rowIndex) => (
          <View key={rowIndex} style={[styles.row, {gap}]}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
};
