import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildUnpairedTags, type SimulatedTag } from './simulatedTags';
import type { Permissions } from '../../src/adapters/PermissionProvider';
import { buildPermissions } from '../../test/fakes/FakePermissionProvider';
import { HOME } from '../town/townLayout';

const STORAGE_KEY = 'simulatorState';

/** Everything outside the database that survives a reload. */
export interface SimulatorState {
  /** How far the simulated clock is ahead of the real one. */
  clockOffsetMs: number;
  keyValues: Record<string, string>;
  permissions: Permissions;
  /** The phone's grid column on the street of `HOME`. */
  phoneColumn: number;
  photoUris: Record<string, string>;
  tags: SimulatedTag[];
}

export function buildFreshState(): SimulatorState {
  return {
    clockOffsetMs: 0,
    keyValues: {},
    permissions: buildPermissions('requestable'),
    phoneColumn: HOME.column,
    photoUris: {},
    tags: buildUnpairedTags(),
  };
}

export async function loadState(): Promise<SimulatorState> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as SimulatorState) : buildFreshState();
}

export function saveState(state: SimulatorState): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
