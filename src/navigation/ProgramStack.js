import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {Library} from '~/components/Library/Library';
import {Program} from '~/components/Program/Program';
import {SkillDetail} from '~/components/SkillDetail/SkillDetail';

import {PROGRAM_ROUTES} from './routes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {headerShown: false};

export const ProgramStack = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name={PROGRAM_ROUTES.skills} component={Program} />
    <Stack.Screen name={PROGRAM_ROUTES.library} component={Library} />
    <Stack.Screen name={PROGRAM_ROUTES.skillDetail} component={SkillDetail} />
  </Stack.Navigator>
);
