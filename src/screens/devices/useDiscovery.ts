import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { usePhoneProblem } from '../../hooks/usePhoneProblem';
import { useServices } from '../../hooks/useServices';
import type { DiscoveryState } from '../../services/bluetooth/DiscoverySession';
import { BLUETOOTH_PROBLEMS } from '../../services/phone/phoneProblems';

interface Discovery extends DiscoveryState {
  isBlocked: boolean;
  restartScan(): void;
  lockOrder(): void;
}

/** Scans each time the screen becomes visible with Bluetooth available. */
export function useDiscovery(): Discovery {
  const services = useServices();
  const [session] = useState(() => services.createDiscoverySession());
  const [attemptCount, setAttemptCount] = useState(0);
  const isBlocked = usePhoneProblem(BLUETOOTH_PROBLEMS) !== undefined;
  const isForeground = useStore(services.phoneStore, ({ appState }) => appState === 'foreground');
  const canScan = useIsFocused() && isForeground && !isBlocked;

  useEffect(() => (canScan ? session.startScan() : undefined), [session, canScan, attemptCount]);

  return {
    ...useStore(session.store),
    isBlocked,
    restartScan: () => setAttemptCount(attemptCount + 1),
    lockOrder: () => session.lockOrder(),
  };
}
