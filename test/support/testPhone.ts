import { randomUUID } from 'node:crypto';

import {
  computeDistanceM,
  METRES_PER_DEGREE,
  offsetPosition,
  type Position,
} from '../../src/utils/geo';
import { FakePhone } from '../fakes/FakePhone';
import { openSqlJsConnection, type SqlJsConnection } from '../fakes/SqlJsConnection';

export type TestPhone = FakePhone<SqlJsConnection>;

/** Wednesday 12 May 2027, 09:00 UTC. */
export const START_TIME_MS = Date.UTC(2027, 4, 12, 9);
export const HOME = { lat: 52.1, lon: 1.1 };
export const MILL_AVENUE = offsetPosition(HOME, { northM: 500 });

export function getPositionNorth(northM: number) {
  return offsetPosition(HOME, { northM });
}

/** Returns how far `position` is north of `HOME`, in whole metres. */
export function getNorthM(position: Position) {
  return Math.round((position.lat - HOME.lat) * METRES_PER_DEGREE);
}

/** Returns a phone at `HOME` with every permission granted and onboarding finished. */
export async function createTestPhone(): Promise<TestPhone> {
  const phone = new FakePhone({
    addressIndex: {
      findAddress: (position) =>
        computeDistanceM(HOME, position) < 50
          ? '14 Market Street, Alderport'
          : '208 Mill Avenue, Alderport',
      findPosition: (address) => (/mill avenue/i.test(address) ? MILL_AVENUE : null),
    },
    position: HOME,
    sqlite: await openSqlJsConnection(),
    startTimeMs: START_TIME_MS,
    createUuid: randomUUID,
  });
  phone.keyValueStorage.values.onboardingDone = 'true';
  return phone;
}

/** Sends the app to the background with its timers frozen, as on Android. */
export function enterBackground(phone: TestPhone) {
  phone.lifecycle.setAppState('background');
  phone.clock.areTimersFrozen = true;
}

export function enterForeground(phone: TestPhone) {
  phone.clock.areTimersFrozen = false;
  phone.lifecycle.setAppState('foreground');
}

/** Moves the phone north, or south for a negative `northM`, while time passes. */
export async function movePhone(
  phone: TestPhone,
  { northM, speedMPerS = 1.4 }: { northM: number; speedMPerS?: number },
) {
  const secondCount = Math.ceil(Math.abs(northM) / speedMPerS);
  for (let second = 0; second < secondCount; second += 1) {
    phone.location.position = offsetPosition(phone.location.position, {
      northM: northM / secondCount,
    });
    await phone.clock.advanceTime(1000);
  }
}
