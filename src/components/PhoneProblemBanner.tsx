import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from './Banner';
import LocationDisclosureDialog from './LocationDisclosureDialog';
import { usePhoneProblem } from '../hooks/usePhoneProblem';
import { useProblemResolution } from '../hooks/useProblemResolution';
import type { PhoneProblem } from '../services/phone/phoneProblems';

/** Names the most serious of `problems` that holds now, with the action that fixes it. */
export default function PhoneProblemBanner({
  problems,
}: {
  problems: readonly PhoneProblem[];
}): ReactElement | null {
  const { t } = useTranslation();
  const problem = usePhoneProblem(problems);
  const { startResolution, disclosure } = useProblemResolution(problem);

  if (!problem) return null;
  const message = t(`common.problems.${problem}`);
  if (problem === 'bluetooth_unsupported') return <Banner tone="danger" message={message} />;
  return (
    <>
      <Banner
        message={message}
        action={{ label: t(`common.problemActions.${problem}`), onPress: startResolution }}
      />
      <LocationDisclosureDialog {...disclosure} />
    </>
  );
}
