import CloudOff from 'lucide-react-native/icons/cloud-off';
import Layers from 'lucide-react-native/icons/layers';
import Star from 'lucide-react-native/icons/star';
import {View} from 'react-native';

import {CardFan} from '~/common/EmptyState/CardFan';
import {Logo} from '~/common/Logo/Logo';
import {Text} from '~/common/Text/Text';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {colors} from '~/theme';

import {styles} from './styles';

const BENEFIT_ICONS = {cards: Layers, mastery: Star, offline: CloudOff};

export const BrandPanel = () => {
  const {isTablet, hasTwoPanes} = useLayout();

  return (
    <View style={[styles.brand, hasTwoPanes && styles.pane]}>
      <Logo />
      <CardFan cardWidth={isTablet ? 148 : 72} />
      <Text
        variant={isTablet ? 'subtitle' : 'label'}
        color={colors.textInverse}
        style={styles.tagline}>
        {t('signIn.tagline')}
      </Text>
      {isTablet && (
        <View style={styles.benefits}>
          {Object.entries(BENEFIT_ICONS).map(([key, Icon]) => (
            <View key={key} style={styles.benefit}>
              <Icon size={20} color={colors.navigationText} />
              <Text color={colors.navigationText}>
                {t(`signIn.benefits.${key}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
};
