import { screen } from '@testing-library/react-native';

import { advanceTime, pressButtons, renderWithTracker } from '../support/renderApp';

it('check 4: shows "≈ 1 m" after five readings of −59 dBm', async () => {
  const { phone } = await renderWithTracker({ tag: { rssiDbm: -59 } });

  await pressButtons(/^Keys,/, 'Find Nearby');
  await advanceTime(phone, 2000);

  expect(screen.getByText('≈ 1 m')).toBeOnTheScreen();
});

it('check 5: writes alert level 2, then stops the sound and resets the button after 30 s', async () => {
  const { phone, tag } = await renderWithTracker();

  await pressButtons(/^Keys,/, 'Find Nearby', 'Play Sound');
  await advanceTime(phone, 29_999);
  expect(tag.alertLevel).toBe(2);
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();

  await advanceTime(phone, 1);
  expect(tag.alertLevel).toBe(0);
  expect(screen.getByRole('button', { name: 'Play Sound' })).toBeEnabled();
});
