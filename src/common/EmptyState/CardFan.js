import {StyleSheet, View} from 'react-native';

import {Picture} from '~/common/Picture/Picture';
import {createLibraryImageKey} from '~/services/imageKeys';
import {colors, radii} from '~/theme';

// The last card is drawn on top.
const CARDS = [
  {imageName: 'apple_noto', offset: -0.72, drop: 0.1, angle: '-12deg'},
  {imageName: 'banana_noto', offset: 0.72, drop: 0.1, angle: '12deg'},
  {imageName: 'horse_noto', offset: 0, drop: 0, angle: '0deg'},
];

/** The brand illustration: three picture cards, each `cardWidth` wide. */
export const CardFan = ({cardWidth = 96}) => (
  <View
    aria-hidden
    style={[styles.fan, {width: cardWidth * 2.7, height: cardWidth * 1.45}]}>
    {CARDS.map(({imageName, offset, drop, angle}) => (
      <View
        key={imageName}
        style={[
          styles.card,
          {
            width: cardWidth,
            height: cardWidth * 1.25,
            transform: [
              {translateX: offset * cardWidth},
              {translateY: drop * cardWidth},
              {rotate: angle},
            ],
          },
        ]}>
        <Picture
          imageKey={createLibraryImageKey(imageName)}
          style={{width: cardWidth * 0.72, height: cardWidth * 0.72}}
        />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  fan: {alignItems: 'center'},
  card: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 16px rgba(18, 32, 58, 0.16)',
  },
});
