import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { useServices } from './useServices';
import { useToast } from './useToast';

interface Action<Input> {
  isRunning: boolean;
  /** Keeps its identity across renders. */
  runAction: (input: Input) => void;
}

/** Runs `action` for a tap. It ignores taps while it runs, and logs and shows an exception. */
export function useAction<Input = void>(action: (input: Input) => unknown): Action<Input> {
  const { t } = useTranslation();
  const { logger } = useServices().adapters;
  const showToast = useToast();
  const [isRunning, setRunning] = useState(false);
  // `isRunning` changes only with the next render, which a double tap can precede.
  const isRunningRef = useRef(false);

  const runAction = useLatestCallback(async (input: Input) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunning(true);
    try {
      await action(input);
    } catch (error) {
      logger.logError('User action failed', error);
      showToast({ message: t('common.errors.action') });
    } finally {
      isRunningRef.current = false;
      setRunning(false);
    }
  });
  return { isRunning, runAction };
}
