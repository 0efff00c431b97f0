/** In order. Each page after the first two is named after the permission that it requests. */
export const ONBOARDING_PAGES = [
  'welcome',
  'accuracy',
  'bluetooth',
  'location',
  'backgroundLocation',
  'notifications',
] as const;

export type OnboardingPage = (typeof ONBOARDING_PAGES)[number];
