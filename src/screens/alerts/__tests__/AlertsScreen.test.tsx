import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import {
  applyChange,
  pressButtons,
  renderApp,
  renderWithTracker,
} from '../../../../test/support/renderApp';
import { seedAlert, seedTracker } from '../../../../test/support/seedData';
import { createTestPhone } from '../../../../test/support/testPhone';
import type { NewAlert } from '../../../db/schema';

async function createPhoneWithAlerts(alerts: Partial<NewAlert>[]) {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone);
  for (const alert of alerts) await seedAlert(phone, tracker.id, alert);
  return { phone, tracker };
}

async function openInbox(alerts: Partial<NewAlert>[]) {
  await renderApp((await createPhoneWithAlerts(alerts)).phone);
  await pressButtons(/^Alerts/);
}

it('lists alerts newest first, under a heading for each day', async () => {
  await openInbox([
    { at: Date.UTC(2027, 4, 11, 18), kind: 'entered' },
    { at: Date.UTC(2027, 4, 12, 8), kind: 'left' },
  ]);

  const texts = screen.getAllByText(/^(Today|Yesterday|Keys )/).map(({ props }) => props.children);

  expect(texts).toEqual(['Today', 'Keys left Home', 'Yesterday', 'Keys entered Home']);
});

it('loads the next page at the end of the list', async () => {
  await openInbox(Array(120).fill({}));
  const list = screen.UNSAFE_getByType(SectionList);

  await applyChange(() => fireEvent(list, 'endReached'));

  expect(list.props.sections[0].data).toHaveLength(100);
});

it("opens the alert's tracker", async () => {
  await openInbox([{}]);

  await pressButtons(/^Keys left Home/);

  expect(screen.getByRole('heading', { name: 'Keys' })).toBeOnTheScreen();
});

it('marks only the opened alert as read', async () => {
  await openInbox([{ kind: 'left' }, { kind: 'entered' }]);

  await pressButtons(/^Keys left Home/, 'Back');

  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

it('clears the badge on the bell with "Mark all read"', async () => {
  await openInbox([{}, {}]);

  await pressButtons('Mark all read', 'Back');

  expect(screen.getByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
});

it('opens the tracker of the notification that launched the app', async () => {
  const { phone, tracker } = await createPhoneWithAlerts([{ id: 'alert-1' }]);
  phone.notifier.tapNotification({ id: 'alert-1', trackerId: tracker.id });

  await renderApp(phone);

  expect(screen.getByRole('heading', { name: 'Keys' })).toBeOnTheScreen();
});

it('explains a notification whose tracker has been removed', async () => {
  const { phone } = await renderWithTracker();

  await applyChange(() => phone.notifier.tapNotification({ id: 'alert-1', trackerId: 'removed' }));

  expect(screen.getByText('This tracker was removed')).toBeOnTheScreen();
});

it('hides an open sheet when a notification opens a tracker', async () => {
  const { phone, tracker } = await renderWithTracker();
  await pressButtons('Settings', 'Appearance, Dark');

  await applyChange(() => phone.notifier.tapNotification({ id: 'alert-1', trackerId: tracker.id }));

  expect(screen.queryByText('System', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
