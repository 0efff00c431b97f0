import * as fc from 'fast-check';

import type { FakeTag } from '../../../test/fakes/FakeTag';
import { enterBackground, enterForeground, type TestPhone } from '../../../test/support/testPhone';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { offsetPosition } from '../../utils/geo';
import { type Services } from '../createServices';
import { createServices } from '../createServices';

export interface Simulation {
  phone: TestPhone;
  services: Services;
  /** Stops the scan or measurement of the open screen. */
  closeScreen?: () => void;
}

interface EventContext extends Simulation {
  simulation: Simulation;
  hardwareId: string;
  /** The id of no tracker when the tag is unpaired. */
  trackerId: string;
  selectOption<const Option>(options: readonly Option[]): Option;
}

export const TAG_COUNT = 8;
export const NO_TAG_FAULT = { dropsLinkOn: null, rejectsOn: null, neverSettlesOn: null };
const TAG_FAULTS: Partial<FakeTag>[] = [
  {},
  { dropsLinkOn: 'connect' },
  { dropsLinkOn: 'disableLinkLossAlert' },
  { dropsLinkOn: 'readBatteryPct' },
  { dropsLinkOn: 'writeAlertLevel' },
  { rejectsOn: 'writeAlertLevel' },
  { neverSettlesOn: 'disableLinkLossAlert' },
  { neverSettlesOn: 'readSerial' },
  { neverSettlesOn: 'writeAlertLevel' },
  { neverSettlesOn: 'disconnect' },
];

/** A handler's promise is not awaited, so later events interleave with the operation. */
const EVENT_HANDLERS: Record<string, (context: EventContext) => unknown> = {
  toggleRange: ({ phone, hardwareId }) =>
    phone.ble.updateTag(hardwareId, { isInRange: !phone.ble.getTag(hardwareId).isInRange }),
  setTagFault: ({ phone, hardwareId, selectOption }) =>
    phone.ble.updateTag(hardwareId, { ...NO_TAG_FAULT, ...selectOption(TAG_FAULTS) }),
  dropLink: ({ phone, hardwareId }) => phone.ble.dropLink(hardwareId),
  pressButton: ({ phone, hardwareId }) => phone.ble.pressButton(hardwareId),
  setBluetooth: ({ phone, selectOption }) => phone.ble.setState(selectOption(['on', 'on', 'off'])),
  failScan: ({ phone }) => phone.ble.failScan(),
  toggleNetwork: ({ phone }) => phone.network.setOnline(!phone.network.isOnline),
  setAppState: ({ phone, selectOption }) => selectOption([enterForeground, enterBackground])(phone),
  shiftClock: ({ phone, selectOption }) =>
    phone.clock.setWallClock(
      phone.clock.getNowMs() + selectOption([-MINUTE_MS, -DAY_MS, 400 * DAY_MS]),
    ),
  shiftPosition: ({ phone: { location }, selectOption }) => {
    location.position = offsetPosition(location.position, {
      northM: selectOption([60, 300, -300]),
    });
  },
  emitFix: ({ phone, selectOption }) =>
    phone.location.emitFix(selectOption([{}, { accuracyM: 900 }, { lat: 53 }, { timestampMs: 0 }])),
  toggleFixDelivery: ({ phone: { location } }) => {
    location.isDeliveringFixes = !location.isDeliveringFixes;
  },
  togglePermission: ({ phone: { permissions }, services, selectOption }) => {
    const kind = selectOption(['location', 'backgroundLocation', 'notifications']);
    permissions.current[kind] = permissions.current[kind] === 'granted' ? 'blocked' : 'granted';
    return services.phoneService.refreshPermissions();
  },
  pairTracker: ({ services, hardwareId }) =>
    services.pairing.pairTracker(hardwareId, {
      name: 'Bag',
      avatarPreset: 'keys',
      photo: { kind: 'picked', uri: 'bag.jpg' },
    }),
  removeTracker: ({ services, trackerId }) => services.trackers.removeTracker(trackerId),
  requestLink: ({ services, trackerId }) => services.connections.requestLink(trackerId),
  playSound: ({ services, trackerId }) => services.sound.playSound(trackerId),
  chooseAlerts: ({ services, trackerId, selectOption }) =>
    services.trackers.updateAlertChoices(trackerId, {
      separationMode: selectOption(['left_behind', 'out_of_range', 'never']),
    }),
  createArea: ({ phone, services, trackerId }) =>
    services.trackerCache.findById(trackerId) &&
    services.areas.createArea(trackerId, {
      ...phone.location.position,
      name: 'Home',
      radiusM: 50,
      trigger: 'both',
      isSafe: false,
    }),
  deleteNewestRecord: ({ services, trackerId, selectOption }) => {
    const record = services.repositories.records.findNewestRecord(trackerId);
    const deleted = record && services.history.deleteRecord(record.id);
    if (deleted && selectOption([false, true])) services.history.restoreRecord(deleted);
  },
  startCleanup: ({ services }) => services.retention.startCleanup(),
  openAddDevice: ({ simulation, services }) => {
    simulation.closeScreen?.();
    simulation.closeScreen = services.createDiscoverySession().startScan();
  },
  openFindNearby: ({ simulation, services, trackerId }) => {
    simulation.closeScreen?.();
    simulation.closeScreen = services.createProximitySession(trackerId, 'm').startMeasuring();
  },
};

export const eventArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EVENT_HANDLERS), 'restartApp'),
  tagIndex: fc.nat(TAG_COUNT - 1),
  optionIndex: fc.nat(59),
  /** The time until the next event. Null leaves even pending promise callbacks unprocessed. */
  delayMs: fc.constantFrom(0, null, 250, 500, 6000, 40_000),
});

export type RandomEvent = typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export async function applyEvent(
  simulation: Simulation,
  { name, tagIndex, optionIndex, delayMs }: RandomEvent,
) {
  const { phone, services } = simulation;
  if (name === 'restartApp') {
    await phone.clock.advanceTime(0);
    phone.terminateApp({ keepsLinks: optionIndex % 2 === 1 });
    simulation.closeScreen = undefined;
    simulation.services = await createServices(phone);
  } else {
    const hardwareId = [...phone.ble.tags.keys()][tagIndex];
    const context: EventContext = {
      ...simulation,
      simulation,
      hardwareId,
      trackerId: services.trackerCache.findByHardwareId(hardwareId)?.id ?? 'removed',
      selectOption: (options) => options[optionIndex % options.length],
    };
    void services.tasks.runTask(name, () => EVENT_HANDLERS[name](context));
  }
  if (delayMs !== null) await phone.clock.advanceTime(delayMs);
}
