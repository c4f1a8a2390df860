import {Pressable, StyleSheet} from 'react-native';

/** The base of every control: a Pressable with a role and visible pressed and disabled states. */
export const Touchable = ({
  role = 'button',
  disabled = false,
  style,
  ...props
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});
