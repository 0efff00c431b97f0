/** Each key starts with the `DataResource` whose `dataChanged` event invalidates it. */
export const queryKeys = {
  settings: ['settings'],
  trackers: ['trackers'],
  alertPages: ['alerts', 'pages'],
  unreadAlertCount: ['alerts', 'unreadCount'],
  safeAreas: ['areas', 'safe'],
  getExpiringTrackersKey: (retentionDays: number) =>
    ['trackers', 'expiring', retentionDays] as const,
  getAreasKey: (trackerId: string) => ['areas', 'tracker', trackerId] as const,
  getDayRecordsKey: (trackerId: string, localDate: string) =>
    ['records', 'day', trackerId, localDate] as const,
  getRecordDatesKey: (trackerId: string, firstDate: string, lastDate: string) =>
    ['records', 'dates', trackerId, firstDate, lastDate] as const,
} as const;
