import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Tracker } from '../../db/schema';
import { useAction } from '../../hooks/useAction';
import { usePhoneProblem } from '../../hooks/usePhoneProblem';
import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useTrackerStatus } from '../../hooks/useTrackers';
import { PHONE_PROBLEMS } from '../../services/phone/phoneProblems';
import Banner from '../Banner';
import PhoneProblemBanner from '../PhoneProblemBanner';
import ConnectBanner from '../trackers/ConnectBanner';

/** Names the most serious reason why the tracker's chosen alerts would not reach the user. */
export default function AlertProblemBanner({ tracker }: { tracker: Tracker }): ReactElement | null {
  const { t } = useTranslation();
  const { notificationsOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const phoneProblem = usePhoneProblem(PHONE_PROBLEMS);
  const status = useTrackerStatus(tracker.id);
  const { adapters, phoneStore } = useServices();
  const canScheduleExactAlarms = useStore(
    phoneStore,
    ({ permissions }) => permissions.canScheduleExactAlarms,
  );
  const { runAction: openAlarmSettings } = useAction(() =>
    adapters.permissions.openSettings('alarms'),
  );

  const needsLink = (tracker.separationMode ?? 'never') !== 'never' || tracker.isRingPhoneOn;
  if (!needsLink && !tracker.isBackInRangeAlertOn) return null;
  if (phoneProblem) return <PhoneProblemBanner problems={PHONE_PROBLEMS} />;
  if (!notificationsOn) {
    return (
      <Banner
        message={t('notify.notificationsOff')}
        action={{
          label: t('notify.turnOn'),
          onPress: () => updateSettings({ notificationsOn: true }),
        }}
      />
    );
  }
  if (tracker.separationMode === 'out_of_range' && !canScheduleExactAlarms) {
    return (
      <Banner
        message={t('notify.needsAlarms')}
        action={{ label: t('notify.allow'), onPress: openAlarmSettings }}
      />
    );
  }
  return needsLink && status === 'nearby' ? (
    <ConnectBanner tracker={tracker} message={t('notify.needsLink')} />
  ) : null;
}
