import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import DiscoveredTagRow from './DiscoveredTagRow';
import type { Tracker } from '../../db/schema';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useToast } from '../../hooks/useToast';
import { useInRangeIds, useTrackers } from '../../hooks/useTrackers';
import type { DiscoveredTag } from '../../services/bluetooth/DiscoverySession';
import { getProfile } from '../../services/trackers/trackerProfile';
import Icon from '../Icon';
import ListGroupItem from '../ListGroupItem';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';
import Avatar from '../trackers/Avatar';

interface Props {
  tags: DiscoveredTag[];
  header: ReactElement;
  onTouchStart(): void;
}

/** Lists the unpaired tags that were heard, then the paired trackers in range. */
export default function DiscoveryList({ tags, header, onTouchStart }: Props): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const contentPadding = useContentPadding();
  const trackers = useTrackers().data ?? [];
  const inRangeIds = useInRangeIds();

  const sections: { key: string; title: string; data: (DiscoveredTag | Tracker)[] }[] = [
    {
      key: 'found',
      title: t('devices.add.found'),
      data: tags,
    },
    // A connected tag does not advertise, so this section cannot come from `tags`.
    {
      key: 'paired',
      title: t('devices.add.alreadyAdded'),
      data: trackers.filter(({ id }) => inRangeIds.includes(id)),
    },
  ];

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ hardwareId }) => hardwareId}
      onTouchStart={onTouchStart}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => <SectionTitle title={section.title} />}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} itemCount={section.data.length}>
          {'signalBarCount' in item ? (
            <DiscoveredTagRow {...item} />
          ) : (
            <ListRow
              isEmphasized
              hasChevron={false}
              title={item.name}
              leading={<Avatar profile={getProfile(item)} size={44} />}
              trailing={<Icon name="circle-check" tone="success" />}
              trailingLabel={section.title}
              onPress={() => showToast({ message: t('devices.pairingErrors.already_added') })}
            />
          )}
        </ListGroupItem>
      )}
    />
  );
}
