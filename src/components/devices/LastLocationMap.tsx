import { makeStyles } from '@rneui/themed';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TrackerWithLocation } from '../../db/TrackerRepository';
import { getProfile } from '../../services/trackers/trackerProfile';
import { brandColors } from '../../theme/palette';
import AppMap from '../map/AppMap';
import { MAP_PANEL_OVERLAP } from '../map/MapPanel';
import { buildCircleShape } from '../map/mapShapes';
import Rings from '../Rings';
import Avatar from '../trackers/Avatar';

const MIN_FOCUS_RADIUS_M = 70;

/** The last-seen pin with its accuracy circle, or the avatar alone before the first record. */
export default function LastLocationMap({
  tracker,
}: {
  tracker: TrackerWithLocation;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const position = tracker.lastLocation;
  const shapes = useMemo(
    () => (position ? [buildCircleShape(position, position.accuracyM, brandColors.blue)] : []),
    [position],
  );

  if (!position) {
    return (
      <View style={[styles.placeholder, { paddingTop: insets.top }]}>
        <Rings size={150} color={brandColors.slate}>
          <Avatar profile={getProfile(tracker)} size={64} />
        </Rings>
      </View>
    );
  }
  return (
    <AppMap
      isInteractive
      focus={[{ ...position, radiusM: Math.max(MIN_FOCUS_RADIUS_M, position.accuracyM) }]}
      shapes={shapes}
      trackerPins={[{ tracker, position }]}
      topInset={insets.top}
      bottomInset={MAP_PANEL_OVERLAP}
    />
  );
}

const useStyles = makeStyles(({ palette }) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: MAP_PANEL_OVERLAP,
    backgroundColor: palette.surface,
  },
}));
