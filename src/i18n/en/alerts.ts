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
} as const;
