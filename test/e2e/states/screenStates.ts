import { defineStates, runInPage, waitForText, type Step } from './ScreenState';

const KEYS = /^Keys, Connected/;
const WALLET = /^Wallet,/;
const LONG_NAME = /^Spare workshop and shed key 10,/;
const RECORD_ROW = /On the move/;

const finishOnboarding: Step = (app) => app.finishOnboarding();
const skipOneMinute = runInPage(() => simulator.skipTime(60_000));
const turnBluetoothOff = runInPage(() => simulator.phone.ble.setState('off'));
const refuseLocation = runInPage(() => simulator.updatePermissions({ location: 'blocked' }));
const refuseAlways = runInPage(() =>
  simulator.updatePermissions({ backgroundLocation: 'requestable' }),
);
const removeMapRenderer = runInPage(
  () => void Object.assign(simulator.loader.adapters, { mapRenderer: null }),
);

function updateAllTags(changes: object): Step {
  return (app) =>
    app.page.evaluate(
      (hardware) => simulator.state.tags.forEach((tag) => simulator.updateHardware(tag, hardware)),
      changes,
    );
}

/** Moves the first tag from `fromM` to `toM`, and stops time while the trend shows the change. */
function changeDistance(fromM: number, toM: number): Step {
  return (app) =>
    app.page.evaluate(
      async ([startM, endM]) => {
        simulator.phone.location.setHeading(42);
        // The simulator advances the clock only while it lags behind this offset.
        simulator.skipTime(-3_600_000);
        for (let second = 0; second <= 30; second += 1) {
          const distanceM =
            startM * (endM / startM) ** ((second / 30) ** 3) * (1 + 0.15 * Math.sin(second));
          simulator.moveTag(simulator.state.tags[0], { distanceM });
          await simulator.phone.clock.advanceTime(1000);
        }
      },
      [fromM, toM],
    );
}

const failAreaQueries: Step = async (app) => {
  app.expectedErrorPattern = /failed/;
  await app.page.evaluate(
    () => void Object.assign(simulator.phone.sqlite, { failingPattern: /from "areas"/ }),
  );
};

const ONBOARDING_BUTTONS = [
  'Get started',
  'Continue',
  'Allow Bluetooth',
  'Allow location',
  'Allow always',
];

