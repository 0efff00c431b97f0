import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useForm, type Form } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import type { PairingErrorCode } from '../../services/bluetooth/PairingService';
import type { TrackerProfile } from '../../services/trackers/trackerProfile';
import type { NameErrorCode } from '../../utils/name';

interface PairingForm extends Form<TrackerProfile> {
  /** The name field shows its own errors. */
  errorCode: Exclude<PairingErrorCode, NameErrorCode> | null;
  isPairing: boolean;
  pairTracker(): void;
}

export function usePairingForm(hardwareId: string): PairingForm {
  const { adapters, pairing } = useServices();
  const [isPairing, setPairing] = useState(false);
  const form = useForm<TrackerProfile>(
    () => ({ name: '', avatarPreset: 'keys', photo: null }),
    isPairing,
  );
  const [errorCode, setErrorCode] = useState<PairingForm['errorCode']>(null);

  const { runAction: pairTracker } = useAction(async () => {
    if (!form.beginSubmit()) return;
    setErrorCode(null);
    setPairing(true);
    const result = await pairing
      .pairTracker(hardwareId, form.values)
      .finally(() => setPairing(false));
    if (!result.ok) {
      if (result.code !== 'name_empty' && result.code !== 'name_too_long')
        setErrorCode(result.code);
      return;
    }
    adapters.systemUi.playHaptic('success');
    const detailRoute = { name: 'DeviceDetail', params: { trackerId: result.value.id } };
    form.closeForm(
      CommonActions.reset({ index: 1, routes: [{ name: 'DeviceList' }, detailRoute] }),
    );
  });

  return { ...form, errorCode, isPairing, pairTracker };
}
