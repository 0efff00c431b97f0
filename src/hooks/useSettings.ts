import { useQuery } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useAction } from './useAction';
import { useServices } from './useServices';
import type { StoredSettings } from '../db/schema';
import type { Settings } from '../services/settings/SettingsService';

export function useSettings(): Settings {
  const { settings } = useServices();
  const getSettings = (): Settings => settings.getSettings();
  return useQuery({ queryKey: queryKeys.settings, queryFn: getSettings, initialData: getSettings })
    .data;
}

export function useUpdateSettings(): (changes: Partial<StoredSettings>) => void {
  const { settings } = useServices();
  return useAction((changes: Partial<StoredSettings>) => settings.updateStoredSettings(changes))
    .runAction;
}
