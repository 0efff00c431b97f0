import { Picker } from '@react-native-picker/picker';
import { makeStyles } from '@rneui/themed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RETENTION_DAY_OPTIONS } from '../../db/schema';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useTrackersLosingLocation } from '../../hooks/useTrackers';
import { fontFamilies, radii, spacing, textVariants } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Banner from '../Banner';
import Sheet from '../Sheet';

/** Chooses the retention period. A shorter one takes effect only after an explicit confirmation. */
export default function RetentionSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { retention, settings } = useServices();
  const savedDays = useSettings().retentionDays;
  const [retentionDays, setRetentionDays] = useState(savedDays);
  const affectedNames = useTrackersLosingLocation(retentionDays).map(({ name }) => name);
  const isShorter = retentionDays < savedDays;

  const { runAction: saveRetention } = useAction(() => {
    settings.updateStoredSettings({ retentionDays });
    retention.startCleanup();
    onClose();
  });

  return (
    <Sheet title={t('settings.retention')} onClose={onClose}>
      <View style={styles.frame}>
        <Picker
          aria-label={t('settings.retention')}
          accessibilityLabel={t('settings.retention')}
          mode="dropdown"
          selectedValue={String(retentionDays)}
          onValueChange={(_, index) => setRetentionDays(RETENTION_DAY_OPTIONS[index] ?? savedDays)}
          dropdownIconColor={palette.secondary}
          style={styles.picker}
          itemStyle={styles.wheelItem}
        >
          {RETENTION_DAY_OPTIONS.map((days) => (
            <Picker.Item
              key={days}
              value={String(days)}
              label={t('settings.days', { count: days })}
            />
          ))}
        </Picker>
      </View>
      <AppText variant="small" tone="secondary">
        {isShorter
          ? t('settings.retentionWarning', { count: retentionDays })
          : t('settings.retentionHint')}
      </AppText>
      {isShorter && affectedNames.length > 0 && (
        <Banner
          tone="danger"
          message={t('settings.retentionLoss', { names: affectedNames.join(', ') })}
        />
      )}
      <AppButton
        variant={isShorter ? 'danger' : 'primary'}
        label={t(isShorter ? 'settings.retentionConfirm' : 'common.save')}
        onPress={saveRetention}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  frame: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    backgroundColor: palette.inset,
    borderColor: palette.border,
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  picker: {
    minHeight: 54,
    borderWidth: 0,
    backgroundColor: palette.inset,
    color: palette.text,
    fontFamily: fontFamilies.semibold,
    fontSize: textVariants.body.fontSize,
  },
  // iOS draws a wheel, which takes its height and colour from this style.
  wheelItem: { height: 140, color: palette.text, fontFamily: fontFamilies.semibold },
}));
