import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {colors} from '~/theme';

import {styles} from './styles';

/** An icon above its label, in the rail or the tab bar. */
export const NavigationItem = ({
  icon: Icon,
  label,
  isSelected = false,
  style,
  ...props
}) => {
  'use memo';

  const color = isSelected ? colors.textInverse : colors.navigationText;
  return (
    <Touchable
      aria-label={label}
      style={[styles.item, isSelected && styles.selectedItem, style]}
      {...props}>
      <Icon size={24} color={color} />
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}>
        {label}
      </Text>
    </Touchable>
  );
};
