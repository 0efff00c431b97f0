import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { DISTANCE_UNITS, type DistanceUnits } from '../../utils/units';
import AppText from '../AppText';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import RowContent from '../RowContent';
import RowIcon from '../RowIcon';
import SegmentedControl from '../SegmentedControl';
import SwitchRow from '../SwitchRow';
import AppearanceSheet from './AppearanceSheet';
import RetentionSheet from './RetentionSheet';

export default function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { units, retentionDays, appearance, notificationsOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const { runAction: setUnits } = useAction((newUnits: DistanceUnits) =>
    settings.setPreference('units', newUnits),
  );
  const [openSheet, setOpenSheet] = useState<'retention' | 'appearance' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const sheetRows = [
    {
      sheet: 'retention',
      icon: 'clock-rotate-left',
      valueText: t('settings.days', { count: retentionDays }),
    },
    {
      sheet: 'appearance',
      icon: 'circle-half-stroke',
      valueText: t(`settings.appearances.${appearance}`),
    },
  ] as const;

  return (
    <>
      <ListGroup>
        <RowContent
          title={t('settings.units')}
          leading={<RowIcon name="ruler" />}
          trailing={
            <SegmentedControl
              label={t('settings.units')}
              options={DISTANCE_UNITS}
              value={units}
              getOptionLabel={(option) => option}
              onChange={setUnits}
            />
          }
        />
        {sheetRows.map(({ sheet, icon, valueText }) => (
          <ListRow
            key={sheet}
            title={t(`settings.${sheet}`)}
            leading={<RowIcon name={icon} />}
            trailing={
              <AppText variant="small" tone="secondary">
                {valueText}
              </AppText>
            }
            trailingLabel={valueText}
            onPress={() => setOpenSheet(sheet)}
          />
        ))}
        <SwitchRow
          title={t('settings.notifications')}
          leading={<RowIcon name="bell" />}
          isOn={notificationsOn}
          onChange={(isOn) => updateSettings({ notificationsOn: isOn })}
        />
      </ListGroup>
      {openSheet === 'retention' && <RetentionSheet onClose={closeSheet} />}
      {openSheet === 'appearance' && <AppearanceSheet onClose={closeSheet} />}
    </>
  );
}
