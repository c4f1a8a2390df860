import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import {Pressable, View} from 'react-native';

import {t} from '~/localization';

import {Face} from './Face';
import {styles} from './styles';

const MAX_TILE_SIZE = 380;
const FACE_FILL_RATIO = 0.84;

/** Returns the arrangement with the largest tiles: one row, or two rows of two. */
const getGrid = (stimulus, {width, height}) => {
  const optionCount = stimulus.options.length;
  const gap = Math.min(width, height) * 0.04;
  const fitTiles = (length, count) => (length - gap * (count + 1)) / count;
  const grids = (optionCount === 4 ? [4, 2] : [optionCount]).map(
    columnCount => {
      const rowCount = optionCount / columnCount + (stimulus.sample ? 1 : 0);
      const tileSize = Math.min(
        MAX_TILE_SIZE,
        fitTiles(width, columnCount),
        fitTiles(height, rowCount),
      );
      return {columnCount, gap, tileSize};
    },
  );
  return maxBy(grids, 'tileSize');
};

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
