import type { PhoneState } from '../../store/phoneStore';

/** Conditions that stop the app from doing its job, most serious first. */
export const PHONE_PROBLEMS = [
  'bluetooth_unsupported',
  'bluetooth_refused',
  'bluetooth_off',
  'location_off',
  'location_refused',
  'location_approximate',
  'background_location_refused',
  'notifications_refused',
] as const;

export type PhoneProblem = (typeof PHONE_PROBLEMS)[number];

const PROBLEM_CONDITIONS: Record<PhoneProblem, (state: PhoneState) => boolean> = {
  bluetooth_unsupported: ({ bluetoothState }) => bluetoothState === 'unsupported',
  bluetooth_refused: ({ bluetoothState, permissions }) =>
    permissions.bluetooth !== 'granted' || bluetoothState === 'unauthorized',
  bluetooth_off: ({ bluetoothState }) => bluetoothState === 'off',
  location_off: ({ permissions }) => !permissions.isLocationServiceOn,
  location_refused: ({ permissions }) => permissions.location !== 'granted',
  location_approximate: ({ permissions }) =>
    permissions.location === 'granted' && !permissions.isLocationPrecise,
  background_location_refused: ({ permissions }) => permissions.backgroundLocation !== 'granted',
  notifications_refused: ({ permissions }) => permissions.notifications !== 'granted',
};

/** Returns the most serious of `candidates` that holds in `state`. */
export function findPhoneProblem(
  state: PhoneState,
  candidates: readonly PhoneProblem[] = PHONE_PROBLEMS,
): PhoneProblem | undefined {
  return PHONE_PROBLEMS.find(
    (problem) => candidates.includes(problem) && PROBLEM_CONDITIONS[problem](state),
  );
}

export const BLUETOOTH_PROBLEMS: readonly PhoneProblem[] = [
  'bluetooth_unsupported',
  'bluetooth_refused',
  'bluetooth_off',
];
export const LOCATION_PROBLEMS: readonly PhoneProblem[] = [
  'location_off',
  'location_refused',
  'location_approximate',
];
