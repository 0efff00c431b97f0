import { createTestPhone } from '../../../../test/support/testPhone';
import { restartServices, startServices } from '../../../../test/support/testServices';

it('has the defaults on a fresh install', async () => {
  const phone = await createTestPhone();
  phone.keyValueStorage.values = {};

  const { settings } = await startServices(phone);

  expect(settings.getSettings()).toEqual({
    appearance: 'dark',
    notificationsOn: true,
    onboardingDone: false,
    retentionDays: 365,
    units: 'm',
  });
});

it('keeps changes across a restart', async () => {
  const phone = await createTestPhone();
  const { settings } = await startServices(phone);
  await settings.setPreference('units', 'ft');
  settings.updateStoredSettings({ retentionDays: 30 });

  const restarted = await restartServices(phone);

  expect(restarted.settings.getSettings()).toMatchObject({ units: 'ft', retentionDays: 30 });
});

it('keeps the previous value when the write fails', async () => {
  const phone = await createTestPhone();
  const { settings } = await startServices(phone);
  jest.spyOn(phone.keyValueStorage, 'setItem').mockRejectedValue(new Error('No space left'));

  await expect(settings.setPreference('units', 'ft')).rejects.toThrow('No space left');
  expect(settings.getSettings().units).toBe('m');
});
