import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement } from 'react';

import type { Position } from '../utils/geo';

export interface MapCamera {
  center: Position;
  /** Web Mercator zoom level, for 512-point tiles. */
  zoom: number;
}

export interface MapMarker {
  id: string;
  position: Position;
  /** Anchored at the centre of its bottom edge. */
  element: ReactElement;
}

export interface MapRendererProps {
  /** The map moves when a value in `camera` changes, and otherwise keeps the user's viewport. */
  camera: MapCamera;
  cameraAnimationMs: number;
  /** Drawn with the layers of `MAP_LAYERS`. */
  shapes: FeatureCollection;
  markers: MapMarker[];
  colorScheme: 'dark' | 'light';
  isInteractive: boolean;
  /** Height of the content that covers the map's bottom edge. The attribution stays above it. */
  bottomInset: number;
  onPress?(position: Position): void;
  onLoad(): void;
  onLoadError(): void;
}

/** Fills its parent. */
export type MapRenderer = ComponentType<MapRendererProps>;
