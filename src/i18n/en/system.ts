export const system = {
  channels: {
    alerts: {
      name: 'Tracker alerts',
      description: 'When a tracker enters or leaves an area, is left behind or needs a battery.',
    },
    ring_phone: {
      name: 'Ring my phone',
      description: 'Rings at alarm volume when you press a tracker’s button twice.',
    },
  },
  locationService: {
    title: 'Watching your trackers',
    body: 'Tagfinch notes where each one was last seen.',
  },
} as const;
