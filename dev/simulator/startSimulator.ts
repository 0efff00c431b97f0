import { createRepositories } from '../../src/db/createRepositories';
import { openDatabase } from '../../src/db/openDatabase';
import { buildPermissions } from '../../test/fakes/FakePermissionProvider';
import { insertSampleTracker } from '../sample/insertSampleTracker';
import { SCENARIOS, type ScenarioName } from '../sample/scenarios';
import type { HostDatabase, SimulatorHost } from '../SimulatorHost';
import { Simulator } from './Simulator';
import { buildFreshState, loadState, type SimulatorState } from './simulatorState';

async function installScenario(
  { connection }: HostDatabase,
  scenarioName: ScenarioName,
): Promise<SimulatorState> {
  const state = buildFreshState();
  if (scenarioName === 'fresh') return state;
  const repositories = createRepositories(await openDatabase(connection));
  const pairedTags = repositories.runTransaction(() =>
    SCENARIOS[scenarioName].map((sample, index) =>
      insertSampleTracker(repositories, sample, index),
    ),
  );
  return {
    ...state,
    keyValues: { onboardingDone: 'true' },
    permissions: buildPermissions('granted'),
    tags: [...pairedTags, ...state.tags],
  };
}

/** Replaces all data with `scenarioName`, or continues from the saved data when it is null. */
export async function startSimulator(
  host: SimulatorHost,
  scenarioName: ScenarioName | null,
): Promise<Simulator> {
  const database = await host.openDatabase({ isReset: scenarioName !== null });
  const state = scenarioName ? await installScenario(database, scenarioName) : await loadState();
  const simulator = new Simulator(host, database, state);
  void simulator.runUntilStopped();
  return simulator;
}
