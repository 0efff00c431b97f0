import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import type { AvatarPreset } from '../../constants/avatarPresets';
import { useServices } from '../../hooks/useServices';
import type { TrackerProfile } from '../../services/trackers/trackerProfile';
import type { GradientName } from '../../theme/gradients';
import GradientIcon from '../GradientIcon';
import type { IconName } from '../Icon';

export const PRESET_STYLES: Record<AvatarPreset, { icon: IconName; gradient: GradientName }> = {
  keys: { icon: 'key', gradient: 'amber' },
  wallet: { icon: 'wallet', gradient: 'teal' },
  backpack: { icon: 'bag-shopping', gradient: 'orange' },
  suitcase: { icon: 'suitcase-rolling', gradient: 'violet' },
  pet: { icon: 'paw', gradient: 'pink' },
  child: { icon: 'child-reaching', gradient: 'green' },
  senior: { icon: 'person-cane', gradient: 'blue' },
  bicycle: { icon: 'bicycle', gradient: 'green' },
  car: { icon: 'car', gradient: 'violet' },
  headphones: { icon: 'headphones', gradient: 'orange' },
  umbrella: { icon: 'umbrella', gradient: 'teal' },
  tag: { icon: 'tag', gradient: 'blue' },
};

export default function Avatar({
  profile,
  size,
}: {
  profile: TrackerProfile;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  const { avatarStorage } = useServices().adapters;
  const { name, avatarPreset, photo } = profile;
  if (!photo) return <GradientIcon {...PRESET_STYLES[avatarPreset]} size={size} />;
  return (
    <Image
      accessibilityLabel={t('devices.profile.photoOf', { name })}
      source={{
        uri: photo.kind === 'picked' ? photo.uri : avatarStorage.getPhotoUri(photo.fileName),
      }}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
