import './support/mockDeviceLibraries';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { FakeKeyValueStorage } from '../../../../test/fakes/FakeKeyValueStorage';
import { FakeLogger } from '../../../../test/fakes/FakeLogger';
import { NativeNotifier } from '../NativeNotifier';
import { flushPromises } from './support/flushPromises';

const NOTIFICATION = {
  id: 'alert-1',
  channel: 'alerts',
  title: 'Keys',
  body: 'Left Home',
  trackerId: 'tracker-1',
};
const TAP = { id: 'alert-1', trackerId: 'tracker-1' };
const scheduledIds = new Set();

function createNotifier(storage = new FakeKeyValueStorage()) {
  return new NativeNotifier(storage, new FakeLogger());
}

function buildResponse({ date = 1000, data = { trackerId: 'tracker-1' } } = {}) {
  return { notification: { date, request: { identifier: 'alert-1', content: { data } } } };
}

function emitResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(response);
}

async function collectTaps(notifier) {
  const taps = [];
  notifier.subscribeToTaps((tap) => taps.push(tap));
  await flushPromises();
  return taps;
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledIds.clear();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.scheduleNotificationAsync.mockImplementation(({ identifier, trigger }) => {
    if (trigger.seconds) scheduledIds.add(identifier);
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation((id) =>
    scheduledIds.delete(id),
  );
});

describe('setup', () => {
  it('creates both channels at startup, on Android only', async () => {
    createNotifier();
    await flushPromises();

    expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
      Platform.select({
        ios: [],
        android: [
          ['alerts', { name: 'Tracker alerts', importance: 'high' }],
          ['ring_phone', { sound: 'ring_phone.wav', audioAttributes: { usage: 'alarm' } }],
        ],
      }),
    );
  });

  it('shows a banner with sound in the foreground', async () => {
    createNotifier();

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('delivery', () => {
  it.each([
    ['alerts', 'default'],
    ['ring_phone', 'ring_phone.wav'],
  ])('shows a notification on %s with the sound %s', async (channel, sound) => {
    await createNotifier().showNotification({ ...NOTIFICATION, channel });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'alert-1',
      content: { title: 'Keys', body: 'Left Home', sound, data: { trackerId: 'tracker-1' } },
      trigger: { channelId: channel },
    });
  });

  it.each([
    [60_000, 60],
    [1500, 2],
    [0, 1],
  ])('schedules a delay of %d ms as %d s', async (delayMs, seconds) => {
    await createNotifier().scheduleNotification(NOTIFICATION, delayMs);

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ type: 'timeInterval', channelId: 'alerts', seconds });
  });

  it('cancels a notification that was scheduled in the same tick', async () => {
    const notifier = createNotifier();

    await Promise.all([
      notifier.scheduleNotification(NOTIFICATION, 60_000),
      notifier.cancelNotification('alert-1'),
    ]);

    expect(scheduledIds.size).toBe(0);
  });

  it('replaces a scheduled notification with an immediate one of the same id', async () => {
    const notifier = createNotifier();
    await notifier.scheduleNotification(NOTIFICATION, 60_000);

    await notifier.showNotification(NOTIFICATION);

    expect(scheduledIds.size).toBe(0);
  });
});

describe('taps', () => {
  it('reports the launch tap once, although it also arrives as an event', async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    const taps = await collectTaps(createNotifier());

    emitResponse(buildResponse());

    expect(taps).toEqual([TAP]);
  });

  it('keeps a tap until the first listener subscribes', async () => {
    const notifier = createNotifier();

    emitResponse(buildResponse());

    expect(await collectTaps(notifier)).toEqual([TAP]);
  });

  it('ignores a launch tap that is replayed in a later runtime', async () => {
    const storage = new FakeKeyValueStorage();
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    await collectTaps(createNotifier(storage));

    expect(await collectTaps(createNotifier(storage))).toEqual([]);
  });

  it('reports a tap on a later notification with the same id', async () => {
    const taps = await collectTaps(createNotifier());

    emitResponse(buildResponse({ date: 1000 }));
    emitResponse(buildResponse({ date: 2000 }));

    expect(taps).toEqual([TAP, TAP]);
  });

  it('ignores a notification without a trackerId', async () => {
    const taps = await collectTaps(createNotifier());

    emitResponse(buildResponse({ data: null }));

    expect(taps).toEqual([]);
  });
});
