import type { WebMercatorViewport } from '@math.gl/web-mercator';
import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path, Polygon, Polyline } from 'react-native-svg';

import { projectPosition } from './mapCamera';
import type { MapShape } from './mapShapes';
import type { MapMarker } from '../../adapters/MapRenderer';
import {
  CIRCLE_FILL_OPACITY,
  GAP_DASH_PATTERN,
  POINT_STROKE_WIDTH,
} from '../../constants/mapLayers';
import { usePalette } from '../../theme/usePalette';
import type { Position } from '../../utils/geo';

const GRID_CELL_SIZE = 36;
const MARKER_FRAME_WIDTH = 200;

interface Props {
  viewport: WebMercatorViewport;
  shapes: MapShape[];
  markers: MapMarker[];
  onPress?(position: Position): void;
}

/** Draws the pins and shapes to scale on a plain grid, for when there are no map tiles. */
export default function SchematicMap({ viewport, shapes, markers, onPress }: Props): ReactElement {
  const palette = usePalette();
  const handlePress = ({ nativeEvent }: GestureResponderEvent): void => {
    const [lon = 0, lat = 0] = viewport.unproject([nativeEvent.locationX, nativeEvent.locationY]);
    onPress?.({ lat, lon });
  };
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.surface }]}>
      <Svg width={viewport.width} height={viewport.height}>
        <Path d={buildGridPath(viewport)} stroke={palette.border} strokeOpacity={0.6} />
        {shapes.map((shape, index) => (
          <SchematicShape key={index} shape={shape} viewport={viewport} />
        ))}
      </Svg>
      {markers.map(({ id, position, element }) => {
        const { x, y } = projectPosition(viewport, position);
        return (
          <View
            key={id}
            style={[
              styles.marker,
              { left: x - MARKER_FRAME_WIDTH / 2, bottom: viewport.height - y },
            ]}
          >
            {element}
          </View>
        );
      })}
      {onPress && (
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={handlePress}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function buildGridPath({ width, height }: WebMercatorViewport): string {
  const lineCount = Math.ceil(Math.max(width, height) / GRID_CELL_SIZE);
  return Array.from({ length: lineCount }, (_, index) => {
    const offset = (index + 0.5) * GRID_CELL_SIZE;
    return `M${offset} 0V${height}M0 ${offset}H${width}`;
  }).join('');
}

function SchematicShape({
  shape,
  viewport,
}: {
  shape: MapShape;
  viewport: WebMercatorViewport;
}): ReactElement {
  const { geometry } = shape;
  const { kind, color, strokeColor, size } = shape.properties;
  const projectLine = (line: number[][]): string =>
    line.map((coordinates) => viewport.project(coordinates).join(',')).join(' ');

  switch (geometry.type) {
    case 'Point': {
      const [x, y] = viewport.project(geometry.coordinates);
      return (
        <Circle
          cx={x}
          cy={y}
          r={size + POINT_STROKE_WIDTH / 2}
          fill={color}
          stroke={strokeColor}
          strokeWidth={POINT_STROKE_WIDTH}
        />
      );
    }
    case 'Polygon':
      return (
        <Polygon
          points={projectLine(geometry.coordinates.flat())}
          fill={color}
          fillOpacity={CIRCLE_FILL_OPACITY}
          stroke={color}
          strokeWidth={size}
        />
      );
    case 'LineString':
      return (
        <Polyline
          points={projectLine(geometry.coordinates)}
          fill="none"
          stroke={color}
          strokeWidth={size}
          strokeLinejoin="round"
          strokeDasharray={
            kind === 'gap' ? GAP_DASH_PATTERN.map((length) => length * size) : undefined
          }
        />
      );
  }
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_FRAME_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
