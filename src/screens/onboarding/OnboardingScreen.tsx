import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnboarding } from './useOnboarding';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import OnboardingIllustration from '../../components/onboarding/OnboardingIllustration';
import PageIndicator from '../../components/onboarding/PageIndicator';
import ScreenBody from '../../components/ScreenBody';
import Wordmark from '../../components/Wordmark';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { spacing } from '../../theme/tokens';

export default function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isShort } = useCompactLayout();
  const { page, isPermissionPage, showPreviousPage, acceptPage, skipPage } = useOnboarding();
  const title = t(`onboarding.${page}.title`);
  useAnnouncement(title);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.back}>
          {showPreviousPage && (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={showPreviousPage} />
          )}
        </View>
        <Wordmark />
      </View>
      <ScreenBody
        footer={
          <>
            <PageIndicator page={page} />
            <AppButton label={t(`onboarding.${page}.action`)} onPress={acceptPage} />
            {isPermissionPage && (
              <AppButton variant="quiet" label={t('common.later')} onPress={skipPage} />
            )}
          </>
        }
      >
        <View style={styles.page}>
          <OnboardingIllustration page={page} />
          <View style={styles.text}>
            <AppText role="heading" variant={isShort ? 'title' : 'headline'} isCentered>
              {title}
            </AppText>
            <AppText variant={isShort ? 'small' : 'body'} tone="secondary" isCentered>
              {t(`onboarding.${page}.message`)}
            </AppText>
          </View>
        </View>
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { height: 56, alignItems: 'center', justifyContent: 'center' },
  back: { position: 'absolute', left: spacing.xs },
  page: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
  text: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
