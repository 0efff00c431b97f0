import { useState } from 'react';

import { useAction } from './useAction';
import { useServices } from './useServices';
import type { PhoneProblem } from '../services/phone/phoneProblems';

export interface LocationDisclosure {
  isVisible: boolean;
  onConfirm(): void;
  onOpenSettings(): void;
  onCancel(): void;
}

interface ProblemResolution {
  /** Opens the app's system settings when there is no problem, or none that can be fixed. */
  startResolution(): void;
  /** Precedes the prompt for background location, as the app stores require. */
  disclosure: LocationDisclosure;
}

export function useProblemResolution(problem: PhoneProblem | undefined): ProblemResolution {
  const { adapters, phoneService } = useServices();
  const [isDisclosureVisible, setDisclosureVisible] = useState(false);

  const { runAction: openSettings } = useAction(() => {
    setDisclosureVisible(false);
    return adapters.permissions.openSettings('app');
  });
  const { runAction: resolveProblem } = useAction(() => {
    setDisclosureVisible(false);
    return problem && problem !== 'bluetooth_unsupported'
      ? phoneService.resolveProblem(problem)
      : openSettings();
  });

  return {
    startResolution:
      problem === 'background_location_refused' ? () => setDisclosureVisible(true) : resolveProblem,
    disclosure: {
      isVisible: isDisclosureVisible,
      onConfirm: resolveProblem,
      onOpenSettings: openSettings,
      onCancel: () => setDisclosureVisible(false),
    },
  };
}
