import { fitBounds, WebMercatorViewport } from '@math.gl/web-mercator';

import type { MapCamera } from '../../adapters/MapRenderer';
import { convertToCoordinates, offsetPosition, type Position } from '../../utils/geo';
import { clampNumber } from '../../utils/math';

const MAX_ZOOM = 16.5;
const MAX_MERCATOR_LATITUDE = 85;

export interface MapSize {
  width: number;
  height: number;
}

interface MapPadding {
  top: number;
  bottom: number;
  horizontal: number;
}

/** A position that the map must show, with everything within `radiusM` of it. */
export interface MapFocus extends Position {
  radiusM?: number;
}

/** Returns the closest camera that shows all of the non-empty `focus`. */
export function fitCamera(
  focus: MapFocus[],
  { width, height }: MapSize,
  padding: MapPadding,
): MapCamera {
  const corners = focus.flatMap(({ radiusM = 0, lat, lon }) =>
    [-radiusM, radiusM].map((offsetM) =>
      offsetPosition({ lat, lon }, { northM: offsetM, eastM: offsetM }),
    ),
  );
  const lons = corners.map(({ lon }) => lon);
  const lats = corners.map(({ lat }) =>
    clampNumber(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE),
  );
  // `fitBounds` throws when the padding leaves no room, as it would with the keyboard open.
  const verticalScale = Math.min(1, (0.7 * height) / (padding.top + padding.bottom));
  const horizontal = Math.min(padding.horizontal, 0.35 * width);
  const { latitude, longitude, zoom } = fitBounds({
    width,
    height,
    bounds: [
      [Math.min(...lons), Math.min(...lats)],
      [Math.max(...lons), Math.max(...lats)],
    ],
    padding: {
      top: padding.top * verticalScale,
      bottom: padding.bottom * verticalScale,
      left: horizontal,
      right: horizontal,
    },
    maxZoom: MAX_ZOOM,
  });
  return { center: { lat: latitude, lon: longitude }, zoom };
}

export function createViewport({ center, zoom }: MapCamera, size: MapSize): WebMercatorViewport {
  return new WebMercatorViewport({ ...size, latitude: center.lat, longitude: center.lon, zoom });
}

export function projectPosition(
  viewport: WebMercatorViewport,
  position: Position,
): { x: number; y: number } {
  const [x = 0, y = 0] = viewport.project(convertToCoordinates(position));
  return { x, y };
}
