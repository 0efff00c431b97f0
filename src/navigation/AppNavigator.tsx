import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from '@rneui/themed';
import { useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Routes } from './routes';
import { withTracker } from './withTracker';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import AddDeviceScreen from '../screens/devices/AddDeviceScreen';
import DeviceDetailScreen from '../screens/devices/DeviceDetailScreen';
import DeviceListScreen from '../screens/devices/DeviceListScreen';
import NameDeviceScreen from '../screens/devices/NameDeviceScreen';
import FindNearbyScreen from '../screens/nearby/FindNearbyScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';

const Stack = createStackNavigator<Routes>();

const DeviceDetailRoute = withTracker<'DeviceDetail'>(DeviceDetailScreen);
const FindNearbyRoute = withTracker<'FindNearby'>(FindNearbyScreen);

/** Narrower than the default, so that a drag on a map or slider does not start swipe-back. */
const SWIPE_BACK_EDGE_WIDTH = 20;

export default function AppNavigator(): ReactElement {
  const { retention } = useServices();
  const { onboardingDone } = useSettings();
  const { mode, palette } = useTheme().theme;
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (isReady) retention.startCleanup();
  }, [isReady, retention]);

  const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          gestureResponseDistance: SWIPE_BACK_EDGE_WIDTH,
          ...(isMotionReduced && { animation: 'fade' }),
        }}
      >
        {onboardingDone ? (
          <>
            <Stack.Screen name="DeviceList" component={DeviceListScreen} />
            <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
            <Stack.Screen name="NameDevice" component={NameDeviceScreen} />
            <Stack.Screen name="DeviceDetail" component={DeviceDetailRoute} />
            <Stack.Screen name="FindNearby" component={FindNearbyRoute} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
