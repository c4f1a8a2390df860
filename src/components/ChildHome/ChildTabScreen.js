import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {View} from 'react-native';

import {IconButton} from '~/common/Button/IconButton';
import {MAX_SUBTITLE_SCALE, ScreenHeader} from '~/common/Screen/ScreenHeader';
import {TabScreen} from '~/common/Screen/TabScreen';
import {Heading, Text} from '~/common/Text/Text';
import {SyncIndicator} from '~/components/SyncStatus/SyncIndicator';
import {useChild} from '~/hooks/useChild';
import {useLayout} from '~/hooks/useLayout';
import {useTodayTrialCount} from '~/hooks/useTodayTrialCount';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';

import {ChildAvatarButton} from './ChildAvatarButton';
import {styles} from './styles';

const PhoneHeader = ({child, subtitle, actions}) => {
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.phoneHeader}>
        <IconButton
          icon={ChevronLeft}
          label={t('children.title')}
          onPress={() =>
            navigation.navigate(ROUTES.children, undefined, {pop: true})
          }
        />
        <ChildAvatarButton size={44} />
        <View style={styles.phoneTitles}>
          <Heading numberOfLines={1}>{child.firstName}</Heading>
          <Text variant="caption" maxFontSizeMultiplier={MAX_SUBTITLE_SCALE}>
            {subtitle}
          </Text>
        </View>
        <SyncIndicator isOnLight style={styles.phoneSync} />
      </View>
      {actions && <View style={styles.phoneActions}>{actions}</View>}
    </>
  );
};

/** The frame of a Child Home tab. `actions` sit beside the title on tablets and in their own row on phones. */
export const ChildTabScreen = ({title, actions, children}) => {
  const child = useChild();
  const {isTablet} = useLayout();
  const subtitle = t('teaching.trialsToday', {
    count: useTodayTrialCount(child.id),
  });
  return (
    <TabScreen>
      {isTablet ? (
        <ScreenHeader title={title} subtitle={subtitle}>
          {actions}
        </ScreenHeader>
      ) : (
        <PhoneHeader child={child} subtitle={subtitle} actions={actions} />
      )}
      {children}
    </TabScreen>
  );
};
