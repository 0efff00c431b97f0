import {
  listAlertKinds,
  moveTagIntoRange,
  moveTagOutOfRange,
  moveTagToEdgeOfRange,
} from './alertTestSupport';
import { seedTracker } from '../../../../test/support/seedData';
import { createTestPhone, enterBackground, movePhone } from '../../../../test/support/testPhone';
import { listAlerts, startServices, startWithTracker } from '../../../../test/support/testServices';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { MAX_LINK_COUNT } from '../../bluetooth/linkPlan';

it.each([null, 'never'] as const)(
  'raises no alert when separationMode is %s',
  async (separationMode) => {
    const { phone, services, tag } = await startWithTracker({ tracker: { separationMode } });

    moveTagOutOfRange(phone, tag);
    await movePhone(phone, { northM: 200 });

    expect(listAlertKinds(services)).toEqual([]);
    expect(phone.notifier.shownNotifications).toEqual([]);
  },
);

describe.each(['left_behind', 'out_of_range'] as const)(
  'with separationMode %s',
  (separationMode) => {
    const overrides = { tracker: { separationMode } };

    it('alerts once per separation', async () => {
      const { phone, services, tag } = await startWithTracker(overrides);

      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 600 });

      expect(listAlertKinds(services)).toEqual([separationMode]);
      expect(phone.notifier.shownNotifications).toHaveLength(1);
    });

    it('alerts again for a new separation', async () => {
      const { phone, services, tag } = await startWithTracker(overrides);
      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 100 });
      moveTagIntoRange(phone, tag);
      await phone.clock.advanceTime(MINUTE_MS);

      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 100 });

      expect(listAlertKinds(services)).toEqual([separationMode, separationMode]);
    });

    it('does not alert again after a sighting without a link', async () => {
      const { phone, services, tag } = await startWithTracker(overrides);
      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 100 });

      moveTagToEdgeOfRange(phone, tag);
      await phone.clock.advanceTime(10 * SECOND_MS);
      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 200 });

      expect(listAlertKinds(services)).toEqual([separationMode]);
      expect(phone.notifier.shownNotifications).toHaveLength(1);
    });

    it('alerts only for the tracker whose link was lost', async () => {
      const phone = await createTestPhone();
      await seedTracker(phone, overrides);
      const bag = await seedTracker(phone, { tracker: { separationMode, name: 'Bag' } });
      const services = await startServices(phone);

      moveTagOutOfRange(phone, bag.tag);
      await movePhone(phone, { northM: 200 });

      expect(listAlerts(services)).toMatchObject([{ trackerName: 'Bag' }]);
    });

    it('raises no alert when the user turns Bluetooth off and walks away with the tag', async () => {
      const { phone, services } = await startWithTracker(overrides);

      phone.ble.setState('off');
      await movePhone(phone, { northM: 300 });
      phone.ble.setState('on');
      await movePhone(phone, { northM: 100 });

      expect(listAlertKinds(services)).toEqual([]);
      expect(phone.notifier.shownNotifications).toEqual([]);
    });

    it('raises no alert when a Nearby tag that never connected goes unheard in the background', async () => {
      const { phone, services, tag } = await startWithTracker({
        ...overrides,
        tag: { dropsLinkOn: 'connect' },
      });
      await phone.clock.advanceTime(20 * SECOND_MS);
      enterBackground(phone);

      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 300 });

      expect(listAlertKinds(services)).toEqual([]);
      expect(phone.notifier.shownNotifications).toEqual([]);
    });

    it('raises no alert when a restart ends the link', async () => {
      const { phone, tag } = await startWithTracker(overrides);

      phone.terminateApp();
      moveTagOutOfRange(phone, tag);
      const services = await startServices(phone);
      await movePhone(phone, { northM: 200 });

      expect(listAlertKinds(services)).toEqual([]);
      expect(phone.notifier.shownNotifications).toEqual([]);
    });

    it('raises no alert for a link that was released to pair another tag', async () => {
      const phone = await createTestPhone();
      for (let index = 0; index < MAX_LINK_COUNT; index += 1) await seedTracker(phone, overrides);
      const services = await startServices(phone);
      const { hardwareId } = phone.ble.addTag({ hardwareId: 'FF:FF:00:00:00:99' });

      void services.pairing.pairTracker(hardwareId, {
        name: 'Bag',
        avatarPreset: 'keys',
        photo: null,
      });
      await phone.clock.advanceTime(2 * SECOND_MS);
      const releasedTags = [...phone.ble.tags.values()].filter(
        (tag) => !phone.ble.isConnected(tag.hardwareId),
      );
      for (const tag of releasedTags) moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 200 });

      expect(releasedTags).toHaveLength(1);
      expect(listAlertKinds(services)).toEqual([]);
      expect(phone.notifier.shownNotifications).toEqual([]);
    });
  },
);
