import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_AREAS_PER_TRACKER } from '../../constants/limits';
import { useAreas, useSafeAreas } from '../../hooks/useAreas';
import Banner from '../Banner';
import Footnote from '../Footnote';

/** Names the areas that silence left-behind alerts, or offers to add the first. */
export default function SafeAreaNote({ trackerId }: { trackerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const safeAreas = useSafeAreas().data;
  const ownAreas = useAreas(trackerId).data;
  if (!safeAreas || !ownAreas) return null;
  if (safeAreas.length > 0) {
    return (
      <Footnote
        text={t('notify.safeAreas', {
          names: [...new Set(safeAreas.map(({ name }) => name))].join(', '),
        })}
      />
    );
  }

  // At the limit, one of the existing areas can be marked as safe instead.
  const addSafeArea = (): void =>
    ownAreas.length < MAX_AREAS_PER_TRACKER
      ? navigation.navigate('EditArea', { trackerId, startsSafe: true })
      : navigation.navigate('Areas', { trackerId });
  return (
    <Banner
      tone="info"
      message={t('notify.noSafeArea')}
      action={{ label: t('common.add'), onPress: addSafeArea }}
    />
  );
}
