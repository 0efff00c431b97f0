import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Area } from '../../db/schema';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { formatLength } from '../../utils/formatLength';
import AppSwitch from '../AppSwitch';
import AppText from '../AppText';
import ItemCard from '../ItemCard';
import Pill from '../Pill';
import TintedIcon from '../TintedIcon';

const STATE_TONES = {
  inside: 'success',
  outside: 'info',
  unknown: 'secondary',
  off: 'secondary',
} as const;

export default function AreaCard({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { areas } = useServices();
  const { units } = useSettings();
  const { id: areaId, trackerId, name, enabled, isSafe } = area;
  const { runAction: setEnabled } = useAction((isOn: boolean) =>
    areas.setAreaEnabled(areaId, isOn),
  );

  const state = enabled ? area.lastState : 'off';
  const stateText = t(`areas.states.${state}`);
  const details = `${formatLength(area.radiusM, units)} · ${t(`areas.triggerSummaries.${area.trigger}`)}`;
  return (
    <ItemCard
      title={name}
      label={[name, stateText, details, isSafe && t('areas.safe')].filter(Boolean).join(', ')}
      leading={
        <TintedIcon
          name={isSafe ? 'shield-halved' : 'location-dot'}
          tone={enabled ? 'accent' : 'secondary'}
        />
      }
      badge={<Pill label={stateText} tone={STATE_TONES[state]} />}
      control={
        <AppSwitch label={t('areas.switchLabel', { name })} isOn={enabled} onChange={setEnabled} />
      }
      onPress={() => navigation.navigate('EditArea', { trackerId, area })}
    >
      <AppText variant="small" tone="secondary">
        {details}
      </AppText>
      {isSafe && (
        <AppText variant="caption" tone="accent" weight="bold">
          {t('areas.safe')}
        </AppText>
      )}
    </ItemCard>
  );
}
