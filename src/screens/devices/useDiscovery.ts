import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { usePhoneProblem } from '../../hooks/usePhoneProblem';
import { useServices } from '../../hooks/useServices';
import { useTrackers } from '../../hooks/useTrackers';
import type { DiscoveryState } from '../../services/bluetooth/DiscoverySession';
import { BLUETOOTH_PROBLEMS } from '../../services/phone/phoneProblems';

interface Discovery extends DiscoveryState {
  isBlocked: boolean;
  restartScan(): void;
  lockOrder(): void;
}

/** Scans for unpaired tags each time the screen becomes visible with Bluetooth available. */
export function useDiscovery(): Discovery {
  const services = useServices();
  const [session] = useState(() => services.createDiscoverySession());
  const [attemptCount, setAttemptCount] = useState(0);
  const isBlocked = usePhoneProblem(BLUETOOTH_PROBLEMS) !== undefined;
  const isForeground = useStore(services.phoneStore, ({ appState }) => appState === 'foreground');
  const canScan = useIsFocused() && isForeground && !isBlocked;

  useEffect(() => (canScan ? session.startScan() : undefined), [session, canScan, attemptCount]);

  const state = useStore(session.store);
  const pairedIds = useTrackers().data?.map(({ hardwareId }) => hardwareId) ?? [];
  return {
    ...state,
    tags: state.tags.filter(({ hardwareId }) => !pairedIds.includes(hardwareId)),
    isBlocked,
    restartScan: () => setAttemptCount(attemptCount + 1),
    lockOrder: () => session.lockOrder(),
  };
}
