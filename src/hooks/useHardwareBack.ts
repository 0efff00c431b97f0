import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Sends Android's back button to `onBack`. Without `onBack`, the default behaviour applies. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
