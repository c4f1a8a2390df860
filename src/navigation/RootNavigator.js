import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';

import {CardListForm} from '~/components/CardListForm/CardListForm';
import {CardForm} from '~/components/CardForm/CardForm';
import {ChildForm} from '~/components/ChildForm/ChildForm';
import {ChildScope} from '~/components/ChildHome/ChildScope';
import {Children} from '~/components/Children/Children';
import {Credits} from '~/components/Credits/Credits';
import {Settings} from '~/components/Settings/Settings';
import {Session} from '~/components/Session/Session';
import {SignIn} from '~/components/SignIn/SignIn';
import {SkillForm} from '~/components/SkillForm/SkillForm';
import {Startup} from '~/components/Startup/Startup';
import {SyncStatus} from '~/components/SyncStatus/SyncStatus';
import {t} from '~/localization';
import {selectAuthStatus} from '~/store/auth/authSlice';
import {colors} from '~/theme';

import {ChildHomeTabs} from './ChildHomeTabs';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    primary: colors.accent,
  },
};
const DOCUMENT_TITLE = {formatter: () => t('common.appName')};
const SCREEN_OPTIONS = {headerShown: false, statusBarStyle: 'dark'};
const NAVY_HEADER_OPTIONS = {statusBarStyle: 'light'};

const renderChildScope = ({route, children}) => (
  <ChildScope childId={route.params.childId}>{children}</ChildScope>
);

// Metro inlines each import at its use, so `getComponent` evaluates a screen's modules when it opens, not at launch.
export const RootNavigator = () => {
  const status = useSelector(selectAuthStatus);
  if (status !== 'signed_in' && status !== 'signed_out') {
    return <Startup status={status} />;
  }
  return (
    <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {status === 'signed_out' ? (
          <Stack.Screen
            name={ROUTES.signIn}
            component={SignIn}
            options={NAVY_HEADER_OPTIONS}
          />
        ) : (
          <>
            <Stack.Screen
              name={ROUTES.children}
              component={Children}
              options={NAVY_HEADER_OPTIONS}
            />
            <Stack.Screen
              name={ROUTES.childForm}
              getComponent={() => ChildForm}
            />
            <Stack.Screen
              name={ROUTES.settings}
              getComponent={() => Settings}
            />
            <Stack.Screen
              name={ROUTES.syncStatus}
              getComponent={() => SyncStatus}
            />
            <Stack.Screen name={ROUTES.credits} getComponent={() => Credits} />
            <Stack.Group screenLayout={renderChildScope}>
              <Stack.Screen
                name={ROUTES.childHome}
                getComponent={() => ChildHomeTabs}
              />
              <Stack.Screen
                name={ROUTES.cardForm}
                getComponent={() => CardForm}
              />
              <Stack.Screen
                name={ROUTES.session}
                getComponent={() => Session}
              />
              <Stack.Screen
                name={ROUTES.skillForm}
                getComponent={() => SkillForm}
              />
              <Stack.Screen
                name={ROUTES.cardListForm}
                getComponent={() => CardListForm}
              />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
