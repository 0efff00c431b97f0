import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { ServicesContext } from '../../hooks/useServices';
import type { Services } from '../../services/createServices';
import type { ServicesLoader } from '../../services/ServicesLoader';
import { fontAssets } from '../../theme/fonts';
import ErrorState from '../ErrorState';
import ThemedRoot from './ThemedRoot';

interface Props {
  loader: ServicesLoader;
  children: ReactNode;
}

/** Keeps the splash screen until fonts and services are ready, and offers Retry if they fail. */
export default function StartupGate({ loader, children }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [outcome, setOutcome] = useState<Services | 'pending' | 'failed'>('pending');
  const { logger, systemUi } = loader.adapters;

  const loadServices = useCallback(() => {
    loader.loadServices().then(setOutcome, (error: unknown) => {
      logger.logError('Service startup failed', error);
      setOutcome('failed');
    });
  }, [loader, logger]);
  useEffect(loadServices, [loadServices]);

  // The system font is a usable fallback, so `fontError` does not stop the app.
  const isSettled = outcome !== 'pending' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (fontError) logger.logError('Font loading failed', fontError);
  }, [fontError, logger]);
  useEffect(() => {
    if (isSettled) systemUi.hideSplashScreen();
  }, [isSettled, systemUi]);

  if (!isSettled) return null;
  if (outcome === 'failed') {
    return (
      <ThemedRoot mode="dark">
        <ErrorState kind="start" onRetry={loadServices} />
      </ThemedRoot>
    );
  }
  return <ServicesContext value={outcome}>{children}</ServicesContext>;
}
