import { screen } from '@testing-library/react-native';

import { pressButtons, renderWithTracker } from '../../../../test/support/renderApp';

it('shows the address, time, battery, firmware and serial', async () => {
  await renderWithTracker();

  await pressButtons(/^Keys,/);

  for (const text of [
    '14 Market Street, Alderport',
    'Seen now · accurate to 10 m',
    '82%',
    '2.4.1',
    'TF-20417',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('says so when there is no location yet', async () => {
  await renderWithTracker({ tag: { isPoweredOn: false } });

  await pressButtons(/^Keys,/);

  expect(screen.getByText('No location recorded yet')).toBeOnTheScreen();
});

it('disables Play Sound with a hint while the tracker is disconnected', async () => {
  await renderWithTracker({ tag: { isPoweredOn: false } });

  await pressButtons(/^Keys,/);

  expect(screen.getByRole('button', { name: 'Play Sound' })).toBeDisabled();
  expect(screen.getByText(/must be connected/)).toBeOnTheScreen();
});

it('shares the last location with its time and a link', async () => {
  const { phone } = await renderWithTracker();

  await pressButtons(/^Keys,/, 'Share location');

  expect(phone.systemUi.sharedTexts).toEqual([
    'Keys was last seen at 14 Market Street, Alderport (12 May 2027, 09:00).\nhttps://www.google.com/maps/search/?api=1&query=52.100000,1.100000',
  ]);
});
