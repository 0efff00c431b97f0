import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { PhotoSource } from '../../adapters/PhotoPicker';
import { useAction } from '../../hooks/useAction';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useServices } from '../../hooks/useServices';
import type { TrackerProfile } from '../../services/trackers/trackerProfile';
import { brandColors } from '../../theme/palette';
import { spacing } from '../../theme/tokens';
import AppButton from '../AppButton';
import Banner from '../Banner';
import ButtonRow from '../ButtonRow';
import Rings from '../Rings';
import Avatar from './Avatar';

interface Props {
  profile: TrackerProfile;
  onPick(uri: string): void;
}

/** The large avatar with its Camera and Photos buttons. It makes room while the keyboard is open. */
export default function PhotoField({ profile, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { permissions, photoPicker } = useServices().adapters;
  const { isShort } = useCompactLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isCameraRefused, setCameraRefused] = useState(false);

  const { runAction: openSettings } = useAction(() => permissions.openSettings('app'));
  const { runAction: pickPhoto } = useAction(async (source: PhotoSource) => {
    const result = await photoPicker.pickPhoto(source);
    setCameraRefused(!result.ok && result.code === 'camera_refused');
    if (result.ok) onPick(result.value);
  });

  if (isKeyboardVisible) return null;
  return (
    <View style={styles.field}>
      <View style={styles.preview}>
        <Rings size={isShort ? 96 : 164} color={brandColors.amber}>
          <Avatar profile={profile} size={isShort ? 72 : 104} />
        </Rings>
      </View>
      <ButtonRow>
        <AppButton
          variant="secondary"
          icon="camera"
          label={t('devices.profile.camera')}
          onPress={() => pickPhoto('camera')}
        />
        <AppButton
          variant="secondary"
          icon="image"
          label={t('devices.profile.library')}
          onPress={() => pickPhoto('library')}
        />
      </ButtonRow>
      {isCameraRefused && (
        <Banner
          tone="danger"
          message={t('devices.profile.cameraRefused')}
          action={{ label: t('devices.profile.openSettings'), onPress: openSettings }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.md }, preview: { alignItems: 'center' } });
