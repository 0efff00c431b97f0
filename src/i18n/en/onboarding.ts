export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  welcome: {
    title: 'Know where\nyou left it',
    message:
      'Clip a Bluetooth tracker to your keys, bag or pet’s collar. You need one to use Tagfinch, and it is sold separately.',
    action: 'Get started',
  },
  accuracy: {
    title: 'Your phone\ndoes the finding',
    message:
      'Trackers have no GPS, so Tagfinch notes where your phone last heard each one. Walls, a weak signal or phone settings can make locations and alerts late or wrong.',
    action: 'Continue',
  },
  bluetooth: {
    title: 'Talk to\nyour trackers',
    message:
      'Bluetooth lets Tagfinch connect to a tracker, tell how far away it is and make it ring.',
    action: 'Allow Bluetooth',
  },
  location: {
    title: 'Remember\nthe last place',
    message:
      'Your phone’s location marks where each tracker was last seen. Your history stays on this phone.',
    action: 'Allow location',
  },
  backgroundLocation: {
    title: 'Keep track\nin your pocket',
    message: '$t(common.backgroundLocation.disclosure)',
    action: 'Allow always',
  },
  notifications: {
    title: 'Hear about it\nin time',
    message: 'Get told when something leaves an area, is left behind or needs a new battery.',
    action: 'Allow notifications',
  },
} as const;
