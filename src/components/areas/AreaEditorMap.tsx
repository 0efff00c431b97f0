import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '../../hooks/useAction';
import { usePhoneProblem } from '../../hooks/usePhoneProblem';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { LOCATION_PROBLEMS } from '../../services/phone/phoneProblems';
import { brandColors } from '../../theme/palette';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { Position } from '../../utils/geo';
import Icon from '../Icon';
import IconButton from '../IconButton';
import AppMap from '../map/AppMap';
import { MAP_PANEL_OVERLAP } from '../map/MapPanel';
import { buildCircleShape } from '../map/mapShapes';

const WORLD_FOCUS = { lat: 20, lon: 0, radiusM: 6_000_000 };
const BASE_FOCUS_RADIUS_M = 80;

/** Zooms in steps of 2×, so that the circle visibly grows while the slider moves. */
function getFocusRadiusM(radiusM: number): number {
  return BASE_FOCUS_RADIUS_M * 2 ** Math.ceil(Math.log2(radiusM / BASE_FOCUS_RADIUS_M));
}

interface Props {
  center: Position | null;
  radiusM: number;
  onCenterChange(center: Position): void;
}

/** The area's pin and live circle. A tap moves the pin, and so does "Use my location". */
export default function AreaEditorMap({ center, radiusM, onCenterChange }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { position } = useServices();
  const showToast = useToast();
  const locationProblem = usePhoneProblem(LOCATION_PROBLEMS);
  const shapes = useMemo(
    () => (center ? [buildCircleShape(center, radiusM, brandColors.amber)] : []),
    [center, radiusM],
  );

  const { runAction: centerOnPhone, isRunning } = useAction(async () => {
    if (locationProblem) return showToast({ message: t(`common.problems.${locationProblem}`) });
    const fix = await new Promise<Position | null>((resolve) => position.requestFix(resolve));
    if (fix) onCenterChange(fix);
    else showToast({ message: t('areas.errors.location_unavailable') });
  });

  return (
    <View
      style={[styles.map, { minHeight: insets.top + 2 * MIN_TOUCH_SIZE + 2 * MAP_PANEL_OVERLAP }]}
    >
      <AppMap
        isInteractive
        focus={[center ? { ...center, radiusM: getFocusRadiusM(radiusM) } : WORLD_FOCUS]}
        shapes={shapes}
        markers={
          center
            ? [
                {
                  id: 'center',
                  position: center,
                  element: <Icon name="location-dot" size={36} color={brandColors.amber} />,
                },
              ]
            : []
        }
        topInset={insets.top + MIN_TOUCH_SIZE}
        bottomInset={MAP_PANEL_OVERLAP}
        onPress={onCenterChange}
      />
      <View style={styles.locateButton}>
        <IconButton
          isFloating
          icon="location-arrow"
          label={t('areas.editor.useMyLocation')}
          isBusy={isRunning}
          onPress={centerOnPhone}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  locateButton: { position: 'absolute', right: spacing.lg, bottom: MAP_PANEL_OVERLAP + spacing.md },
});
