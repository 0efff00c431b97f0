import type { Unsubscribe } from '../../utils/subscription';
import type { Clock } from '../Clock';

export class NativeClock implements Clock {
  getNowMs(): number {
    return Date.now();
  }

  getUtcOffsetMinutes(atMs: number): number {
    return -new Date(atMs).getTimezoneOffset();
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  }
}
