// The root stack: five tabs with a stack each, and the modal screens above them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { RenderErrorBoundary } from '../components/feedback/RenderErrorBoundary.js';
import { useSetting } from '../hooks/useSettings.js';
import { OnboardingScreen } from '../screens/OnboardingScreen.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { navigationRef } from './navigationRef.js';
import { MODAL_SCREENS, PUSHED_SCREENS, TAB_SCREENS } from './routes.js';
import { TabBar } from './TabBar.js';
import { TABS } from './tabs.js';
import { useDeepLinks } from './useDeepLinks.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function renderScreen([name, component]) {
  return <Stack.Screen key={name} name={name} component={component} />;
}

function renderErrorBoundary({ navigation, children }) {
  return (
    <RenderErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </RenderErrorBoundary>
  );
}

function ScreenStack({ initialRouteName, children }) {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false, animation }}
      screenLayout={renderErrorBoundary}
    >
      {children}
      {Object.entries(PUSHED_SCREENS).map(renderScreen)}
    </Stack.Navigator>
  );
}

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={`${name}Tab`}>
          {() => <ScreenStack initialRouteName={name}>{renderScreen([name, TAB_SCREENS[name]])}</ScreenStack>}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function useNavigationTheme() {
  const { colorScheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);
}

export function AppNavigator() {
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  const modalAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(isReady);

  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()} onReady={() => setIsReady(true)}>
      <ScreenStack>
        {renderScreen(hasCompletedOnboarding ? ['Tabs', Tabs] : ['Onboarding', OnboardingScreen])}
        {/* Not `presentation: 'modal'`: on iOS that would cover sheets and toasts. */}
        <Stack.Group screenOptions={{ animation: modalAnimation, gestureEnabled: false }}>
          {Object.entries(MODAL_SCREENS).map(renderScreen)}
        </Stack.Group>
      </ScreenStack>
    </NavigationContainer>
  );
}
