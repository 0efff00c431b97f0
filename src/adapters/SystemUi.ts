import type { Position } from '../utils/geo';
import type { Unsubscribe } from '../utils/subscription';

export type Appearance = 'dark' | 'light' | 'system';
export type HapticPattern = 'warmer' | 'colder' | 'success';

export interface CalendarPreferences {
  uses24HourClock: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekdayIndex: number;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** The parts of the operating system's user interface that screens call. */
export interface SystemUi {
  getCalendarPreferences(): CalendarPreferences;
  hideSplashScreen(): void;
  keepScreenAwake(): Unsubscribe;
  playHaptic(pattern: HapticPattern): void;
  /** Sets the appearance of system views, such as pickers and the navigation bar. */
  setAppearance(appearance: Appearance): void;
  /** Opens the phone's maps app with a route to `destination` (iOS) or a pin on it (Android). */
  openDirections(destination: Position, label: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
