import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AppearanceProvider from './src/components/app/AppearanceProvider';
import ErrorBoundary from './src/components/app/ErrorBoundary';
import NowProvider from './src/components/app/NowProvider';
import QueryProvider from './src/components/app/QueryProvider';
import StartupGate from './src/components/app/StartupGate';
import ToastProvider from './src/components/app/ToastProvider';
import { i18n } from './src/i18n/i18n';
import AppNavigator from './src/navigation/AppNavigator';
import type { ServicesLoader } from './src/services/ServicesLoader';

export default function App({ loader }: { loader: ServicesLoader }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StartupGate loader={loader}>
            <ErrorBoundary logger={loader.adapters.logger}>
              <KeyboardProvider>
                <NowProvider>
                  <QueryProvider>
                    <AppearanceProvider>
                      <ToastProvider>
                        <AppNavigator />
                      </ToastProvider>
                    </AppearanceProvider>
                  </QueryProvider>
                </NowProvider>
              </KeyboardProvider>
            </ErrorBoundary>
          </StartupGate>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
