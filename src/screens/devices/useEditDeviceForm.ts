import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Tracker } from '../../db/schema';
import { useAction } from '../../hooks/useAction';
import { useForm, type Form } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { getProfile, type TrackerProfile } from '../../services/trackers/trackerProfile';

interface EditDeviceForm extends Form<TrackerProfile> {
  isSaving: boolean;
  saveProfile(): void;
  removeTracker(): void;
}

export function useEditDeviceForm(tracker: Tracker): EditDeviceForm {
  const { t } = useTranslation();
  const { trackers } = useServices();
  const showToast = useToast();
  const form = useForm(() => getProfile(tracker));

  const { runAction: saveProfile, isRunning: isSaving } = useAction(async () => {
    if (!form.beginSubmit()) return;
    const result = await trackers.updateProfile(tracker.id, form.values);
    if (result.ok) form.closeForm();
  });

  const { runAction: removeTracker } = useAction(async () => {
    await trackers.removeTracker(tracker.id);
    form.closeForm(StackActions.popToTop());
    showToast({ message: t('devices.edit.removed', { name: tracker.name }) });
  });

  return { ...form, isSaving, saveProfile, removeTracker };
}
