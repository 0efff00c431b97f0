import type { AlertLevel } from '../../src/adapters/BleAdapter';

export type TagOperation =
  | 'connect'
  | 'disableLinkLossAlert'
  | 'readBatteryPct'
  | 'readSerial'
  | 'readFirmware'
  | 'readRssiDbm'
  | 'writeAlertLevel';

/** A simulated key finder. Change it through `FakeBleAdapter.updateTag`. */
export interface FakeTag {
  hardwareId: string;
  name: string | null;
  isPoweredOn: boolean;
  isInRange: boolean;
  rssiDbm: number;
  batteryPct: number | null;
  serial: string | null;
  firmware: string | null;
  hasImmediateAlert: boolean;
  hasButton: boolean;
  /** The link drops during this operation, each time. */
  dropsLinkOn: TagOperation | null;
  /** This operation rejects, each time, and the link stays. */
  rejectsOn: TagOperation | null;
  /** The promise of this operation never settles. A disconnect still takes effect. */
  neverSettlesOn: Exclude<TagOperation, 'connect'> | 'adopt' | 'disconnect' | null;
  /** The tag keeps this level after a link loss, as some clones do. */
  alertLevel: AlertLevel;
  /** Every operation that the app started, oldest first. */
  operations: TagOperation[];
}

export function buildFakeTag(overrides: Partial<FakeTag> & Pick<FakeTag, 'hardwareId'>): FakeTag {
  return {
    name: 'iTAG',
    isPoweredOn: true,
    isInRange: true,
    rssiDbm: -59,
    batteryPct: 82,
    serial: 'TF-20417',
    firmware: '2.4.1',
    hasImmediateAlert: true,
    hasButton: true,
    dropsLinkOn: null,
    rejectsOn: null,
    neverSettlesOn: null,
    alertLevel: 0,
    operations: [],
    ...overrides,
  };
}
