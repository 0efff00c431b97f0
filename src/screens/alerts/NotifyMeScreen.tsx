import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AlertProblemBanner from '../../components/alerts/AlertProblemBanner';
import SafeAreaNote from '../../components/alerts/SafeAreaNote';
import Footnote from '../../components/Footnote';
import ListGroup from '../../components/ListGroup';
import RadioRow from '../../components/RadioRow';
import RowIcon from '../../components/RowIcon';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import SectionTitle from '../../components/SectionTitle';
import SwitchRow from '../../components/SwitchRow';
import { SEPARATION_MODES } from '../../db/schema';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTrackerStatus } from '../../hooks/useTrackers';
import type { TrackerScreenProps } from '../../navigation/routes';
import type { TrackerAlertChoices } from '../../services/trackers/TrackerService';

const MODE_ICONS = {
  left_behind: 'person-walking',
  out_of_range: 'link-slash',
  never: 'bell-slash',
} as const;

export default function NotifyMeScreen({ tracker }: TrackerScreenProps<'NotifyMe'>): ReactElement {
  const { t } = useTranslation();
  const { trackers } = useServices();
  const isOutOfRange = useTrackerStatus(tracker.id) === 'out_of_range';
  const { runAction: updateChoices } = useAction((choices: Partial<TrackerAlertChoices>) =>
    trackers.updateAlertChoices(tracker.id, choices),
  );

  return (
    <Screen title={t('notify.title')} subtitle={tracker.name}>
      <ScreenBody>
        <View>
          <SectionTitle title={t('notify.separationTitle')} />
          <ListGroup role="radiogroup" aria-label={t('notify.separationTitle')}>
            {SEPARATION_MODES.map((separationMode) => (
              <RadioRow
                key={separationMode}
                title={t(`notify.modes.${separationMode}`)}
                subtitle={t(`notify.modeHints.${separationMode}`)}
                leading={<RowIcon name={MODE_ICONS[separationMode]} />}
                isSelected={separationMode === (tracker.separationMode ?? 'never')}
                onSelect={() => updateChoices({ separationMode })}
              />
            ))}
          </ListGroup>
        </View>
        {tracker.separationMode === 'left_behind' && <SafeAreaNote trackerId={tracker.id} />}
        <AlertProblemBanner tracker={tracker} />
        {(isOutOfRange || tracker.hasButton) && (
          <View>
            <SectionTitle title={t('notify.moreTitle')} />
            <ListGroup>
              {isOutOfRange && (
                <SwitchRow
                  title={t('notify.backInRange')}
                  subtitle={t('notify.backInRangeHint')}
                  leading={<RowIcon name="link" />}
                  isOn={tracker.isBackInRangeAlertOn}
                  onChange={(isBackInRangeAlertOn) => updateChoices({ isBackInRangeAlertOn })}
                />
              )}
              {tracker.hasButton && (
                <SwitchRow
                  title={t('notify.ringPhone')}
                  subtitle={t('notify.ringPhoneHint')}
                  leading={<RowIcon name="mobile-screen" />}
                  isOn={tracker.isRingPhoneOn}
                  onChange={(isRingPhoneOn) => updateChoices({ isRingPhoneOn })}
                />
              )}
            </ListGroup>
          </View>
        )}
        {tracker.batteryPct !== null && <Footnote text={t('notify.lowBattery')} />}
      </ScreenBody>
    </Screen>
  );
}
