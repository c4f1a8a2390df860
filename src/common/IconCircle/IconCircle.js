import {StyleSheet, View} from 'react-native';

import {radii} from '~/theme';

export const IconCircle = ({icon: Icon, tone, size = 36}) => (
  <View
    style={[
      styles.circle,
      {width: size, height: size, backgroundColor: tone.tint},
    ]}>
    <Icon size={Math.round(size * 0.48)} color={tone.text} />
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
