import type {
  Appearance,
  CalendarPreferences,
  HapticPattern,
  SharedFile,
  SystemUi,
} from '../../src/adapters/SystemUi';
import type { Position } from '../../src/utils/geo';
import type { Unsubscribe } from '../../src/utils/subscription';

/** Records what the app asks the operating system to show. */
export class FakeSystemUi implements SystemUi {
  calendarPreferences: CalendarPreferences = { uses24HourClock: true, firstWeekdayIndex: 0 };
  appearance: Appearance = 'system';
  isSplashScreenVisible = true;
  isScreenKeptAwake = false;
  readonly hapticPatterns: HapticPattern[] = [];
  readonly directionsRequests: { destination: Position; label: string }[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  getCalendarPreferences(): CalendarPreferences {
    return this.calendarPreferences;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  keepScreenAwake(): Unsubscribe {
    this.isScreenKeptAwake = true;
    return () => {
      this.isScreenKeptAwake = false;
    };
  }

  playHaptic(pattern: HapticPattern): void {
    this.hapticPatterns.push(pattern);
  }

  setAppearance(appearance: Appearance): void {
    this.appearance = appearance;
  }

  async openDirections({ lat, lon }: Position, label: string): Promise<void> {
    this.directionsRequests.push({ destination: { lat, lon }, label });
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
