import { listAlertKinds, moveTagIntoRange, moveTagOutOfRange } from './alertTestSupport';
import { movePhone } from '../../../../test/support/testPhone';
import {
  runHeadlessTask,
  restartServices,
  startWithTracker,
} from '../../../../test/support/testServices';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';

describe.each(['left_behind', 'out_of_range'] as const)(
  'with separationMode %s',
  (separationMode) => {
    const overrides = { tracker: { separationMode } };

    it('ends the separation when a headless run hears the tag', async () => {
      const { phone, tag } = await startWithTracker(overrides);
      moveTagOutOfRange(phone, tag);
      await phone.clock.advanceTime(10 * SECOND_MS);
      phone.terminateApp();
      moveTagIntoRange(phone, tag);

      await runHeadlessTask(phone);
      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 100 });
      await runHeadlessTask(phone);
      const services = await runHeadlessTask(phone);

      expect(listAlertKinds(services)).toEqual([]);
      expect(phone.notifier.shownNotifications).toEqual([]);
    });

    it('alerts for a separation that began before a restart', async () => {
      const { phone, tag } = await startWithTracker(overrides);
      moveTagOutOfRange(phone, tag);
      await phone.clock.advanceTime(10 * SECOND_MS);

      const services = await restartServices(phone);
      await movePhone(phone, { northM: 200 });

      expect(listAlertKinds(services)).toEqual([separationMode]);
      expect(phone.notifier.shownNotifications).toHaveLength(1);
    });

    it('does not repeat an alert after a restart', async () => {
      const { phone, tag } = await startWithTracker(overrides);
      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 100 });

      const services = await restartServices(phone);
      await movePhone(phone, { northM: 200 });

      expect(listAlertKinds(services)).toEqual([separationMode]);
      expect(phone.notifier.shownNotifications).toHaveLength(1);
    });

    it('cancels a restored separation when the tag reconnects', async () => {
      const { phone, tag } = await startWithTracker(overrides);
      moveTagOutOfRange(phone, tag);
      await phone.clock.advanceTime(10 * SECOND_MS);
      const services = await restartServices(phone);

      moveTagIntoRange(phone, tag);
      await movePhone(phone, { northM: 200 });

      expect(listAlertKinds(services)).toEqual([]);
      expect(phone.notifier.shownNotifications).toEqual([]);
    });

    it('alerts once after a failed alert write is retried', async () => {
      const { phone, services, tag } = await startWithTracker(overrides);
      phone.sqlite.failingPattern = /insert into "alerts"/;
      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 100 });

      phone.sqlite.failingPattern = null;
      await movePhone(phone, { northM: 100 });

      expect(phone.logger.errorEntries).not.toEqual([]);
      expect(listAlertKinds(services)).toEqual([separationMode]);
      expect(phone.notifier.shownNotifications).toHaveLength(1);
    });

    it('alerts on time when the clock is set back during the separation', async () => {
      const { phone, services, tag } = await startWithTracker(overrides);
      moveTagOutOfRange(phone, tag);
      await movePhone(phone, { northM: 42 });

      phone.clock.setWallClock(phone.clock.getNowMs() - 60 * MINUTE_MS);
      await movePhone(phone, { northM: 42 });

      expect(listAlertKinds(services)).toEqual([separationMode]);
      expect(phone.notifier.shownNotifications).toHaveLength(1);
    });
  },
);
