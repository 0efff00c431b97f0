import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhoneProblem } from '../../hooks/usePhoneProblem';
import { useProblemResolution } from '../../hooks/useProblemResolution';
import { BLUETOOTH_PROBLEMS, LOCATION_PROBLEMS } from '../../services/phone/phoneProblems';
import ListRow from '../ListRow';
import LocationDisclosureDialog from '../LocationDisclosureDialog';
import Pill from '../Pill';
import RowIcon from '../RowIcon';

const PERMISSIONS = {
  bluetooth: { icon: 'bluetooth-b', grantedState: 'allowed', problems: BLUETOOTH_PROBLEMS },
  location: {
    icon: 'location-dot',
    grantedState: 'always',
    problems: [...LOCATION_PROBLEMS, 'background_location_refused'],
  },
  notifications: { icon: 'message', grantedState: 'allowed', problems: ['notifications_refused'] },
} as const;

/** Shows a permission's live state. A tap fixes its problem, or else opens system settings. */
export default function PermissionRow({ kind }: { kind: keyof typeof PERMISSIONS }): ReactElement {
  const { t } = useTranslation();
  const { icon, grantedState, problems } = PERMISSIONS[kind];
  const problem = usePhoneProblem(problems);
  const { startResolution, disclosure } = useProblemResolution(problem);
  const stateText = t(`settings.permissionStates.${problem ?? grantedState}`);
  return (
    <>
      <ListRow
        title={t(`settings.permissionNames.${kind}`)}
        leading={<RowIcon name={icon} />}
        trailing={<Pill label={stateText} tone={problem ? 'accent' : 'success'} />}
        trailingLabel={stateText}
        onPress={startResolution}
      />
      <LocationDisclosureDialog {...disclosure} />
    </>
  );
}
