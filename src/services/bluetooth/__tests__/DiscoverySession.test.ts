import { createTestPhone } from '../../../../test/support/testPhone';
import { startServices } from '../../../../test/support/testServices';

async function startDiscovery(rssiByHardwareId: Record<string, number> = {}) {
  const phone = await createTestPhone();
  for (const [hardwareId, rssiDbm] of Object.entries(rssiByHardwareId))
    phone.ble.addTag({ hardwareId, rssiDbm });
  const session = (await startServices(phone)).createDiscoverySession();
  session.startScan();
  const listIds = () => session.store.getState().tags.map(({ hardwareId }) => hardwareId);
  return { phone, session, listIds };
}

it.each([
  { elapsedMs: 29_999, remainingSeconds: 1, scanCount: 1 },
  { elapsedMs: 30_000, remainingSeconds: 0, scanCount: 0 },
])(
  'runs $scanCount scan after $elapsedMs ms',
  async ({ elapsedMs, remainingSeconds, scanCount }) => {
    const { phone, session } = await startDiscovery();

    await phone.clock.advanceTime(elapsedMs);

    expect(session.store.getState().remainingSeconds).toBe(remainingSeconds);
    expect(phone.ble.activeScans).toHaveLength(scanCount);
  },
);

it('ends after 30 s even when its timer runs late', async () => {
  const { phone } = await startDiscovery();
  phone.clock.areTimersFrozen = true;
  await phone.clock.advanceTime(20_000);

  phone.clock.areTimersFrozen = false;
  await phone.clock.advanceTime(10_000);

  expect(phone.ble.activeScans).toEqual([]);
});

it('lists the strongest tag first', async () => {
  const { phone, listIds } = await startDiscovery({ weak: -90, strong: -50, medium: -70 });

  await phone.clock.advanceTime(1000);

  expect(listIds()).toEqual(['strong', 'medium', 'weak']);
});

it('updates the signal bars of listed tags without reordering them', async () => {
  const { phone, session } = await startDiscovery({ first: -70, second: -90 });
  await phone.clock.advanceTime(1000);

  phone.ble.updateTag('second', { rssiDbm: -40 });
  await phone.clock.advanceTime(1000);

  expect(session.store.getState().tags).toMatchObject([
    { hardwareId: 'first', signalBarCount: 3 },
    { hardwareId: 'second', signalBarCount: 4 },
  ]);
});

it('appends a stronger tag once the order is locked', async () => {
  const { phone, session, listIds } = await startDiscovery({ weak: -90 });
  await phone.clock.advanceTime(1000);

  session.lockOrder();
  phone.ble.addTag({ hardwareId: 'strong', rssiDbm: -40 });
  await phone.clock.advanceTime(1000);

  expect(listIds()).toEqual(['weak', 'strong']);
});

it('keeps the name and signal when a later packet lacks them', async () => {
  const { phone, session } = await startDiscovery({ tag: -70 });
  await phone.clock.advanceTime(1000);

  phone.ble.updateTag('tag', { name: null, rssiDbm: 127 });
  await phone.clock.advanceTime(1000);

  expect(session.store.getState().tags).toEqual([
    { hardwareId: 'tag', name: 'iTAG', signalBarCount: 3 },
  ]);
});

it('reports a scan error until the restarted scan hears a tag', async () => {
  const { phone, session } = await startDiscovery({ tag: -70 });
  await phone.clock.advanceTime(0);
  phone.ble.failScan();
  expect(session.store.getState().hasScanFailed).toBe(true);

  await phone.clock.advanceTime(11_000);

  expect(session.store.getState().hasScanFailed).toBe(false);
});

it('clears earlier results on a retry', async () => {
  const { phone, session } = await startDiscovery({ tag: -70 });
  await phone.clock.advanceTime(30_000);

  session.startScan();

  expect(session.store.getState()).toMatchObject({ remainingSeconds: 30, tags: [] });
});
