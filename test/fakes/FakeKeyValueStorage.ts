import type { KeyValueStorage } from '../../src/adapters/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  values: Record<string, string> = {};

  async getItem(key: string): Promise<string | null> {
    return this.values[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values[key] = value;
  }
}
