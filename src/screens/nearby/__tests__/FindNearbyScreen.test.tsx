import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { FakeTag } from '../../../../test/fakes/FakeTag';
import {
  advanceTime,
  applyChange,
  pressButtons,
  renderWithTracker,
} from '../../../../test/support/renderApp';

async function openFindNearby(tagOverrides: Partial<FakeTag> = {}) {
  const app = await renderWithTracker({ tag: { rssiDbm: -75, ...tagOverrides } });
  await pressButtons(/^Keys,/, 'Find Nearby');
  await advanceTime(app.phone, 6000);
  return app;
}

it.each([
  [-45, '< 1 m'],
  [-83, '≈ 15 m'],
  [-96, 'Weak signal'],
])('shows %i dBm as "%s"', async (rssiDbm, expectedText) => {
  await openFindNearby({ rssiDbm });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [-69, 'Warmer', ['warmer']],
  [-81, 'Colder', ['colder']],
  [-74, 'Steady', []],
])(
  'shows a change from −75 to %i dBm as "%s", with its haptics',
  async (rssiDbm, expectedText, expectedPatterns) => {
    const { phone, tag } = await openFindNearby();

    phone.ble.updateTag(tag.hardwareId, { rssiDbm });
    await advanceTime(phone, 3000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(phone.systemUi.hapticPatterns).toEqual(expectedPatterns);
  },
);

it('removes the distance when readings stop', async () => {
  const { phone, tag } = await openFindNearby();

  phone.ble.updateTag(tag.hardwareId, { rejectsOn: 'readRssiDbm' });
  await advanceTime(phone, 10_000);

  expect(screen.getByText('Searching…')).toBeOnTheScreen();
});

it('shows the compass heading', async () => {
  const { phone } = await openFindNearby();

  await applyChange(() => phone.location.setHeading(42.3));

  expect(screen.getByText('Facing NE · 42°')).toBeOnTheScreen();
});

it('announces a new distance to a screen reader once', async () => {
  const { phone, tag } = await openFindNearby();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  phone.ble.updateTag(tag.hardwareId, { rssiDbm: -73 });
  await advanceTime(phone, 20_000);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Steady. About 5 metres'],
  ]);
});

it('keeps the screen awake only while it is open', async () => {
  const { phone } = await openFindNearby();
  expect(phone.systemUi.isScreenKeptAwake).toBe(true);

  await pressButtons('Back');

  expect(phone.systemUi.isScreenKeptAwake).toBe(false);
});

it('leads to the last location when the tracker is out of range', async () => {
  const { phone, tag } = await openFindNearby();
  await applyChange(() => phone.ble.updateTag(tag.hardwareId, { isPoweredOn: false }));

  await pressButtons('Not nearby — see last location');

  expect(screen.getByText('14 Market Street, Alderport')).toBeOnTheScreen();
});
