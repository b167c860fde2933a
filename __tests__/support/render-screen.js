import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DialogHost } from '@/components/ui/dialog-host';
import { queryClient } from '@/services/query-client';

const Stack = createNativeStackNavigator();
const ROUTE_NAMES = [
  'Tabs',
  'Code',
  'Legal',
  'StoryType',
  'Builder',
  'CounselorBuilder',
  'Generating',
  'Safety',
  'Reader',
  'Report',
  'ReportEditor',
  'ChildEditor',
  'GroupEditor',
  'Roster',
  'Student',
  'Paywall',
];
const EmptyScreen = () => null;

/** Renders one screen above an empty Tabs route. `getRoute` tells where it has navigated. */
export async function renderScreen(component, params) {
  const navigationRef = createNavigationContainerRef();
  await renderAsync(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Tabs' }, { name: 'Subject', params }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={component} />
            {ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
        <DialogHost />
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
  return { getRoute: () => navigationRef.getCurrentRoute() };
}
