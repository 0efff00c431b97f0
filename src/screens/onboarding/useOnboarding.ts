import { useState } from 'react';

import { ONBOARDING_PAGES, type OnboardingPage } from '../../constants/onboardingPages';
import { useAction } from '../../hooks/useAction';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useServices } from '../../hooks/useServices';

interface Onboarding {
  page: OnboardingPage;
  isPermissionPage: boolean;
  /** Undefined on the first page. */
  showPreviousPage?: () => void;
  /** Requests the page's permission, if it has one, and moves on. */
  acceptPage(): void;
  skipPage(): void;
}

export function useOnboarding(): Onboarding {
  const { phoneService, phoneStore, settings } = useServices();
  const [visitedPages, setVisitedPages] = useState<OnboardingPage[]>([]);
  const page = visitedPages.at(-1) ?? 'welcome';
  const isPermissionPage = page !== 'welcome' && page !== 'accuracy';

  const { runAction: leavePage } = useAction(async (answer: 'accept' | 'skip') => {
    if (isPermissionPage && answer === 'accept') await phoneService.requestPermission(page);
    // The system offers "always" only after "while in use" has been granted.
    const hasLocation = phoneStore.getState().permissions.location === 'granted';
    const nextPage = ONBOARDING_PAGES.slice(ONBOARDING_PAGES.indexOf(page) + 1).find(
      (candidate) => candidate !== 'backgroundLocation' || hasLocation,
    );
    if (nextPage) setVisitedPages([...visitedPages, nextPage]);
    else await settings.setPreference('onboardingDone', true);
  });

  const showPreviousPage =
    visitedPages.length > 0 ? () => setVisitedPages(visitedPages.slice(0, -1)) : undefined;
  useHardwareBack(showPreviousPage);

  return {
    page,
    isPermissionPage,
    showPreviousPage,
    acceptPage: () => leavePage('accept'),
    skipPage: () => leavePage('skip'),
  };
}
