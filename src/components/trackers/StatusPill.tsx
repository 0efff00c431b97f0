import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackerStatus } from '../../store/trackerStore';
import type { Tone } from '../../theme/palette';
import Pill from '../Pill';

const TONES: Record<TrackerStatus, Tone> = {
  connected: 'success',
  nearby: 'info',
  out_of_range: 'secondary',
};

export default function StatusPill({ status }: { status: TrackerStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`common.status.${status}`)} tone={TONES[status]} />;
}
