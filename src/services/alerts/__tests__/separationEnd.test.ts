import {
  listAlertKinds,
  moveTagIntoRange,
  moveTagOutOfRange,
  moveTagToEdgeOfRange,
} from './alertTestSupport';
import { movePhone } from '../../../../test/support/testPhone';
import { startWithTracker } from '../../../../test/support/testServices';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';

describe.each(['left_behind', 'out_of_range'] as const)(
  'with separationMode %s',
  (separationMode) => {
    const overrides = { tracker: { separationMode } };

    it('raises no alert when the link of a stationary phone drops for 8 s, 20 times', async () => {
      const { phone, services, tag } = await startWithTracker(overrides);

      for (let dropCount = 0; dropCount < 20; dropCount += 1) {
        moveTagOutOfRange(phone, tag);
        await phone.clock.advanceTime(8 * SECOND_MS);
        moveTagIntoRange(phone, tag);
        await phone.clock.advanceTime(20 * SECOND_MS);
      }
      await phone.clock.advanceTime(2 * MINUTE_MS);

      expect(listAlertKinds(services)).toEqual([]);
      expect(phone.notifier.shownNotifications).toEqual([]);
    });

    it.each([1.4, 14, 40])(
      'raises no alert for a 30 s dropout while travelling at %d m/s',
      async (speedMPerS) => {
        const { phone, services, tag } = await startWithTracker(overrides);
        await movePhone(phone, { northM: 60 * speedMPerS, speedMPerS });

        moveTagOutOfRange(phone, tag);
        await movePhone(phone, { northM: 30 * speedMPerS, speedMPerS });
        moveTagIntoRange(phone, tag);
        await movePhone(phone, { northM: 90 * speedMPerS, speedMPerS });

        expect(listAlertKinds(services)).toEqual([]);
        expect(phone.notifier.shownNotifications).toEqual([]);
      },
    );

    it('cancels a pending alert when Bluetooth is turned off', async () => {
      const { phone, services, tag } = await startWithTracker(overrides);
      moveTagOutOfRange(phone, tag);
      await phone.clock.advanceTime(20 * SECOND_MS);

      phone.ble.setState('off');
      await phone.clock.advanceTime(5 * SECOND_MS);
      phone.ble.setState('on');
      await movePhone(phone, { northM: 200 });

      expect(listAlertKinds(services)).toEqual([]);
      expect(phone.notifier.shownNotifications).toEqual([]);
    });

    it('alerts when the tag is heard at the edge of range and then goes silent', async () => {
      const { phone, services, tag } = await startWithTracker(overrides);
      moveTagToEdgeOfRange(phone, tag);
      await movePhone(phone, { northM: 20 });

      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 84 });

      expect(listAlertKinds(services)).toEqual([separationMode]);
      expect(phone.notifier.shownNotifications).toHaveLength(1);
    });

    it('stays armed through isolated sightings', async () => {
      const { phone, services, tag } = await startWithTracker(overrides);
      for (let sightingCount = 0; sightingCount < 5; sightingCount += 1) {
        moveTagToEdgeOfRange(phone, tag);
        await phone.clock.advanceTime(5 * SECOND_MS);
        moveTagOutOfRange(phone, tag);
        await phone.clock.advanceTime(40 * SECOND_MS);
      }

      await movePhone(phone, { northM: 100 });

      expect(listAlertKinds(services)).toEqual([separationMode]);
      expect(phone.notifier.shownNotifications).toHaveLength(1);
    });

    it('raises no alert while the tag is heard without a link', async () => {
      const { phone, services, tag } = await startWithTracker(overrides);

      moveTagToEdgeOfRange(phone, tag);
      await movePhone(phone, { northM: 300 });

      expect(listAlertKinds(services)).toEqual([]);
      expect(phone.notifier.shownNotifications).toEqual([]);
    });

    it('cancels the pending alert when the choice changes', async () => {
      const { phone, services, tag, tracker } = await startWithTracker(overrides);
      const otherMode = separationMode === 'left_behind' ? 'out_of_range' : 'left_behind';
      moveTagOutOfRange(phone, tag);
      await phone.clock.advanceTime(10 * SECOND_MS);

      services.trackers.updateAlertChoices(tracker.id, { separationMode: otherMode });
      await movePhone(phone, { northM: 200 });

      expect(listAlertKinds(services)).toEqual([]);
      expect(phone.notifier.shownNotifications).toEqual([]);
    });

    it('keeps the pending alert when another alert switch changes', async () => {
      const { phone, services, tag, tracker } = await startWithTracker(overrides);
      moveTagOutOfRange(phone, tag);

      services.trackers.updateAlertChoices(tracker.id, { isBackInRangeAlertOn: true });
      await movePhone(phone, { northM: 200 });

      expect(listAlertKinds(services)).toEqual([separationMode]);
      expect(phone.notifier.shownNotifications).toHaveLength(1);
    });

    it('cancels the pending alert when the tracker is removed', async () => {
      const { phone, services, tag, tracker } = await startWithTracker(overrides);
      moveTagOutOfRange(phone, tag);
      await phone.clock.advanceTime(10 * SECOND_MS);

      await services.trackers.removeTracker(tracker.id);
      await movePhone(phone, { northM: 200 });

      expect(phone.notifier.shownNotifications).toEqual([]);
      expect(phone.logger.errorEntries).toEqual([]);
    });
  },
);
