import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';
import type { StackParams } from '@/navigation/routes';
import { TabNavigator } from '@/navigation/tab-navigator';
import { BuilderScreen } from '@/screens/builder-screen';
import { ChildEditorScreen } from '@/screens/child-editor-screen';
import { CodeScreen } from '@/screens/code-screen';
import { CounselorBuilderScreen } from '@/screens/counselor-builder-screen';
import { GeneratingScreen } from '@/screens/generating-screen';
import { GroupEditorScreen } from '@/screens/group-editor-screen';
import { LegalScreen } from '@/screens/legal-screen';
import { LockedReaderScreen } from '@/screens/locked-reader-screen';
import { PaywallScreen } from '@/screens/paywall-screen';
import { ReaderScreen } from '@/screens/reader-screen';
import { ReportEditorScreen } from '@/screens/report-editor-screen';
import { ReportScreen } from '@/screens/report-screen';
import { RosterScreen } from '@/screens/roster-screen';
import { SafetyScreen } from '@/screens/safety-screen';
import { StoryTypeScreen } from '@/screens/story-type-screen';
import { StudentScreen } from '@/screens/student-screen';
import { WelcomeScreen } from '@/screens/welcome-screen';
import { useChildLockStore } from '@/store/child-lock-store';
import { useTokenStore } from '@/store/token-store';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const isSignedIn = useTokenStore((state) => state.token !== null);
  const lockedStoryId = useChildLockStore((lock) => lock.lockedStoryId);
  const isMotionReduced = useReducedMotion();
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background[1] } }}
      documentTitle={{ formatter: () => 'Fablelamp' }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {isSignedIn && lockedStoryId !== null && (
          <Stack.Screen
            name="LockedReader"
            component={LockedReaderScreen}
            initialParams={{ storyId: lockedStoryId }}
            options={{ animation: 'fade' }}
          />
        )}
        {isSignedIn && lockedStoryId === null && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="StoryType" component={StoryTypeScreen} />
            <Stack.Screen name="Builder" component={BuilderScreen} />
            <Stack.Screen name="CounselorBuilder" component={CounselorBuilderScreen} />
            <Stack.Screen
              name="Generating"
              component={GeneratingScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="Safety" component={SafetyScreen} />
            <Stack.Screen
              name="Reader"
              component={ReaderScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
            <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
            <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
            <Stack.Screen name="Roster" component={RosterScreen} />
            <Stack.Screen name="Student" component={StudentScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </>
        )}
        {!isSignedIn && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
          </>
        )}
        <Stack.Screen
          name="Legal"
          component={LegalScreen}
          navigationKey={isSignedIn ? 'signed-in' : 'signed-out'}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
