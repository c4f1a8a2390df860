import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {ChipGroup} from '~/common/Chip/ChipGroup';

import {FieldMessage} from './FieldMessage';
import {styles} from './styles';

/** A ChipGroup for the form field `name`, with a `hint` under it. */
export const ChipField = ({control, name, hint, ...groupProps}) => {
  const {field} = useController({control, name});
  return (
    <View style={styles.chipField}>
      <ChipGroup
        value={field.value}
        onChange={field.onChange}
        {...groupProps}
      />
      <FieldMessage hint={hint} />
    </View>
  );
};
