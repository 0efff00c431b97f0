import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import MapboxMap from './MapboxMap';
import type { Logger } from '../../Logger';
import type { MapRenderer, MapRendererProps } from '../../MapRenderer';

/** On Android `setTelemetryEnabled` constructs a map view, which needs the token. */
async function initializeMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/** Returns null without a token. Mapbox starts with the first map, so a background run skips it. */
export function createMapRenderer(logger: Logger): MapRenderer | null {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;
  if (!accessToken) return null;

  let initialization: Promise<void> | undefined;
  const initializeOnce = (): Promise<void> => (initialization ??= initializeMapbox(accessToken));

  return function MapboxRenderer(props: MapRendererProps): ReactElement | null {
    const [isInitialized, setInitialized] = useState(false);
    const handleFailure = useEffectEvent((error: unknown) => {
      logger.logError('Mapbox initialization failed', error);
      props.onLoadError();
    });
    useEffect(() => {
      initializeOnce().then(
        () => setInitialized(true),
        (error: unknown) => handleFailure(error),
      );
    }, []);
    return isInitialized ? <MapboxMap {...props} /> : null;
  };
}
