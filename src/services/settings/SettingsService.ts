import type { KeyValueStorage } from '../../adapters/KeyValueStorage';
import type { StoredSettings } from '../../db/schema';
import type { DistanceUnits } from '../../utils/units';
import type { ServiceContext } from '../runtime/ServiceContext';

/** The settings that live in key-value storage, each under its own name. */
interface Preferences {
  onboardingDone: boolean;
  units: DistanceUnits;
}

export type Settings = Preferences & StoredSettings;

export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const [onboardingDone, units] = await Promise.all([
    storage.getItem('onboardingDone'),
    storage.getItem('units'),
  ]);
  return { onboardingDone: onboardingDone === 'true', units: units === 'ft' ? 'ft' : 'm' };
}

export class SettingsService {
  constructor(
    private readonly context: ServiceContext,
    private preferences: Preferences,
  ) {}

  getSettings(): Settings {
    return { ...this.preferences, ...this.context.repositories.settings.getSettings() };
  }

  async setPreference<Key extends keyof Preferences>(
    key: Key,
    value: Preferences[Key],
  ): Promise<void> {
    await this.context.adapters.keyValueStorage.setItem(key, String(value));
    this.preferences = { ...this.preferences, [key]: value };
    this.context.events.emitEvent('dataChanged', ['settings']);
  }

  updateStoredSettings(changes: Partial<StoredSettings>): void {
    this.context.repositories.settings.updateSettings(changes);
    this.context.events.emitEvent('dataChanged', ['settings']);
  }
}
