import 'maplibre-gl/dist/maplibre-gl.css';

import {
  Map as MapLibreMap,
  Marker,
  type StyleSpecification,
  type LayerSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker, MapRendererProps } from '../../src/adapters/MapRenderer';
import { MAP_LAYERS } from '../../src/constants/mapLayers';
import { buildTownStyle } from '../town/townStyle';

function buildStyle({
  colorScheme,
  shapes,
}: Pick<MapRendererProps, 'colorScheme' | 'shapes'>): StyleSpecification {
  const style = buildTownStyle(colorScheme);
  const shapeLayers = MAP_LAYERS.map(
    (layer) => ({ ...layer, source: 'shapes' }) as LayerSpecification,
  );
  return {
    ...style,
    sources: { ...style.sources, shapes: { type: 'geojson', data: shapes } },
    layers: [...style.layers, ...shapeLayers],
  };
}

/** The browser's `MapRenderer`. Its container has `data-map-state="idle"` once it is fully drawn. */
export default function PreviewMap(props: MapRendererProps): ReactElement {
  const { camera, shapes, markers, colorScheme, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return undefined;
    const style = buildStyle(getProps());
    const newMap = new MapLibreMap({
      container,
      style,
      ...getProps().camera,
      interactive: isInteractive,
      attributionControl: false,
      fadeDuration: 0,
    });
    newMap.on('load', () => {
      setMap(newMap);
      getProps().onLoad();
    });
    newMap.on('click', ({ lngLat }) => getProps().onPress?.({ lat: lngLat.lat, lon: lngLat.lng }));
    newMap.on('render', () => (container.dataset.mapState = 'busy'));
    newMap.on('idle', () => (container.dataset.mapState = 'idle'));
    return () => newMap.remove();
  }, [isInteractive]);

  useEffect(() => {
    map?.setStyle(buildStyle({ colorScheme, shapes }));
  }, [map, colorScheme, shapes]);

  const { lat, lon } = camera.center;
  useEffect(() => {
    // MapLibre notices a new container size late, and would ease to the old size's centre.
    map?.resize();
    map?.easeTo({
      center: { lat, lon },
      zoom: camera.zoom,
      duration: getProps().cameraAnimationMs,
    });
  }, [map, lat, lon, camera.zoom]);

  return (
    <div ref={containerRef} data-map-state="busy" style={{ position: 'absolute', inset: 0 }}>
      {map && markers.map((marker) => <PreviewMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}

function PreviewMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lon } = marker.position;
  useEffect(() => {
    const mapMarker = new Marker({ element, anchor: 'bottom' }).setLngLat({ lat, lon }).addTo(map);
    // MapLibre labels every marker as a button, but the app's pins bring their own controls.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => {
      mapMarker.remove();
    };
  }, [map, element, lat, lon]);
  return createPortal(marker.element, element);
}
