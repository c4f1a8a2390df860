import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import {IconCircle} from '~/common/IconCircle/IconCircle';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {colors} from '~/theme';

import {styles} from './styles';

export const SettingsRow = ({icon, tone, title, hint, onPress}) => (
  <Touchable style={styles.row} onPress={onPress}>
    <IconCircle icon={icon} tone={tone} size={44} />
    <View style={styles.rowText}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption">{hint}</Text>
    </View>
    <ChevronRight size={20} color={colors.textSecondary} />
  </Touchable>
);
