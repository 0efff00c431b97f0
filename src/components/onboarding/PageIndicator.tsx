import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ONBOARDING_PAGES, type OnboardingPage } from '../../constants/onboardingPages';
import { brandColors } from '../../theme/palette';
import { radii, spacing } from '../../theme/tokens';

export default function PageIndicator({ page }: { page: OnboardingPage }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('onboarding.progress', {
    step: ONBOARDING_PAGES.indexOf(page) + 1,
    stepCount: ONBOARDING_PAGES.length,
  });
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.row}>
      {ONBOARDING_PAGES.map((candidate) => (
        <View key={candidate} style={[styles.dot, candidate === page && styles.activeDot]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: palette.track },
  activeDot: { width: 22, backgroundColor: brandColors.amber },
}));
