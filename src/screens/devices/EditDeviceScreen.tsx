import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEditDeviceForm } from './useEditDeviceForm';
import AppButton from '../../components/AppButton';
import DestructiveButton from '../../components/DestructiveButton';
import DiscardDialog from '../../components/DiscardDialog';
import KeyboardSafeView from '../../components/KeyboardSafeView';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ProfileFields from '../../components/trackers/ProfileFields';
import type { TrackerScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export default function EditDeviceScreen({
  tracker,
}: TrackerScreenProps<'EditDevice'>): ReactElement {
  const { t } = useTranslation();
  const form = useEditDeviceForm(tracker);
  return (
    <KeyboardSafeView>
      <Screen title={t('devices.edit.title')} subtitle={tracker.name}>
        <ScreenBody
          footer={
            <AppButton label={t('common.save')} isBusy={form.isSaving} onPress={form.saveProfile} />
          }
        >
          <ProfileFields
            profile={form.values}
            submitCount={form.submitCount}
            onChange={form.changeValues}
          />
          <View style={styles.removal}>
            <DestructiveButton
              label={t('devices.edit.remove')}
              title={t('devices.edit.removeTitle', { name: tracker.name })}
              message={t('devices.edit.removeMessage')}
              confirmLabel={t('devices.edit.removeConfirm')}
              onConfirm={form.removeTracker}
            />
          </View>
        </ScreenBody>
      </Screen>
      <DiscardDialog {...form.discardPrompt} />
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({ removal: { marginTop: 'auto', paddingTop: spacing.xs } });
