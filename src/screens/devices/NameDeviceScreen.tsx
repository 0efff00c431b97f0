import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePairingForm } from './usePairingForm';
import AppButton from '../../components/AppButton';
import Banner from '../../components/Banner';
import DiscardDialog from '../../components/DiscardDialog';
import KeyboardSafeView from '../../components/KeyboardSafeView';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ProfileFields from '../../components/trackers/ProfileFields';
import type { ScreenProps } from '../../navigation/routes';

export default function NameDeviceScreen({ route }: ScreenProps<'NameDevice'>): ReactElement {
  const { t } = useTranslation();
  const form = usePairingForm(route.params.hardwareId);
  return (
    <KeyboardSafeView>
      <Screen title={t('devices.add.nameTitle')} subtitle={t('devices.add.step', { step: 2 })}>
        <ScreenBody
          footer={
            <>
              {form.errorCode && (
                <Banner tone="danger" message={t(`devices.pairingErrors.${form.errorCode}`)} />
              )}
              <AppButton
                label={t(form.isPairing ? 'devices.add.connecting' : 'common.save')}
                isBusy={form.isPairing}
                onPress={form.pairTracker}
              />
            </>
          }
        >
          <ProfileFields
            profile={form.values}
            submitCount={form.submitCount}
            onChange={form.changeValues}
          />
        </ScreenBody>
      </Screen>
      <DiscardDialog {...form.discardPrompt} />
    </KeyboardSafeView>
  );
}
