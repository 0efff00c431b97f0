import * as Notifications from 'expo-notifications';

import { SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../utils/subscription';
import type { KeyValueStorage } from '../KeyValueStorage';
import type { Logger } from '../Logger';
import type { LocalNotification, NotificationTap, Notifier } from '../Notifier';
import { CHANNEL_SOUNDS, createNotificationChannels } from './notificationChannels';

const LAUNCH_TAP_STORAGE_KEY = 'lastLaunchTap';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

type TapListener = (tap: NotificationTap) => void;

/** Identifiers are reused, so the key includes the delivery time. */
function getTapKey({ notification }: Notifications.NotificationResponse): string {
  return `${notification.request.identifier}@${notification.date}`;
}

function buildRequest(
  { id, channel, title, body, trackerId }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Notifications.NotificationRequestInput {
  const content = { title, body, sound: CHANNEL_SOUNDS[channel], data: { trackerId } };
  return { identifier: id, content, trigger };
}

export class NativeNotifier implements Notifier {
  private readonly tapListeners = new Set<TapListener>();
  private readonly reportedTapKeys = new Set<string>();
  /** Every request awaits this, so that a cancellation cannot overtake its notification. */
  private readonly channelCreation: Promise<void>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly logger: Logger,
  ) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    Notifications.addNotificationResponseReceivedListener((response) => this.reportTap(response));
    // Android 13 shows its permission prompt only after a channel exists.
    this.channelCreation = createNotificationChannels().catch((error: unknown) =>
      logger.logError('Notification channel creation failed', error),
    );
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    // On Android an immediate notification does not replace a scheduled one.
    await this.cancelNotification(notification.id);
    await Notifications.scheduleNotificationAsync(
      buildRequest(notification, { channelId: notification.channel }),
    );
  }

  async scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void> {
    await this.channelCreation;
    await Notifications.scheduleNotificationAsync(
      buildRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        channelId: notification.channel,
        // iOS rejects an interval of 0.
        seconds: Math.max(1, Math.ceil(delayMs / SECOND_MS)),
      }),
    );
  }

  async cancelNotification(id: string): Promise<void> {
    await this.channelCreation;
    await Notifications.cancelScheduledNotificationAsync(id);
  }

  subscribeToTaps(listener: TapListener): Unsubscribe {
    this.tapListeners.add(listener);
    this.reportLaunchTap().catch((error: unknown) =>
      this.logger.logError('Launch notification handling failed', error),
    );
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  /** Android replays this tap when it restores the app's task, so its key outlives the runtime. */
  private async reportLaunchTap(): Promise<void> {
    const previousTapKey = await this.storage.getItem(LAUNCH_TAP_STORAGE_KEY);
    const response = Notifications.getLastNotificationResponse();
    if (!response || getTapKey(response) === previousTapKey) return;
    const isReported = this.reportTap(response);
    if (isReported) await this.storage.setItem(LAUNCH_TAP_STORAGE_KEY, getTapKey(response));
  }

  /** Returns whether the tap was reported. Without a listener, the library keeps it for later. */
  private reportTap(response: Notifications.NotificationResponse): boolean {
    const { identifier, content } = response.notification.request;
    const trackerId = content.data?.trackerId;
    const tapKey = getTapKey(response);
    if (typeof trackerId !== 'string') return false;
    if (this.tapListeners.size === 0 || this.reportedTapKeys.has(tapKey)) return false;
    this.reportedTapKeys.add(tapKey);
    Notifications.clearLastNotificationResponse();
    for (const listener of [...this.tapListeners]) listener({ id: identifier, trackerId });
    return true;
  }
}
