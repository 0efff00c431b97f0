import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppButton from '../../components/AppButton';
import AreaCard from '../../components/areas/AreaCard';
import AreasMap from '../../components/areas/AreasMap';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import PhoneProblemBanner from '../../components/PhoneProblemBanner';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import SummaryHeading from '../../components/SummaryHeading';
import { MAX_AREAS_PER_TRACKER } from '../../constants/limits';
import { useAreas } from '../../hooks/useAreas';
import type { TrackerScreenProps } from '../../navigation/routes';
import { LOCATION_PROBLEMS } from '../../services/phone/phoneProblems';

export default function AreasScreen({
  tracker,
  navigation,
}: TrackerScreenProps<'Areas'>): ReactElement {
  const { t } = useTranslation();
  const query = useAreas(tracker.id);
  const isAtLimit = (query.data?.length ?? 0) >= MAX_AREAS_PER_TRACKER;
  const addAction = {
    label: t('areas.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('EditArea', { trackerId: tracker.id }),
  } as const;

  const footer = (
    <>
      {isAtLimit && <Footnote text={t('areas.errors.limit_reached')} />}
      <AppButton {...addAction} isDisabled={isAtLimit} />
    </>
  );

  return (
    <Screen title={t('areas.title')} subtitle={tracker.name}>
      <QueryView query={query}>
        {(areas) => (
          <ScreenBody footer={areas.length > 0 && footer}>
            <PhoneProblemBanner problems={[...LOCATION_PROBLEMS, 'background_location_refused']} />
            {areas.length === 0 ? (
              <EmptyState
                icon="draw-polygon"
                title={t('areas.emptyTitle')}
                message={t('areas.emptyMessage', { name: tracker.name })}
                action={addAction}
              />
            ) : (
              <>
                <AreasMap tracker={tracker} areas={areas} />
                <SummaryHeading
                  title={t('areas.listTitle')}
                  summary={t('areas.areaCount', { areaCount: areas.length })}
                />
                {areas.map((area) => (
                  <AreaCard key={area.id} area={area} />
                ))}
              </>
            )}
            <Footnote text={t('areas.rangeNote')} />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
