import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackerWithLocation } from '../../db/TrackerRepository';
import { useDirections } from '../../hooks/useDirections';
import { useSound } from '../../hooks/useSound';
import type { TrackerStatus } from '../../store/trackerStore';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import GradientIcon from '../GradientIcon';
import TintedIcon from '../TintedIcon';
import Touchable from '../Touchable';

interface Props {
  tracker: TrackerWithLocation;
  status: TrackerStatus;
}

/** The most useful action for `status`: ring, find or directions. */
export default function QuickAction({ tracker, status }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRinging, toggleSound } = useSound(tracker.id);
  const openDirections = useDirections(tracker);
  const { id: trackerId, name } = tracker;

  if (isRinging) {
    return (
      <Touchable label={t('devices.list.stopRinging', { name })} onPress={toggleSound}>
        <GradientIcon icon="stop" gradient="amber" size={MIN_TOUCH_SIZE} />
      </Touchable>
    );
  }
  if (status === 'connected') {
    return (
      <Touchable label={t('devices.list.ring', { name })} onPress={toggleSound}>
        <TintedIcon name="volume-high" size={MIN_TOUCH_SIZE} />
      </Touchable>
    );
  }
  if (status === 'nearby') {
    return (
      <Touchable
        label={t('devices.list.find', { name })}
        onPress={() => navigation.navigate('FindNearby', { trackerId })}
      >
        <TintedIcon name="location-crosshairs" tone="info" size={MIN_TOUCH_SIZE} />
      </Touchable>
    );
  }
  if (!tracker.lastLocation) return null;
  return (
    <Touchable label={t('devices.list.directions', { name })} onPress={openDirections}>
      <TintedIcon name="diamond-turn-right" tone="secondary" size={MIN_TOUCH_SIZE} />
    </Touchable>
  );
}
