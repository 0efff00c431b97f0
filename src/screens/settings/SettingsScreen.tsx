import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import PhoneProblemBanner from '../../components/PhoneProblemBanner';
import RowIcon from '../../components/RowIcon';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import SectionTitle from '../../components/SectionTitle';
import PermissionRow from '../../components/settings/PermissionRow';
import PreferenceRows from '../../components/settings/PreferenceRows';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { PHONE_PROBLEMS } from '../../services/phone/phoneProblems';
import { spacing } from '../../theme/tokens';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().adapters;
  return (
    <Screen title={t('settings.title')}>
      <ScreenBody>
        <View>
          <SectionTitle title={t('settings.preferences')} />
          <PreferenceRows />
          <SectionTitle title={t('settings.permissions')} />
          <ListGroup>
            <PermissionRow kind="bluetooth" />
            <PermissionRow kind="location" />
            <PermissionRow kind="notifications" />
          </ListGroup>
        </View>
        <PhoneProblemBanner problems={PHONE_PROBLEMS} />
        <View style={styles.about}>
          <SectionTitle title={t('settings.about')} />
          <ListGroup>
            <ListRow
              title={t('settings.topics.accuracy')}
              leading={<RowIcon name="bullseye" />}
              onPress={() => navigation.navigate('About', { topic: 'accuracy' })}
            />
            <ListRow
              title={t('settings.topics.data')}
              leading={<RowIcon name="lock" />}
              onPress={() => navigation.navigate('About', { topic: 'data' })}
            />
          </ListGroup>
        </View>
        <View style={styles.version}>
          <BrandMark size={20} />
          <AppText variant="caption" tone="secondary">
            {t('settings.version', { version: appVersion })}
          </AppText>
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The section title has its own top padding, so the body's gap is taken back.
  about: { marginTop: -spacing.md },
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
