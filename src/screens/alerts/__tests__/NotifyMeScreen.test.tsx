import { screen } from '@testing-library/react-native';

import type { FakeTag } from '../../../../test/fakes/FakeTag';
import {
  advanceTime,
  applyChange,
  enterText,
  pressButtons,
  pressControl,
  renderWithTracker,
} from '../../../../test/support/renderApp';

async function openNotifyMe(tag?: Partial<FakeTag>) {
  const { phone } = await renderWithTracker({ tag });
  await pressButtons(/^Keys,/, 'Notify me, Choose an alert before it gets lost');
  return phone;
}

it('defaults to Never', async () => {
  await openNotifyMe();

  expect(screen.getByRole('radio', { name: 'Never' })).toBeChecked();
});

it('replaces the invitation on Device Detail with the choice', async () => {
  await openNotifyMe();

  await pressControl('radio', 'When I leave it behind');
  await pressButtons('Back');

  expect(
    screen.getByRole('button', { name: 'Notify me, When I leave it behind' }),
  ).toBeOnTheScreen();
});

it('offers to add the first safe area', async () => {
  await openNotifyMe();
  await pressControl('radio', 'When I leave it behind');

  await pressButtons('Add');
  enterText('Name', 'Home');
  await pressButtons('Save');

  expect(screen.getByText('No alert in your safe areas: Home')).toBeOnTheScreen();
});

it('says that a Nearby tracker must connect before the alert works', async () => {
  const phone = await openNotifyMe({ dropsLinkOn: 'connect' });
  await advanceTime(phone, 5000);

  await pressControl('radio', 'As soon as it is out of range');

  expect(screen.getByText(/only once the tracker is connected/)).toBeOnTheScreen();
});

it.each([
  ['Tell me when it is back', { isPoweredOn: false }, 1],
  ['Tell me when it is back', { isPoweredOn: true }, 0],
  ['Ring my phone', { hasButton: true }, 1],
  ['Ring my phone', { hasButton: false }, 0],
])('offers "%s" for a tag with %j %i times', async (name, tag, expectedCount) => {
  await openNotifyMe(tag);

  expect(screen.queryAllByRole('switch', { name })).toHaveLength(expectedCount);
});

it('links to the alarm setting where the out-of-range alert would be late', async () => {
  const phone = await openNotifyMe();
  phone.permissions.current.canScheduleExactAlarms = false;
  await applyChange(() => phone.lifecycle.setAppState('foreground'));
  await pressControl('radio', 'As soon as it is out of range');

  await pressButtons('Allow');

  expect(phone.permissions.openedPages).toEqual(['alarms']);
});
