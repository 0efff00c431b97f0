import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import type { AlertDetails } from '../../db/AlertRepository';
import { useAction } from '../../hooks/useAction';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useTodayDate } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { formatDayTitle } from '../../utils/formatTime';
import { groupConsecutive } from '../../utils/groups';
import { getLocalDate } from '../../utils/localTime';
import ListGroupItem from '../ListGroupItem';
import SectionTitle from '../SectionTitle';
import AlertRow from './AlertRow';

interface Props {
  /** Newest first. */
  alerts: AlertDetails[];
  onEndReached(): void;
}

/** Lists `alerts` under a heading for each day. */
export default function AlertList({ alerts, onEndReached }: Props): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { clock } = services.adapters;
  const todayDate = useTodayDate();
  const contentPadding = useContentPadding();

  const sections = useMemo(() => {
    const getDate = ({ at }: AlertDetails): string =>
      getLocalDate(at, clock.getUtcOffsetMinutes(at));
    return groupConsecutive(alerts, (alert, [first]) => getDate(alert) === getDate(first)).map(
      (data) => ({ key: getDate(data[0]), data }),
    );
  }, [alerts, clock]);

  const { runAction: openAlert } = useAction(({ id, trackerId }: AlertDetails) => {
    navigation.navigate('DeviceDetail', { trackerId });
    services.alerts.markAlertRead(id);
  });

  return (
    <SectionList
      sections={sections}
      onEndReached={onEndReached}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      contentContainerStyle={contentPadding}
      renderSectionHeader={({ section }) => (
        <SectionTitle title={formatDayTitle(section.key, todayDate)} />
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} itemCount={section.data.length}>
          <AlertRow alert={item} onOpen={openAlert} />
        </ListGroupItem>
      )}
    />
  );
}
