import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppButton from './AppButton';
import Banner from './Banner';
import ConfirmDialog from './ConfirmDialog';
import { useAction } from '../hooks/useAction';
import { usePhoneProblem } from '../hooks/usePhoneProblem';
import { useServices } from '../hooks/useServices';
import type { PhoneProblem } from '../services/phone/phoneProblems';

/** Names the most serious of `problems` that holds now, with the action that fixes it. */
export default function PhoneProblemBanner({
  problems,
}: {
  problems: readonly PhoneProblem[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { adapters, phone } = useServices();
  const problem = usePhoneProblem(problems);
  const [isDisclosureVisible, setDisclosureVisible] = useState(false);
  const { runAction: applyFix } = useAction((fix: () => Promise<void>) => {
    setDisclosureVisible(false);
    return fix();
  });

  if (!problem) return null;
  const message = t(`common.problems.${problem}`);
  if (problem === 'bluetooth_unsupported') return <Banner tone="danger" message={message} />;

  const resolveProblem = (): void => applyFix(() => phone.resolveProblem(problem));
  const needsDisclosure = problem === 'background_location_refused';
  return (
    <>
      <Banner
        message={message}
        action={{
          label: t(`common.problemActions.${problem}`),
          onPress: needsDisclosure ? () => setDisclosureVisible(true) : resolveProblem,
        }}
      />
      <ConfirmDialog
        isVisible={isDisclosureVisible}
        icon="location-dot"
        title={t('common.backgroundLocation.title')}
        message={t('common.backgroundLocation.disclosure')}
        confirmLabel={t('common.backgroundLocation.continue')}
        cancelLabel={t('common.later')}
        onConfirm={resolveProblem}
        onCancel={() => setDisclosureVisible(false)}
      >
        {/* iOS may show no prompt for "Always", and does not say so beforehand. */}
        <AppButton
          variant="secondary"
          label={t('common.backgroundLocation.openSettings')}
          onPress={() => applyFix(() => adapters.permissions.openSettings('app'))}
        />
      </ConfirmDialog>
    </>
  );
}
