import { Camera, MapView, MarkerView, ShapeSource, Style } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAP_LAYERS } from '../../../constants/mapLayers';
import { spacing } from '../../../theme/tokens';
import { convertToCoordinates } from '../../../utils/geo';
import type { MapRendererProps } from '../../MapRenderer';

const STYLE_URLS = {
  dark: 'mapbox://styles/mapbox/dark-v11',
  light: 'mapbox://styles/mapbox/light-v11',
};
const SHAPE_SOURCE_ID = 'shapes';
/** The library's type requires `source-layer`, and its code ignores an empty one. */
const SHAPE_STYLE = {
  layers: MAP_LAYERS.map((layer) => ({ ...layer, source: SHAPE_SOURCE_ID, 'source-layer': '' })),
};
/** The attribution button stands beside the logo, clear of the buttons on the right. */
const LOGO_WIDTH = 92;
const BOTTOM_CENTER_ANCHOR = { x: 0.5, y: 1 };

/** Mount only after the access token is set: without one, the Android view crashes. */
export default function MapboxMap({
  camera,
  cameraAnimationMs,
  shapes,
  markers,
  colorScheme,
  isInteractive,
  bottomInset,
  onPress,
  onLoad,
  onLoadError,
}: MapRendererProps): ReactElement {
  const cameraStop = useMemo(
    () => ({ centerCoordinate: [camera.center.lon, camera.center.lat], zoomLevel: camera.zoom }),
    [camera.center.lat, camera.center.lon, camera.zoom],
  );

  const handlePress = ({ geometry }: Feature<Point>): void => {
    const [lon, lat] = geometry.coordinates as [number, number];
    onPress?.({ lat, lon });
  };

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      // Android's default SurfaceView ignores clipping and screen transitions.
      surfaceView={false}
      // Only an interactive map takes drags away from the scroll view around it.
      requestDisallowInterceptTouchEvent={isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: spacing.sm, bottom: bottomInset + spacing.sm }}
      attributionPosition={{ left: LOGO_WIDTH + spacing.sm, bottom: bottomInset + spacing.sm }}
      onPress={handlePress}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onLoadError}
    >
      <Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        animationMode={cameraAnimationMs > 0 ? 'easeTo' : 'none'}
        animationDuration={cameraAnimationMs}
      />
      <ShapeSource id={SHAPE_SOURCE_ID} shape={shapes} />
      <Style json={SHAPE_STYLE} />
      {markers.map(({ id, position, element }) => (
        <MarkerView
          key={id}
          coordinate={convertToCoordinates(position)}
          anchor={BOTTOM_CENTER_ANCHOR}
          allowOverlap
        >
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
