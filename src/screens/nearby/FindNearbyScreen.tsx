import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProximityFeedback } from './useProximityFeedback';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import ProximityDial from '../../components/nearby/ProximityDial';
import SignalChart from '../../components/nearby/SignalChart';
import TrendCaption from '../../components/nearby/TrendCaption';
import PhoneProblemBanner from '../../components/PhoneProblemBanner';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import SoundButton from '../../components/trackers/SoundButton';
import SoundHint from '../../components/trackers/SoundHint';
import StatusPill from '../../components/trackers/StatusPill';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useProximity } from '../../hooks/useProximity';
import { useServices } from '../../hooks/useServices';
import { useTrackerStatus } from '../../hooks/useTrackers';
import type { TrackerScreenProps } from '../../navigation/routes';
import { BLUETOOTH_PROBLEMS } from '../../services/phone/phoneProblems';
import { spacing } from '../../theme/tokens';

export default function FindNearbyScreen({
  tracker,
  navigation,
}: TrackerScreenProps<'FindNearby'>): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices().adapters;
  const status = useTrackerStatus(tracker.id);
  const store = useProximity(tracker.id);
  useProximityFeedback(store);
  useAnnouncement(t(`common.status.${status}`));
  useFocusEffect(useCallback(() => systemUi.keepScreenAwake(), [systemUi]));

  return (
    <Screen
      title={t('nearby.title')}
      subtitle={tracker.name}
      headerAction={<StatusPill status={status} />}
    >
      <ScreenBody
        footer={
          <>
            <SoundHint tracker={tracker} />
            <SoundButton trackerId={tracker.id} />
          </>
        }
      >
        <PhoneProblemBanner problems={BLUETOOTH_PROBLEMS} />
        {status === 'out_of_range' ? (
          <EmptyState
            icon="tower-broadcast"
            tone="info"
            title={t('nearby.notNearbyTitle', { name: tracker.name })}
            message={t('nearby.notNearbyMessage')}
            action={{
              label: t('nearby.notNearby'),
              onPress: () => navigation.popTo('DeviceDetail', { trackerId: tracker.id }),
            }}
          />
        ) : (
          <>
            <View style={styles.guidance}>
              <ProximityDial store={store} />
              <TrendCaption store={store} />
            </View>
            <SignalChart store={store} />
            <Footnote text={t('nearby.disclaimer')} />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  guidance: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
});
