import {
  DarkTheme,
  type LinkingOptions,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Linking } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AlertMapScreen } from '../features/alerts/screens/AlertMapScreen';
import { AlertsScreen } from '../features/alerts/screens/AlertsScreen';
import { BestDepartureScreen } from '../features/bestDeparture/screens/BestDepartureScreen';
import { PurchaseSheet } from '../features/billing/components/PurchaseSheet';
import { CompareScreen } from '../features/compare/screens/CompareScreen';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { PlannerScreen } from '../features/planner/screens/PlannerScreen';
import { StopsScreen } from '../features/planner/screens/StopsScreen';
import { RadarScreen } from '../features/radar/screens/RadarScreen';
import { RoutesScreen } from '../features/routes/screens/RoutesScreen';
import { CreditsScreen } from '../features/settings/screens/CreditsScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { StandbyScreen } from '../features/standby/screens/StandbyScreen';
import { TripOpener } from '../features/trip/components/TripOpener';
import { TripScreen } from '../features/trip/screens/TripScreen';
import { TripDaysScreen } from '../features/tripDays/screens/TripDaysScreen';
import { LINK_PREFIX, type RootStackParams } from '../shared/navigation';
import { colors } from '../shared/theme';
import { useAppStore } from '../store/StoresProvider';
import { useHasRecovered } from './RecoveryBoundary';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    primary: colors.accent,
  },
};

const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: [LINK_PREFIX],
  // The default gives up after 150 ms, which a cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Routes',
    screens: { Planner: 'route/:routeId?', Trip: 'trip' },
  },
};

/** It overrides the launch link, which can name the screen that failed. */
const RECOVERY_STATE = { routes: [{ name: 'Routes' }] };

const ANY_ORIENTATION = { orientation: 'default' } as const;

interface AppNavigatorProps {
  navigation: NavigationContainerRefWithCurrent<RootStackParams>;
}

export function AppNavigator({ navigation }: AppNavigatorProps) {
  const isOnboarded = useAppStore('settings', state => state.onboarded);
  const hasRecovered = useHasRecovered();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      linking={LINKING}
      initialState={hasRecovered ? RECOVERY_STATE : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          orientation: 'portrait',
          // From iOS 26 a swipe anywhere goes back, which competes with the dial and the map.
          fullScreenGestureEnabled: false,
          animation,
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Routes" component={RoutesScreen} />
            <Stack.Screen name="Planner" component={PlannerScreen} />
            <Stack.Screen name="Stops" component={StopsScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="AlertMap" component={AlertMapScreen} />
            <Stack.Screen name="Radar" component={RadarScreen} />
            <Stack.Screen
              name="Trip"
              component={TripScreen}
              options={ANY_ORIENTATION}
            />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen
              name="BestDeparture"
              component={BestDepartureScreen}
            />
            <Stack.Screen name="TripDays" component={TripDaysScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            <Stack.Screen
              name="Standby"
              component={StandbyScreen}
              options={ANY_ORIENTATION}
            />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      <TripOpener />
      <PurchaseSheet />
    </NavigationContainer>
  );
}
