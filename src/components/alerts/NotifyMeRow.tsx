import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tracker } from '../../db/schema';
import { getTint } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import Card from '../Card';
import ListRow from '../ListRow';
import TintedIcon from '../TintedIcon';

/** Summarizes the tracker's alert choices, and stands out until the user has made one. */
export default function NotifyMeRow({ tracker }: { tracker: Tracker }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outline } = getTint(usePalette(), 'accent');
  const { id: trackerId, separationMode, isBackInRangeAlertOn } = tracker;
  const modeText = separationMode ? t(`notify.modes.${separationMode}`) : t('notify.invitation');
  return (
    <Card style={!separationMode && { borderColor: outline }}>
      <ListRow
        isEmphasized
        title={t('notify.title')}
        subtitle={isBackInRangeAlertOn ? t('notify.backInRangeSummary') : modeText}
        leading={<TintedIcon name="bell" size={40} />}
        onPress={() => navigation.navigate('NotifyMe', { trackerId })}
      />
    </Card>
  );
}
