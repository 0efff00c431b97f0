import { Slider } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../constants/limits';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useSettings } from '../../hooks/useSettings';
import { brandColors } from '../../theme/palette';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { formatLength } from '../../utils/formatLength';
import FormField from '../FormField';

/** Round values on a logarithmic scale, 12 for each power of ten. */
// prettier-ignore
const RADIUS_STEPS_M = [
  MIN_RADIUS_M, 60, 70, 80, 100, 120, 150, 180, 200, 250, 300, 400,
  500, 600, 700, 800, 1000, 1200, 1500, 1800, 2000, 2500, 3000, 4000, MAX_RADIUS_M,
];
const THUMB_SIZE = 28;

interface Props {
  radiusM: number;
  onChange(radiusM: number): void;
}

export default function RadiusSlider({ radiusM, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isShort } = useCompactLayout();
  const valueText = formatLength(radiusM, useSettings().units);
  const stepIndex = RADIUS_STEPS_M.findIndex((stepM) => stepM >= radiusM);
  // The slider restarts its gesture whenever its callback changes identity.
  const selectStep = useLatestCallback((index: number) =>
    onChange(RADIUS_STEPS_M[index] ?? radiusM),
  );

  return (
    <FormField label={t('areas.editor.radius')} valueText={valueText}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('areas.editor.radius')}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectStep(stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <View aria-hidden>
          <Slider
            // On a short screen the form scrolls, and a scroll must not change the radius.
            allowTouchTrack={!isShort}
            step={1}
            maximumValue={RADIUS_STEPS_M.length - 1}
            value={stepIndex}
            onValueChange={selectStep}
            minimumTrackTintColor={brandColors.amber}
            maximumTrackTintColor={palette.track}
            thumbTintColor={brandColors.white}
            thumbTouchSize={{ width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE }}
            thumbStyle={styles.thumb}
            trackStyle={styles.track}
          />
        </View>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderColor: brandColors.amber, borderWidth: 5 },
  track: { height: 6, borderRadius: radii.full },
});
