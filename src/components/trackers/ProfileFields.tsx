import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AVATAR_PRESETS, type AvatarPreset } from '../../constants/avatarPresets';
import type { TrackerProfile } from '../../services/trackers/trackerProfile';
import { radii, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import FormField from '../FormField';
import GradientIcon from '../GradientIcon';
import NameField from '../NameField';
import Touchable from '../Touchable';
import { PRESET_STYLES } from './Avatar';
import PhotoField from './PhotoField';

const SUGGESTED_PRESETS: AvatarPreset[] = ['keys', 'wallet', 'backpack'];
const PRESETS_PER_ROW = 6;

interface Props {
  profile: TrackerProfile;
  submitCount: number;
  onChange(changes: Partial<TrackerProfile>): void;
}

/** The avatar and name fields that naming and editing a tracker share. */
export default function ProfileFields({ profile, submitCount, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <PhotoField
        profile={profile}
        onPick={(uri) => onChange({ photo: { kind: 'picked', uri } })}
      />
      <View>
        <NameField
          name={profile.name}
          placeholder={t('devices.profile.namePlaceholder')}
          submitCount={submitCount}
          onChange={(name) => onChange({ name })}
        />
        <View style={styles.suggestions}>
          {SUGGESTED_PRESETS.map((avatarPreset) => {
            const name = t(`devices.presets.${avatarPreset}`);
            return (
              <Touchable
                key={avatarPreset}
                label={t('devices.profile.useName', { name })}
                onPress={() => onChange({ name, avatarPreset })}
              >
                <View style={styles.chip}>
                  <AppText variant="small" weight="semibold">
                    {name}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
      </View>
      <FormField label={t('devices.profile.icon')}>
        <View role="radiogroup" aria-label={t('devices.profile.icon')} style={styles.presets}>
          {AVATAR_PRESETS.map((avatarPreset) => {
            const isSelected = !profile.photo && avatarPreset === profile.avatarPreset;
            return (
              <Touchable
                key={avatarPreset}
                role="radio"
                label={t('devices.profile.presetIcon', {
                  name: t(`devices.presets.${avatarPreset}`),
                })}
                aria-checked={isSelected}
                onPress={() => onChange({ avatarPreset, photo: null })}
                style={styles.preset}
              >
                <View style={[styles.presetRing, isSelected && styles.selectedRing]}>
                  <GradientIcon {...PRESET_STYLES[avatarPreset]} size={40} />
                </View>
              </Touchable>
            );
          })}
        </View>
      </FormField>
    </>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  chip: {
    marginVertical: spacing.xs,
    paddingVertical: 6,
    paddingHorizontal: spacing.lg,
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  preset: { width: `${Math.floor(100 / PRESETS_PER_ROW)}%`, alignItems: 'center' },
  presetRing: { padding: 2, borderColor: 'transparent', borderRadius: radii.full, borderWidth: 2 },
  selectedRing: { borderColor: palette.text },
}));
