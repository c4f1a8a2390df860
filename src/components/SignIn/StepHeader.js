import WifiOff from 'lucide-react-native/icons/wifi-off';
import {View} from 'react-native';

import {Notice} from '~/common/Notice/Notice';
import {Heading, Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {colors} from '~/theme';

import {styles} from './styles';

export const StepHeader = ({title, intro, isOffline}) => (
  <>
    <View style={styles.stepTitles}>
      <Heading variant="title">{title}</Heading>
      <Text color={colors.textSecondary}>{intro}</Text>
    </View>
    {isOffline && (
      <Notice
        isAlert
        icon={WifiOff}
        title={t('signIn.offlineTitle')}
        message={t('signIn.offlineMessage')}
      />
    )}
  </>
);
