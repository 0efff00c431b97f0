import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AlertList from '../../components/alerts/AlertList';
import AppButton from '../../components/AppButton';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import { useAction } from '../../hooks/useAction';
import { useAlerts, useUnreadAlertCount } from '../../hooks/useAlerts';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';

export default function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const query = useAlerts();
  const unreadCount = useUnreadAlertCount();
  const { runAction: markAllRead } = useAction(() => services.alerts.markAllAlertsRead());

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : undefined}
      headerAction={
        unreadCount > 0 && (
          <AppButton
            variant="link"
            label={t('inbox.markAllRead')}
            onPress={markAllRead}
            style={styles.action}
          />
        )
      }
    >
      <QueryView query={query}>
        {(alerts) =>
          alerts.length > 0 ? (
            <AlertList
              alerts={alerts}
              onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
            />
          ) : (
            <ScreenBody>
              <EmptyState
                icon="bell"
                title={t('inbox.emptyTitle')}
                message={t('inbox.emptyMessage')}
              />
            </ScreenBody>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { maxWidth: '45%', marginRight: -spacing.md } });
