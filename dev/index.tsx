import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';

import { parseScenarioName, type ScenarioName } from './sample/scenarios';
import type { Simulator } from './simulator/Simulator';
import { startSimulator } from './simulator/startSimulator';
import Workbench from './Workbench';

declare global {
  /** The running simulator, for the browser console and for scripts. */
  var simulator: Simulator;
}

// sql.js and MapLibre do not bundle for a phone, so each platform loads only its own host.
const hostModule =
  Platform.OS === 'web' ? import('./browser/browserHost') : import('./phone/phoneHost');

const runStore = createStore<{ simulator?: Simulator; runCount: number }>(() => ({ runCount: 0 }));

async function launchApp(scenarioName: ScenarioName | null): Promise<void> {
  const { host } = await hostModule;
  runStore.getState().simulator?.stopSimulation();
  runStore.setState({ simulator: undefined });
  const simulator = await startSimulator(
    host,
    scenarioName ?? parseScenarioName(host.takeScenarioName?.()),
  );
  globalThis.simulator = simulator;
  runStore.setState(({ runCount }) => ({ simulator, runCount: runCount + 1 }));
}

function DevRoot(): ReactElement | null {
  const { simulator, runCount } = useStore(runStore);
  return simulator ? (
    <Workbench key={runCount} simulator={simulator} onLoadScenario={launchApp} />
  ) : null;
}

void launchApp(null);
registerRootComponent(DevRoot);
