export const alerts = {
  titles: {
    entered: '{{trackerName}} entered {{areaName}}',
    left: '{{trackerName}} left {{areaName}}',
    left_behind: '{{trackerName}} was left behind',
    out_of_range: '{{trackerName}} is out of range',
    back_in_range: '{{trackerName}} is back in range',
    low_battery: '{{trackerName}} battery is low',
    ring_phone: '{{trackerName}} is ringing your phone',
  },
  defaultBodies: {
    entered: 'Tap to see it on the map',
    left: 'Tap to see it on the map',
    left_behind: 'Tap to see where you last had it',
    out_of_range: 'Tap to see where it was last seen',
    back_in_range: 'It is near your phone again',
    low_battery: 'Replace its battery soon',
    ring_phone: 'Its button was pressed twice',
  },
  batteryLeft: '{{batteryPct}}% left',
} as const;
