import { makeStyles, useTheme } from '@rneui/themed';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapMarker } from '../../adapters/MapRenderer';
import type { Tracker } from '../../db/schema';
import { useServices } from '../../hooks/useServices';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/tokens';
import type { Position } from '../../utils/geo';
import AppText from '../AppText';
import Icon from '../Icon';
import {
  createViewport,
  fitCamera,
  projectPosition,
  type MapFocus,
  type MapSize,
} from './mapCamera';
import type { MapShape } from './mapShapes';
import { groupPins } from './pinGroups';
import SchematicMap from './SchematicMap';
import TrackerPin from './TrackerPin';

const SIZE_BEFORE_LAYOUT: MapSize = { width: 358, height: 220 };
/** Keeps a pin, which stands above its position, inside the map. */
const PIN_PADDING = { top: 66, bottom: 20, horizontal: 60 };
const SHAPE_PADDING = { top: 20, bottom: 20, horizontal: 20 };
const MIN_HEIGHT_FOR_LARGE_PIN = 300;
const NO_SHAPES: MapShape[] = [];

interface Props {
  /** Must not be empty. */
  focus: MapFocus[];
  shapes?: MapShape[];
  trackerPins?: { tracker: Tracker; position: Position }[];
  markers?: MapMarker[];
  isInteractive?: boolean;
  /** Heights of the content that covers the map's top and bottom edges. */
  topInset?: number;
  bottomInset?: number;
  onPress?(position: Position): void;
  onTrackerPress?(trackerId: string): void;
}

/** Fills its parent with the map. A schematic stands in until tiles load, or when they cannot. */
export default function AppMap({
  focus,
  shapes = NO_SHAPES,
  trackerPins = [],
  markers = [],
  isInteractive = false,
  topInset = 0,
  bottomInset = 0,
  onPress,
  onTrackerPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mode } = useTheme().theme;
  const isMotionReduced = useReducedMotion();
  const { mapRenderer: Renderer } = useServices().adapters;
  const [size, setSize] = useState(SIZE_BEFORE_LAYOUT);
  const [isLoaded, setLoaded] = useState(false);
  // Load errors also accompany a successful load, so they count only until `isLoaded`.
  const [hasLoadError, setLoadError] = useState(false);

  const padding = trackerPins.length > 0 ? PIN_PADDING : SHAPE_PADDING;
  const camera = fitCamera(focus, size, {
    ...padding,
    top: padding.top + topInset,
    bottom: padding.bottom + bottomInset,
  });
  const viewport = createViewport(camera, size);
  const featureCollection = useMemo(
    () => ({ type: 'FeatureCollection' as const, features: shapes }),
    [shapes],
  );
  const pinGroups = groupPins(
    trackerPins.map((pin) => ({ ...pin, ...projectPosition(viewport, pin.position) })),
  );
  const allMarkers = [
    ...markers,
    ...pinGroups.map((group) => ({
      id: group.map(({ tracker }) => tracker.id).join(),
      position: group[0].position,
      element: (
        <TrackerPin
          trackers={group.map(({ tracker }) => tracker)}
          isLarge={size.height >= MIN_HEIGHT_FOR_LARGE_PIN}
          onPress={onTrackerPress}
        />
      ),
    })),
  ];
  const isUnavailable = !isLoaded && (!Renderer || hasLoadError);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  };

  return (
    <View onLayout={handleLayout} style={styles.map}>
      {Renderer && (
        <Renderer
          camera={camera}
          cameraAnimationMs={isLoaded && !isMotionReduced ? MOTION_DURATION_MS : 0}
          shapes={featureCollection}
          markers={isLoaded ? allMarkers : []}
          colorScheme={mode}
          isInteractive={isInteractive}
          bottomInset={bottomInset}
          onPress={onPress}
          onLoad={() => setLoaded(true)}
          onLoadError={() => setLoadError(true)}
        />
      )}
      {!isLoaded && (
        <SchematicMap viewport={viewport} shapes={shapes} markers={allMarkers} onPress={onPress} />
      )}
      {isUnavailable && (
        <View style={[styles.notice, { bottom: bottomInset + spacing.sm }]}>
          <Icon name="map" size={11} tone="secondary" />
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
            {t('common.map.unavailable')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: palette.inset },
  notice: {
    position: 'absolute',
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    backgroundColor: palette.background,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
}));
