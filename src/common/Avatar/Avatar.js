import {StyleSheet, View} from 'react-native';

import {Picture} from '~/common/Picture/Picture';
import {Text} from '~/common/Text/Text';
import {getDecorativeTone, radii} from '~/theme';

/** The child's photo, or their initial on a tint. */
export const Avatar = ({child, size}) => {
  const tone = getDecorativeTone(child.id);
  const [initial = ''] = child.firstName;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: tone.tint},
      ]}>
      {child.photoKey ? (
        <Picture
          imageKey={child.photoKey}
          contentFit="cover"
          style={{width: size, height: size}}
        />
      ) : (
        <Text
          variant="strong"
          allowFontScaling={false}
          color={tone.text}
          style={{fontSize: size * 0.42, lineHeight: size * 0.6}}>
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
