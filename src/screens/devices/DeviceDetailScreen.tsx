import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShareLocation } from './useShareLocation';
import NotifyMeRow from '../../components/alerts/NotifyMeRow';
import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import DeviceInfoCard from '../../components/devices/DeviceInfoCard';
import HeroCard from '../../components/devices/HeroCard';
import LastLocationMap from '../../components/devices/LastLocationMap';
import LastSeenSummary from '../../components/devices/LastSeenSummary';
import IconButton from '../../components/IconButton';
import MapPanel from '../../components/map/MapPanel';
import MapToolbar from '../../components/map/MapToolbar';
import PhoneProblemBanner from '../../components/PhoneProblemBanner';
import ScreenBody from '../../components/ScreenBody';
import SoundButton from '../../components/trackers/SoundButton';
import SoundHint from '../../components/trackers/SoundHint';
import { useDirections } from '../../hooks/useDirections';
import { useTrackerStatus } from '../../hooks/useTrackers';
import type { TrackerScreenProps } from '../../navigation/routes';
import { BLUETOOTH_PROBLEMS, LOCATION_PROBLEMS } from '../../services/phone/phoneProblems';

export default function DeviceDetailScreen({
  tracker,
}: TrackerScreenProps<'DeviceDetail'>): ReactElement {
  const { t } = useTranslation();
  const status = useTrackerStatus(tracker.id);
  const openDirections = useDirections(tracker);
  const shareLocation = useShareLocation(tracker);
  const hasLocation = tracker.lastLocation !== null;

  return (
    <View style={styles.fill}>
      <MapToolbar>
        {hasLocation && (
          <IconButton
            isFloating
            icon="share-nodes"
            label={t('devices.detail.share')}
            onPress={shareLocation}
          />
        )}
      </MapToolbar>
      <View style={styles.map}>
        <LastLocationMap tracker={tracker} />
      </View>
      <MapPanel style={styles.fill}>
        <ScreenBody>
          <LastSeenSummary tracker={tracker} status={status} />
          <PhoneProblemBanner problems={[...BLUETOOTH_PROBLEMS, ...LOCATION_PROBLEMS]} />
          <HeroCard tracker={tracker} isInRange={status !== 'out_of_range'} />
          <ButtonRow>
            <SoundButton trackerId={tracker.id} />
            <AppButton
              variant="secondary"
              icon="diamond-turn-right"
              label={t('devices.detail.directions')}
              isDisabled={!hasLocation}
              onPress={openDirections}
            />
          </ButtonRow>
          <SoundHint tracker={tracker} />
          <DeviceInfoCard tracker={tracker} />
          <NotifyMeRow tracker={tracker} />
        </ScreenBody>
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, map: { height: '41%' } });
