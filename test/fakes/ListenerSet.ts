import type { Unsubscribe } from '../../src/utils/subscription';

export class ListenerSet<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  addListener(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitValue(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }
}
