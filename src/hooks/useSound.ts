import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAction } from './useAction';
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useSound(trackerId: string): { isRinging: boolean; toggleSound: () => void } {
  const { t } = useTranslation();
  const { sound, trackerStore } = useServices();
  const showToast = useToast();
  const isRinging = useStore(trackerStore, ({ ringingIds }) => ringingIds.includes(trackerId));

  const { runAction: toggleSound } = useAction(async () => {
    if (isRinging) return sound.stopSound(trackerId);
    const result = await sound.playSound(trackerId);
    if (!result.ok) showToast({ message: t('devices.sound.failed') });
  });
  return { isRinging, toggleSound };
}
