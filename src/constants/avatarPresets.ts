export const AVATAR_PRESETS = [
  'keys',
  'wallet',
  'backpack',
  'suitcase',
  'pet',
  'child',
  'senior',
  'bicycle',
  'car',
  'headphones',
  'umbrella',
  'tag',
] as const;

export type AvatarPreset = (typeof AVATAR_PRESETS)[number];
