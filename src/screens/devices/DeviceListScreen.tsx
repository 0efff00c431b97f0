import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import HomeHeader from '../../components/devices/HomeHeader';
import TrackerList from '../../components/devices/TrackerList';
import EmptyState from '../../components/EmptyState';
import PhoneProblemBanner from '../../components/PhoneProblemBanner';
import QueryView from '../../components/QueryView';
import ScreenBody from '../../components/ScreenBody';
import { useTrackers } from '../../hooks/useTrackers';
import type { ScreenProps } from '../../navigation/routes';
import { BLUETOOTH_PROBLEMS, LOCATION_PROBLEMS } from '../../services/phone/phoneProblems';

export default function DeviceListScreen({ navigation }: ScreenProps<'DeviceList'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useTrackers();
  return (
    <View style={{ flex: 1, paddingTop: insets.top }}>
      <HomeHeader />
      <QueryView query={query}>
        {(trackers) =>
          trackers.length > 0 ? (
            <TrackerList trackers={trackers} />
          ) : (
            <ScreenBody>
              <PhoneProblemBanner problems={[...BLUETOOTH_PROBLEMS, ...LOCATION_PROBLEMS]} />
              <EmptyState
                icon="tag"
                title={t('devices.list.emptyTitle')}
                message={t('devices.list.emptyMessage')}
                action={{
                  label: t('common.add'),
                  icon: 'plus',
                  onPress: () => navigation.navigate('AddDevice'),
                }}
              />
            </ScreenBody>
          )
        }
      </QueryView>
    </View>
  );
}
