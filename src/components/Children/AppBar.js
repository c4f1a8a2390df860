import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Logo} from '~/common/Logo/Logo';
import {useLayout} from '~/hooks/useLayout';
import {spacing} from '~/theme';

import {styles} from './styles';

export const AppBar = () => {
  const insets = useSafeAreaInsets();
  const {gutter} = useLayout();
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
    </View>
  );
};
