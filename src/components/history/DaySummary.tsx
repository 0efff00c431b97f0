import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationRecord } from '../../db/schema';
import { useClockTimeFormatter } from '../../hooks/useClockTimeFormatter';
import { useTodayDate } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import { computeRouteLengthM } from '../../services/history/dayRoute';
import { formatLength } from '../../utils/formatLength';
import { formatDayTitle } from '../../utils/formatTime';
import SummaryHeading from '../SummaryHeading';

/** The day's title, with its record count, distance and time span. */
export default function DaySummary({
  date,
  records,
}: {
  date: string;
  records: LocationRecord[];
}): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const todayDate = useTodayDate();
  const formatTime = useClockTimeFormatter();

  const lengthM = Math.round(computeRouteLengthM(records));
  const endTimes = [...records.slice(0, 1), ...records.slice(-1)].map((record) =>
    formatTime(record.recordedAt, record.utcOffsetMinutes),
  );
  const parts = [
    t('history.recordCount', { count: records.length }),
    lengthM > 0 && formatLength(lengthM, units),
    [...new Set(endTimes)].join('–'),
  ];
  return (
    <SummaryHeading
      title={formatDayTitle(date, todayDate)}
      summary={parts.filter(Boolean).join(' · ')}
    />
  );
}
