import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { durations } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import type { TabParams } from '@/navigation/routes';
import { TabBar } from '@/navigation/tab-bar';
import { ChildrenScreen } from '@/screens/children-screen';
import { HomeScreen } from '@/screens/home-screen';
import { LibraryScreen } from '@/screens/library-screen';
import { SessionLibraryScreen } from '@/screens/session-library-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { selectMode, useAccountStore } from '@/store/account-store';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const mode = useAccountStore(selectMode);
  const isMotionReduced = useReducedMotion();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'fade',
        transitionSpec: { animation: 'timing', config: { duration: durations.tab } },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Children" component={ChildrenScreen} />
      <Tab.Screen
        name="Library"
        component={mode === 'counselor' ? SessionLibraryScreen : LibraryScreen}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
