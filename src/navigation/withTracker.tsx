import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps, TrackerRouteName, TrackerScreenProps } from './routes';
import EmptyState from '../components/EmptyState';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import ScreenBody from '../components/ScreenBody';
import { useTracker } from '../hooks/useTrackers';

/** Loads the route's tracker for `TrackerScreen`, and covers loading, failure and removal. */
export function withTracker<Name extends TrackerRouteName>(
  TrackerScreen: ComponentType<TrackerScreenProps<Name>>,
): ComponentType<ScreenProps<Name>> {
  return function TrackerRoute(props): ReactElement {
    const { t } = useTranslation();
    const { route, navigation } = props as unknown as ScreenProps<TrackerRouteName>;
    const query = useTracker(route.params.trackerId);
    if (query.data) return <TrackerScreen {...props} tracker={query.data} />;
    return (
      <Screen>
        <QueryView query={query}>
          {() => (
            <ScreenBody>
              <EmptyState
                icon="tag"
                tone="secondary"
                title={t('devices.detail.removedTitle')}
                message={t('devices.detail.removedMessage')}
                action={{ label: t('devices.detail.showList'), onPress: navigation.popToTop }}
              />
            </ScreenBody>
          )}
        </QueryView>
      </Screen>
    );
  };
}
