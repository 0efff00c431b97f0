import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSound } from '../../hooks/useSound';
import { useTrackerStatus } from '../../hooks/useTrackers';
import AppButton from '../AppButton';

export default function SoundButton({ trackerId }: { trackerId: string }): ReactElement {
  const { t } = useTranslation();
  const status = useTrackerStatus(trackerId);
  const { isRinging, toggleSound } = useSound(trackerId);
  return (
    <AppButton
      variant={isRinging ? 'active' : 'primary'}
      icon={isRinging ? 'stop' : 'volume-high'}
      label={t(isRinging ? 'devices.sound.stop' : 'devices.sound.play')}
      isDisabled={status !== 'connected'}
      onPress={toggleSound}
    />
  );
}
