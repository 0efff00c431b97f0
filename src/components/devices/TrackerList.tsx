import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { MAX_TRACKER_COUNT } from '../../constants/limits';
import type { TrackerWithLocation } from '../../db/TrackerRepository';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useSettings } from '../../hooks/useSettings';
import { useInRangeIds } from '../../hooks/useTrackers';
import { PHONE_PROBLEMS } from '../../services/phone/phoneProblems';
import { brandColors } from '../../theme/palette';
import { FLOATING_SHADOW, radii, spacing } from '../../theme/tokens';
import Banner from '../Banner';
import Icon from '../Icon';
import MapCard from '../map/MapCard';
import PhoneProblemBanner from '../PhoneProblemBanner';
import SummaryHeading from '../SummaryHeading';
import Touchable from '../Touchable';
import TrackerCard from '../trackers/TrackerCard';

const ADD_BUTTON_SIZE = 56;
/** Shows the surrounding streets when all trackers are at one position. */
const OVERVIEW_RADIUS_M = 40;

/** The overview map, the tracker cards and the Add button. */
export default function TrackerList({
  trackers,
}: {
  trackers: TrackerWithLocation[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const inRangeCount = useInRangeIds().length;
  const { notificationsOn } = useSettings();

  const isAtLimit = trackers.length >= MAX_TRACKER_COUNT;
  const pins = trackers.flatMap((tracker) =>
    tracker.lastLocation ? [{ tracker, position: tracker.lastLocation }] : [],
  );
  const header = (
    <View style={styles.header}>
      <PhoneProblemBanner
        problems={PHONE_PROBLEMS.filter(
          (problem) => notificationsOn || problem !== 'notifications_refused',
        )}
      />
      {isAtLimit && <Banner tone="info" message={t('devices.pairingErrors.limit_reached')} />}
      {pins.length > 0 && (
        <MapCard
          focus={pins.map(({ position }) => ({ ...position, radiusM: OVERVIEW_RADIUS_M }))}
          trackerPins={pins}
          onTrackerPress={(trackerId) => navigation.navigate('DeviceDetail', { trackerId })}
        />
      )}
      <SummaryHeading
        title={t('devices.list.title')}
        summary={t('devices.list.inRange', { inRangeCount, trackerCount: trackers.length })}
      />
    </View>
  );

  return (
    <>
      <FlatList
        data={trackers}
        renderItem={({ item }) => <TrackerCard tracker={item} />}
        initialNumToRender={6}
        ListHeaderComponent={header}
        contentContainerStyle={[
          styles.list,
          { paddingHorizontal, paddingBottom: paddingBottom + ADD_BUTTON_SIZE + spacing.md },
        ]}
      />
      <Touchable
        label={t('devices.list.add')}
        disabled={isAtLimit}
        onPress={() => navigation.navigate('AddDevice')}
        style={[styles.addButton, isAtLimit && styles.disabledAddButton, { bottom: paddingBottom }]}
      >
        <Icon
          name="plus"
          size={20}
          tone="secondary"
          color={isAtLimit ? undefined : brandColors.onAmber}
        />
      </Touchable>
    </>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  header: { gap: spacing.md },
  list: { gap: spacing.sm },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    backgroundColor: brandColors.amber,
    borderRadius: radii.full,
    boxShadow: FLOATING_SHADOW,
  },
  disabledAddButton: { backgroundColor: palette.border },
}));
