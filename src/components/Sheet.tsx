import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppModal from './AppModal';
import AppText from './AppText';
import IconButton from './IconButton';
import { useContentPadding } from '../hooks/useContentPadding';
import { radii, spacing } from '../theme/tokens';

interface Props {
  title: string;
  children: ReactNode;
  onClose(): void;
}

export default function Sheet({ title, children, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  return (
    <AppModal isVisible onClose={onClose} style={styles.sheet}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="xmark" label={t('common.cancel')} onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>{children}</ScrollView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 440,
    marginTop: 'auto',
    borderRadius: 0,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderBottomWidth: 0,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.md },
});
