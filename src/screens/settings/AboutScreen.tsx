import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import TintedIcon from '../../components/TintedIcon';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

const FACTS = {
  accuracy: [
    { key: 'source', icon: 'mobile-screen', tone: 'info' },
    { key: 'distance', icon: 'ruler', tone: 'accent' },
    { key: 'direction', icon: 'arrow-up', tone: 'success' },
    { key: 'delay', icon: 'clock', tone: 'danger' },
  ],
  data: [
    { key: 'storage', icon: 'lock', tone: 'success' },
    { key: 'network', icon: 'globe', tone: 'info' },
    { key: 'sharing', icon: 'share-nodes', tone: 'accent' },
    { key: 'deletion', icon: 'trash', tone: 'danger' },
  ],
} as const;

export default function AboutScreen({ route }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { topic } = route.params;
  return (
    <Screen title={t(`settings.topics.${topic}`)}>
      <ScreenBody>
        {FACTS[topic].map(({ key, icon, tone }) => (
          <Card key={key} style={styles.card}>
            <View style={styles.heading}>
              <TintedIcon name={icon} tone={tone} size={40} />
              <AppText role="heading" weight="extrabold" style={styles.title}>
                {t(`settings.facts.${key}.title`)}
              </AppText>
            </View>
            <AppText variant="small" tone="secondary">
              {t(`settings.facts.${key}.text`)}
            </AppText>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
