import type { Unsubscribe } from '../utils/subscription';

export type NotificationChannel = 'alerts' | 'ring_phone';

export interface LocalNotification {
  /** A later notification with the same `id` replaces this one. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  trackerId: string;
}

export type NotificationTap = Pick<LocalNotification, 'id' | 'trackerId'>;

export interface Notifier {
  showNotification(notification: LocalNotification): Promise<void>;
  /** The system shows `notification` after `delayMs`, even if the app gets no run time. */
  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Cancels a scheduled notification. Has no effect once it has been shown. */
  cancelNotification(id: string): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
}
