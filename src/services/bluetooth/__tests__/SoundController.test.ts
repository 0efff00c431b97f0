import { enterBackground } from '../../../../test/support/testPhone';
import {
  restartServices,
  advanceUntilSettled,
  startWithTracker,
} from '../../../../test/support/testServices';

const RINGING = { alertLevel: 2, isShownAsRinging: true };
const SILENT = { alertLevel: 0, isShownAsRinging: false };

async function startRinging() {
  const setup = await startWithTracker();
  const { services, tag, tracker } = setup;
  await services.sound.playSound(tracker.id);
  const getSound = () => ({
    alertLevel: tag.alertLevel,
    isShownAsRinging: services.trackerStore.getState().ringingIds.includes(tracker.id),
  });
  return { ...setup, getSound };
}

it.each([
  [29_999, RINGING],
  [30_000, SILENT],
])('%i ms after playSound the state is %j', async (elapsedMs, expectedSound) => {
  const { phone, getSound } = await startRinging();

  await phone.clock.advanceTime(elapsedMs);

  expect(getSound()).toEqual(expectedSound);
});

it('stops on request', async () => {
  const { services, tracker, getSound } = await startRinging();

  await services.sound.stopSound(tracker.id);

  expect(getSound()).toEqual(SILENT);
});

it('stops when the app leaves the foreground', async () => {
  const { phone, getSound } = await startRinging();

  enterBackground(phone);
  await phone.clock.advanceTime(0);

  expect(getSound()).toEqual(SILENT);
});

it("stops when the tag's button is pressed", async () => {
  const { phone, tag, getSound } = await startRinging();

  phone.ble.pressButton(tag.hardwareId);
  await phone.clock.advanceTime(0);

  expect(getSound()).toEqual(SILENT);
});

it('resets the button when the link drops while the tag rings', async () => {
  const { phone, tag, getSound } = await startRinging();

  phone.ble.updateTag(tag.hardwareId, { isInRange: false });

  expect(getSound().isShownAsRinging).toBe(false);
});

it.each([5000, 60_000])(
  'silences a tag that reconnects %i ms after a loss while ringing',
  async (absenceMs) => {
    const { phone, tag, getSound } = await startRinging();
    phone.ble.updateTag(tag.hardwareId, { isInRange: false });
    await phone.clock.advanceTime(absenceMs);

    phone.ble.updateTag(tag.hardwareId, { isInRange: true });
    await phone.clock.advanceTime(1000);

    expect(getSound()).toEqual(SILENT);
  },
);

it('retries a stop whose write failed', async () => {
  const { phone, services, tag, tracker, getSound } = await startRinging();
  tag.rejectsOn = 'writeAlertLevel';
  await services.sound.stopSound(tracker.id);

  tag.rejectsOn = null;
  await phone.clock.advanceTime(2000);

  expect(getSound()).toEqual(SILENT);
});

it('gives a new sound its full 30 s although the previous stop fails meanwhile', async () => {
  const { phone, services, tag, tracker, getSound } = await startRinging();
  await phone.clock.advanceTime(10_000);
  tag.neverSettlesOn = 'writeAlertLevel';
  void services.sound.stopSound(tracker.id);
  tag.neverSettlesOn = null;

  await services.sound.playSound(tracker.id);
  await phone.clock.advanceTime(29_999);

  expect(getSound()).toEqual(RINGING);
});

it.each([
  { isInRange: false },
  { rejectsOn: 'writeAlertLevel' },
  { dropsLinkOn: 'writeAlertLevel' },
  { neverSettlesOn: 'writeAlertLevel' },
] as const)('reports sound_failed when the tag has %j', async (tag) => {
  const { phone, services, tracker } = await startWithTracker({ tag });

  const result = await advanceUntilSettled(phone, services.sound.playSound(tracker.id));

  expect(result).toEqual({ ok: false, code: 'sound_failed' });
  expect(services.trackerStore.getState().ringingIds).toEqual([]);
});

it('silences a tag that was ringing when the app ended', async () => {
  const { phone, tag } = await startRinging();

  await restartServices(phone);

  expect(tag.alertLevel).toBe(0);
});
