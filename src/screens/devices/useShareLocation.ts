import { useTranslation } from 'react-i18next';

import type { TrackerWithLocation } from '../../db/TrackerRepository';
import { useAction } from '../../hooks/useAction';
import { useClockTimeFormatter } from '../../hooks/useClockTimeFormatter';
import { useServices } from '../../hooks/useServices';
import { formatLocation } from '../../utils/formatLocation';
import { getLocalTime } from '../../utils/localTime';

/** Returns a function that opens the share sheet with the last location and a link to it. */
export function useShareLocation({ name, lastLocation }: TrackerWithLocation): () => void {
  const { t } = useTranslation();
  const { systemUi } = useServices().adapters;
  const formatTime = useClockTimeFormatter();

  return useAction(async () => {
    if (!lastLocation) return;
    const { lat, lon, confirmedAt, utcOffsetMinutes } = lastLocation;
    const date = getLocalTime(confirmedAt, utcOffsetMinutes).format('D MMMM YYYY');
    await systemUi.shareText(
      t('devices.detail.shareText', {
        name,
        location: formatLocation(lastLocation),
        time: `${date}, ${formatTime(confirmedAt, utcOffsetMinutes)}`,
        url: `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)},${lon.toFixed(6)}`,
      }),
    );
  }).runAction;
}
