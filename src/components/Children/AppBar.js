import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '~/common/Button/IconButton';
import {Logo} from '~/common/Logo/Logo';
import {SyncIndicator} from '~/components/SyncStatus/SyncIndicator';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';
import {spacing} from '~/theme';

import {styles} from './styles';

export const AppBar = () => {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {gutter, isTablet} = useLayout();
  return (
    <View
      style={[
        styles.appBar,
        {
          paddingTop: insets.top + spacing.md,
          paddingLeft: insets.left + gutter,
          paddingRight: insets.right + gutter,
        },
      ]}>
      <Logo />
      <View style={styles.appBarActions}>
        <SyncIndicator isInline={isTablet} />
        <IconButton
          variant="inverse"
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </View>
    </View>
  );
};
