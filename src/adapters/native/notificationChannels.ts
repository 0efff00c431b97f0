import {
  AndroidAudioUsage,
  AndroidImportance,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../i18n/i18n';
import type { NotificationChannel } from '../Notifier';

/** app.config.ts bundles the sound file. */
export const CHANNEL_SOUNDS: Record<NotificationChannel, string> = {
  alerts: 'default',
  ring_phone: 'ring_phone.wav',
};

const RING_VIBRATION_PATTERN_MS = [0, 700, 300, 700, 300, 700, 300, 700];

/** Android keeps the sound and importance that a channel was first created with. */
export async function createNotificationChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync('alerts' satisfies NotificationChannel, {
    name: i18n.t('system.channels.alerts.name'),
    description: i18n.t('system.channels.alerts.description'),
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await setNotificationChannelAsync('ring_phone' satisfies NotificationChannel, {
    name: i18n.t('system.channels.ring_phone.name'),
    description: i18n.t('system.channels.ring_phone.description'),
    importance: AndroidImportance.MAX,
    sound: CHANNEL_SOUNDS.ring_phone,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: RING_VIBRATION_PATTERN_MS,
  });
}
