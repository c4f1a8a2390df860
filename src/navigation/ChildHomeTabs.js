import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {ChildTabBar} from '~/components/ChildHome/ChildTabBar';
import {Graphs} from '~/components/Graphs/Graphs';
import {Reports} from '~/components/Reports/Reports';
import {SessionSetup} from '~/components/SessionSetup/SessionSetup';
import {useLayout} from '~/hooks/useLayout';

import {ProgramStack} from './ProgramStack';
import {TABS} from './routes';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <ChildTabBar {...props} />;

export const ChildHomeTabs = () => {
  const {isTablet} = useLayout();
  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isTablet ? 'left' : 'bottom',
      }}>
      <Tab.Screen name={TABS.program} component={ProgramStack} />
      <Tab.Screen name={TABS.session} component={SessionSetup} />
      <Tab.Screen name={TABS.graphs} component={Graphs} />
      <Tab.Screen name={TABS.reports} component={Reports} />
    </Tab.Navigator>
  );
};
