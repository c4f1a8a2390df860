import {StyleSheet, View} from 'react-native';

import {Heading, Text} from '~/common/Text/Text';
import {colors, radii, spacing} from '~/theme';

/** A white rounded surface, with an optional heading and one line under it. */
export const Tile = ({title, hint, style, children, ...props}) => (
  <View style={[tileStyle, styles.content, style]} {...props}>
    {title && (
      <View>
        <Heading>{title}</Heading>
        {hint && <Text variant="caption">{hint}</Text>}
      </View>
    )}
    {children}
  </View>
);

/** The tile's surface alone, for touchable tiles and lists. */
export const tileStyle = {
  borderRadius: radii.tile,
  backgroundColor: colors.surface,
  boxShadow: '0 1px 2px rgba(18, 32, 58, 0.07)',
};

const styles = StyleSheet.create({
  content: {padding: spacing.tile, gap: spacing.lg},
});
