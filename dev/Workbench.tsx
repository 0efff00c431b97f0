import { ThemeProvider } from '@rneui/themed';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import App from '../App';
import SimulatorPanel from './panel/SimulatorPanel';
import type { ScenarioName } from './sample/scenarios';
import type { Simulator } from './simulator/Simulator';
import Icon from '../src/components/Icon';
import { brandColors, palettes } from '../src/theme/palette';
import { themes } from '../src/theme/themes';

const MIN_WIDE_WINDOW_WIDTH = 900;
const BACKDROP_COLOR = '#05070D';

interface Props {
  simulator: Simulator;
  onLoadScenario(scenarioName: ScenarioName): void;
}

/** The app with the panel beside it, or at phone size behind a handle in the screen's margin. */
export default function Workbench({ simulator, onLoadScenario }: Props): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const [isPanelOpen, setPanelOpen] = useState(false);
  return (
    <ThemeProvider theme={themes.dark}>
      <View style={styles.window}>
        {/* Keeps the app in the window's centre, where the browser draws dialogs. */}
        {isWide && <View style={styles.fill} />}
        <View role="main" style={isWide ? styles.phoneFrame : styles.fill}>
          <App loader={simulator.loader} />
        </View>
        {(isWide || isPanelOpen) && (
          <View style={isWide ? styles.fill : styles.overlay}>
            <View style={styles.panel}>
              <SimulatorPanel simulator={simulator} onLoadScenario={onLoadScenario} />
            </View>
          </View>
        )}
        {!isWide && (
          <Pressable
            role="button"
            aria-label="Toggle simulator"
            onPress={() => setPanelOpen(!isPanelOpen)}
            style={styles.handle}
          >
            <Icon
              name={isPanelOpen ? 'chevron-right' : 'chevron-left'}
              size={10}
              color={brandColors.white}
            />
          </Pressable>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row', backgroundColor: BACKDROP_COLOR },
  fill: { flex: 1 },
  phoneFrame: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: 24,
    boxShadow: `0 0 0 1px ${palettes.dark.border}`,
  },
  panel: { flex: 1, maxWidth: 430 },
  overlay: { position: 'absolute', inset: 0, paddingVertical: 40, backgroundColor: BACKDROP_COLOR },
  handle: {
    position: 'absolute',
    right: 0,
    top: '62%',
    width: 14,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brandColors.blue,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
});
