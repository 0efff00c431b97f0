import { useQuery } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useServices } from './useServices';
import type { Settings } from '../services/settings/SettingsService';

export function useSettings(): Settings {
  const { settings } = useServices();
  const getSettings = (): Settings => settings.getSettings();
  return useQuery({ queryKey: queryKeys.settings, queryFn: getSettings, initialData: getSettings })
    .data;
}
