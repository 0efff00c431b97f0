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
import type { NotificationTap } from '../adapters/Notifier';
import { useAction } from '../hooks/useAction';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import AlertsScreen from '../screens/alerts/AlertsScreen';
import NotifyMeScreen from '../screens/alerts/NotifyMeScreen';
import AreasScreen from '../screens/areas/AreasScreen';
import EditAreaScreen from '../screens/areas/EditAreaScreen';
import AddDeviceScreen from '../screens/devices/AddDeviceScreen';
import DeviceDetailScreen from '../screens/devices/DeviceDetailScreen';
import DeviceListScreen from '../screens/devices/DeviceListScreen';
import EditDeviceScreen from '../screens/devices/EditDeviceScreen';
import NameDeviceScreen from '../screens/devices/NameDeviceScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import FindNearbyScreen from '../screens/nearby/FindNearbyScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { SWIPE_BACK_EDGE_WIDTH } from '../theme/tokens';

const Stack = createStackNavigator<Routes>();

const DeviceDetailRoute = withTracker<'DeviceDetail'>(DeviceDetailScreen);
const FindNearbyRoute = withTracker<'FindNearby'>(FindNearbyScreen);
const EditDeviceRoute = withTracker<'EditDevice'>(EditDeviceScreen);
const HistoryRoute = withTracker<'History'>(HistoryScreen);
const AreasRoute = withTracker<'Areas'>(AreasScreen);
const EditAreaRoute = withTracker<'EditArea'>(EditAreaScreen);
const NotifyMeRoute = withTracker<'NotifyMe'>(NotifyMeScreen);

export default function AppNavigator(): ReactElement {
  const { adapters, alerts, retention } = useServices();
  const { onboardingDone } = useSettings();
  const { mode, palette } = useTheme().theme;
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (isReady) retention.startCleanup();
  }, [isReady, retention]);

  const { runAction: openNotification } = useAction(({ id, trackerId }: NotificationTap) => {
    navigationRef.navigate('DeviceDetail', { trackerId });
    alerts.markAlertRead(id);
  });
  // The tap that launched the app is reported on subscription, so this waits for the navigator.
  useEffect(
    () =>
      isReady && onboardingDone ? adapters.notifier.subscribeToTaps(openNotification) : undefined,
    [isReady, onboardingDone, adapters, openNotification],
  );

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
            <Stack.Screen name="EditDevice" component={EditDeviceRoute} />
            <Stack.Screen name="History" component={HistoryRoute} />
            <Stack.Screen name="Areas" component={AreasRoute} />
            <Stack.Screen name="EditArea" component={EditAreaRoute} />
            <Stack.Screen name="NotifyMe" component={NotifyMeRoute} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
