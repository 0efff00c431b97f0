import * as fc from 'fast-check';

import {
  applyEvent,
  eventArbitrary,
  NO_TAG_FAULT,
  TAG_COUNT,
  type RandomEvent,
  type Simulation,
} from './randomEvents';
import { seedTrackers } from '../../../test/support/seedData';
import { createTestPhone, enterForeground } from '../../../test/support/testPhone';
import { startServices } from '../../../test/support/testServices';

const SEED = 20_270_512;
const RUN_COUNT = 15;
const PAIRED_COUNT = 6;

async function startSimulation(): Promise<Simulation> {
  const phone = await createTestPhone();
  await seedTrackers(phone, PAIRED_COUNT);
  for (let index = PAIRED_COUNT; index < TAG_COUNT; index += 1)
    phone.ble.addTag({ hardwareId: `unpaired-${index}` });
  return { phone, services: await startServices(phone) };
}

function expectInvariants({ phone, services: { repositories } }: Simulation) {
  expect(phone.logger.errorEntries).toEqual([]);
  expect(phone.sqlite.queryRows('PRAGMA foreign_key_check')).toEqual([]);
  expect(phone.ble.activeScans.length).toBeLessThanOrEqual(1);
  expect(phone.ble.peakLinkCount).toBeLessThanOrEqual(5);
  const trackers = repositories.trackers.listTrackers();
  expect(trackers.map(({ lastLocationId }) => lastLocationId)).toEqual(
    trackers.map(({ id }) => repositories.records.findNewestRecord(id)?.id ?? null),
  );
}

/** Ends every fault, and waits for longer than the longest connect backoff. */
async function clearFaults({ phone, closeScreen }: Simulation) {
  closeScreen?.();
  enterForeground(phone);
  phone.ble.setState('on');
  for (const hardwareId of phone.ble.tags.keys())
    phone.ble.updateTag(hardwareId, { ...NO_TAG_FAULT, isInRange: true });
  await phone.clock.advanceTime(130_000);
}

function expectRecovery({ phone, services }: Simulation) {
  const trackers = services.repositories.trackers.listTrackers();
  const expectedStatuses = trackers.map(({ id, hardwareId }) => [
    id,
    phone.ble.isConnected(hardwareId) ? 'connected' : 'nearby',
  ]);
  expect(services.trackerStore.getState()).toEqual({
    statusById: Object.fromEntries(expectedStatuses),
    ringingIds: [],
  });
  expect(phone.ble.listOccupiedIds()).toHaveLength(Math.min(5, trackers.length));
}

async function runEvents(events: RandomEvent[]) {
  const simulation = await startSimulation();
  for (const event of events) {
    await applyEvent(simulation, event);
    expectInvariants(simulation);
  }
  await clearFaults(simulation);
  expectInvariants(simulation);
  expectRecovery(simulation);
  // Node reports unhandled rejections between macrotasks, and Jest then fails the running test.
  await new Promise((resolve) => setImmediate(resolve));
}

it('keeps its invariants through random event sequences, and recovers afterwards', async () => {
  const sequenceArbitrary = fc.array(eventArbitrary, { maxLength: 60, size: 'max' });

  await fc.assert(fc.asyncProperty(sequenceArbitrary, runEvents), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
});
