import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tracker } from '../../db/schema';
import { useTrackerStatus } from '../../hooks/useTrackers';
import Footnote from '../Footnote';
import ConnectBanner from './ConnectBanner';

/** Says why `SoundButton` is disabled. */
export default function SoundHint({ tracker }: { tracker: Tracker }): ReactElement | null {
  const { t } = useTranslation();
  const status = useTrackerStatus(tracker.id);
  if (status === 'connected') return null;
  const hint = t(`devices.sound.${status}`);
  return status === 'nearby' ? (
    <ConnectBanner tracker={tracker} message={hint} />
  ) : (
    <Footnote text={hint} />
  );
}
