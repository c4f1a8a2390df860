import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {IconButton} from '~/common/Button/IconButton';
import {t} from '~/localization';
import {colors} from '~/theme';

import {Input} from './Input';
import {styles} from './styles';

export const SearchField = ({label, value, onChange, style}) => (
  <View style={[styles.search, style]}>
    <Input
      label={label}
      placeholder={label}
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.searchInput}
      onChangeText={onChange}
    />
    <View style={styles.searchIcon}>
      <Search size={20} color={colors.textSecondary} />
    </View>
    {value !== '' && (
      <IconButton
        icon={X}
        label={t('common.clearSearch')}
        style={styles.searchClear}
        onPress={() => onChange('')}
      />
    )}
  </View>
);
