import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';

import {FieldMessage} from './FieldMessage';
import {styles} from './styles';

/** A switch whose whole row is the touch target. */
export const SwitchRow = ({label, hint, value, onChange}) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={hint}
    style={[styles.row, styles.switchRow]}
    onPress={() => onChange(!value)}>
    <View style={styles.rowText}>
      <Text variant="label">{label}</Text>
      <FieldMessage hint={hint} />
    </View>
    <View style={[styles.switchTrack, value && styles.switchTrackOn]}>
      <View style={styles.switchThumb} />
    </View>
  </Touchable>
);

export const SwitchField = ({control, name, ...props}) => {
  const {field} = useController({control, name});
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
};
