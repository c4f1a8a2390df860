import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {colors} from '~/theme';

import {styles} from './styles';

export const CreditRow = ({credit, icon: Icon, ...props}) => (
  <Touchable style={styles.row} {...props}>
    <View style={styles.rowText}>
      <Text variant="strong">{credit.name}</Text>
      <Text variant="caption">{`${credit.author} · ${credit.license}`}</Text>
    </View>
    <Icon size={20} color={colors.textSecondary} />
  </Touchable>
);
