import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { getCalendars, Weekday } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance as SystemAppearance, Platform, Share } from 'react-native';

import { createTemporaryFile } from './temporaryFiles';
import type { Position } from '../../utils/geo';
import type { Unsubscribe } from '../../utils/subscription';
import type { Logger } from '../Logger';
import type {
  Appearance,
  CalendarPreferences,
  HapticPattern,
  SharedFile,
  SystemUi,
} from '../SystemUi';

/** The patterns differ in rhythm: one pulse, two pulses, and a rapid series. */
const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  warmer: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  colder: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

const COORDINATE_DECIMAL_COUNT = 6;
const RESERVED_PATH_CHARACTERS = /[/\\:?#%]/g;

function buildDirectionsUrl({ lat, lon }: Position, label: string): string {
  const coordinates = [lat, lon].map((value) => value.toFixed(COORDINATE_DECIMAL_COUNT)).join();
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${coordinates}&q=${encodeURIComponent(label)}`;
  }
  // Parentheses delimit the label, and `encodeURIComponent` leaves them unchanged.
  return `geo:0,0?q=${coordinates}(${encodeURIComponent(label.replace(/[()]/g, ''))})`;
}

export class NativeSystemUi implements SystemUi {
  constructor(private readonly logger: Logger) {}

  getCalendarPreferences(): CalendarPreferences {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      uses24HourClock: uses24hourClock ?? false,
      firstWeekdayIndex: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    };
  }

  hideSplashScreen(): void {
    SplashScreen.hide();
  }

  keepScreenAwake(): Unsubscribe {
    const lockTag = randomUUID();
    // Android rejects both calls when the activity has been destroyed.
    const logFailure = (error: unknown): void => this.logger.logInfo('Keep-awake failed', error);
    activateKeepAwakeAsync(lockTag).catch(logFailure);
    return () => void deactivateKeepAwake(lockTag).catch(logFailure);
  }

  playHaptic(pattern: HapticPattern): void {
    HAPTIC_PLAYERS[pattern]().catch((error: unknown) =>
      this.logger.logInfo(`Haptic pattern ${pattern} failed`, error),
    );
  }

  setAppearance(appearance: Appearance): void {
    SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }

  async openDirections(destination: Position, label: string): Promise<void> {
    await openURL(buildDirectionsUrl(destination, label));
  }

  async shareText(text: string): Promise<void> {
    await Share.share({ message: text });
  }

  async shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
    const file = createTemporaryFile(fileName.replace(RESERVED_PATH_CHARACTERS, '_'));
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  }
}
