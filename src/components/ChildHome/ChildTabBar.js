import ChartLine from 'lucide-react-native/icons/chart-line';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Users from 'lucide-react-native/icons/users';
import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {SyncIndicator} from '~/components/SyncStatus/SyncIndicator';
import {useChild} from '~/hooks/useChild';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {ROUTES, TABS} from '~/navigation/routes';
import {colors, spacing} from '~/theme';

import {ChildAvatarButton} from './ChildAvatarButton';
import {NavigationItem} from './NavigationItem';
import {styles} from './styles';

const TAB_ICONS = {
  [TABS.program]: Layers,
  [TABS.session]: CirclePlay,
  [TABS.graphs]: ChartLine,
  [TABS.reports]: FileText,
};

const Tabs = ({state, navigation, style, itemStyle}) => {
  const openTab = route => {
    // A stack in the focused tab listens for this event to return to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };
  return (
    <View role="tablist" style={style}>
      {state.routes.map((route, index) => (
        <NavigationItem
          key={route.key}
          role="tab"
          aria-selected={index === state.index}
          icon={TAB_ICONS[route.name]}
          label={t(`childHome.tabs.${route.name}`)}
          isSelected={index === state.index}
          style={itemStyle}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
};

const Rail = ({state, navigation, insets}) => {
  const child = useChild();
  return (
    <View
      style={[
        styles.rail,
        {
          // The status bar has dark text, so the rail starts below it.
          marginTop: insets.top,
          marginLeft: insets.left,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}>
      <View style={styles.railChild}>
        <ChildAvatarButton size={52} />
        <Text variant="small" color={colors.textInverse} numberOfLines={1}>
          {child.firstName}
        </Text>
      </View>
      <Tabs
        state={state}
        navigation={navigation}
        style={styles.railTabs}
        itemStyle={styles.railItem}
      />
      <SyncIndicator style={styles.railSync} />
      <NavigationItem
        icon={Users}
        label={t('children.title')}
        style={styles.railItem}
        onPress={() => navigation.getParent().popTo(ROUTES.children)}
      />
    </View>
  );
};

const BottomBar = ({state, navigation, insets}) => (
  <Tabs
    state={state}
    navigation={navigation}
    itemStyle={styles.bottomItem}
    style={[
      styles.bottomBar,
      {
        paddingBottom: Math.max(insets.bottom, spacing.sm),
        paddingLeft: insets.left + spacing.sm,
        paddingRight: insets.right + spacing.sm,
      },
    ]}
  />
);

/** Child Home's navigation: a rail on tablets and a bottom bar on phones. */
export const ChildTabBar = props =>
  useLayout().isTablet ? <Rail {...props} /> : <BottomBar {...props} />;
