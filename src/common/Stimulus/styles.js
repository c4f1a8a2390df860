import {StyleSheet} from 'react-native';

import {colors, fonts, radii, spacing, tones} from '~/theme';

const centerContent = {alignItems: 'center', justifyContent: 'center'};

export const styles = StyleSheet.create({
  frame: {borderRadius: radii.sheet, overflow: 'hidden'},
  // Out of the flow, so that content sized from the frame never resizes the frame.
  content: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    ...centerContent,
  },
  optionBackground: {backgroundColor: tones.blue.tint},
  face: centerContent,
  displayText: {fontFamily: fonts.reading, textAlign: 'center'},
  instruction: {alignItems: 'center', gap: spacing.md},
  direction: {fontFamily: fonts.regular},
  centered: {textAlign: 'center'},
  rule: {width: 48, height: 2, opacity: 0.2},
  grid: {alignItems: 'center'},
  row: {flexDirection: 'row', justifyContent: 'center'},
  tile: {...centerContent, boxShadow: '0 1px 2px rgba(18, 32, 58, 0.1)'},
  pressedTile: {opacity: 0.7},
  sampleTile: {borderWidth: 2, borderColor: colors.textPrimary},
});