/** Every screen state that the screenshots and the accessibility test cover. */
export const SCREEN_STATES = [
  ...defineStates('fresh', {
    ...Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((index) => [
        `onboarding-${index + 1}`,
        ONBOARDING_BUTTONS.slice(0, index),
      ]),
    ),
    'list-empty': [finishOnboarding],
    'list-empty-bluetooth-refused': ['Get started', 'Continue', 'Later', 'Later', 'Later'],
    'add-scanning': [finishOnboarding, 'Add', waitForText(/ends in 7F2A/)],
    'add-nothing-found': [
      finishOnboarding,
      updateAllTags({ isPoweredOn: false }),
      'Add',
      skipOneMinute,
      waitForText('Retry'),
    ],
    'add-bluetooth-off': [finishOnboarding, 'Add', turnBluetoothOff],
    'name-empty-error': [finishOnboarding, 'Add', /^iTAG,/, 'Save'],
    'name-pairing-failed': [
      finishOnboarding,
      updateAllTags({ dropsLinkOn: 'connect' }),
      'Add',
      /^iTAG,/,
      'Use the name Wallet',
      'Save',
      waitForText('Pairing failed, try again'),
    ],
    'detail-no-location': [
      finishOnboarding,
      refuseLocation,
      'Add',
      /^Key Finder,/,
      'Use the name Backpack',
      'Save',
      waitForText('Find Nearby'),
    ],
    'alerts-empty': [finishOnboarding, 'Alerts'],
  }),
  ...defineStates('sample', {
    list: [waitForText('Nearby')],
    'list-ringing': ['Ring Keys'],
    'list-bluetooth-off': [turnBluetoothOff],
    'list-bluetooth-unsupported': [runInPage(() => simulator.phone.ble.setState('unsupported'))],
    'list-location-off': [
      runInPage(() => simulator.updatePermissions({ isLocationServiceOn: false })),
      runInPage(() => simulator.skipTime(1_200_000)),
      waitForText(/^Location from/),
    ],
    'list-location-approximate': [
      runInPage(() => simulator.updatePermissions({ isLocationPrecise: false })),
    ],
    'list-notifications-refused': [
      runInPage(() => simulator.updatePermissions({ notifications: 'blocked' })),
    ],
    'add-finished': ['Add Device', skipOneMinute, waitForText('Retry')],
    detail: [KEYS],
    'detail-nearby': [/^Biscuit, Nearby/],
    'detail-out-of-range': [/^Suitcase,/],
    'detail-offline-no-map': [
      removeMapRenderer,
      KEYS,
      runInPage(() => simulator.phone.network.setOnline(false)),
      runInPage(() => simulator.walkToColumn(-3.5)),
      waitForText(/^52\.\d+, 1\.\d+$/),
    ],
    'detail-removed': [
      runInPage(() =>
        simulator.phone.notifier.tapNotification({ id: 'removed', trackerId: 'removed' }),
      ),
    ],
    'find-warmer': [KEYS, 'Find Nearby', changeDistance(25, 2.6)],
    'find-colder-ringing': [KEYS, 'Find Nearby', changeDistance(1.5, 30), 'Play Sound'],
    'find-weak-signal': [
      KEYS,
      runInPage(() => simulator.moveTag(simulator.state.tags[0], { distanceM: 70 })),
      'Find Nearby',
      skipOneMinute,
      waitForText('Weak signal'),
    ],
    'find-not-connected': ['Find Biscuit', waitForText(/^≈/)],
    'find-not-nearby': [WALLET, 'Find Nearby'],
    history: [KEYS, 'History'],
    'history-selected': [KEYS, 'History', RECORD_ROW],
    'history-month': [KEYS, 'History', /^Choose a date/],
    'history-swiped': [KEYS, 'History', (app) => app.swipeRowLeft(/Came in range ·/)],
    'history-undo': [
      KEYS,
      'History',
      (app) => app.swipeRowLeft(/Came in range ·/),
      runInPage(() => simulator.skipTime(-3_600_000)),
      (app) => app.findText('Delete').click(),
    ],
    'history-empty': [WALLET, 'History'],
    'history-no-map': [removeMapRenderer, KEYS, 'History'],
    areas: [KEYS, 'Areas'],
    'areas-empty-always-refused': [refuseAlways, WALLET, 'Areas'],
    'areas-disclosure': [refuseAlways, KEYS, 'Areas', 'Change'],
    'areas-error': [KEYS, failAreaQueries, 'Areas'],
    crash: [
      async (app) => {
        app.expectedErrorPattern = /getCalendarPreferences/;
      },
      runInPage(
        () => void Object.assign(simulator.phone.systemUi, { getCalendarPreferences: null }),
      ),
      WALLET,
    ],
    'areas-loading': [
      WALLET,
      turnBluetoothOff,
      runInPage(async () => {
        const { repositories } = await simulator.loader.loadServices();
        Object.assign(repositories.areas, { listAreas: () => new Promise(() => undefined) });
      }),
      'Areas',
    ],
    'area-editor': [KEYS, 'Areas', /^Home,/],
    'area-address-not-found': [
      KEYS,
      'Areas',
      'Add Area',
      (app) => app.enterText('Search for an address', 'Nowhere Road'),
      (app) => app.page.keyboard.press('Enter'),
    ],
    'area-delete-dialog': [KEYS, 'Areas', /^Home,/, 'Delete'],
    edit: [KEYS, 'Edit'],
    'edit-discard-dialog': [KEYS, 'Edit', 'Use the name Wallet', 'Back'],
    'notify-left-behind': [/^Suitcase,/, /^Notify me/],
    'notify-not-connected': [
      /^Biscuit, Nearby/,
      /^Notify me/,
      (app) => app.selectOption('As soon as it is out of range'),
    ],
    alerts: [/^Alerts/],
    settings: [refuseAlways, 'Settings'],
    'settings-retention': [
      'Settings',
      /^Keep history for/,
      (app) => app.page.getByRole('combobox').selectOption('30'),
    ],
    'settings-appearance': ['Settings', /^Appearance/],
    'about-accuracy': ['Settings', 'About accuracy'],
    'about-data': ['Settings', 'Your data'],
  }),
  ...defineStates('limits', {
    'limit-list': [waitForText('20 of 20 in range')],
    'limit-detail': [LONG_NAME],
    'limit-find': [LONG_NAME, 'Find Nearby', waitForText(/^≈/)],
    'limit-areas': [LONG_NAME, 'Areas'],
    'limit-area-editor': [LONG_NAME, 'Areas', /^Community sports ground gate 0,/],
    'limit-alerts': [/^Alerts/],
    'limit-remove-dialog': [LONG_NAME, 'Edit', 'Remove Tracker'],
    'limit-safe-area-offer': [
      LONG_NAME,
      /^Notify me/,
      (app) => app.selectOption('When I leave it behind'),
    ],
  }),
];
