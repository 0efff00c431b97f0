import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCES } from '../../db/schema';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import ListGroup from '../ListGroup';
import RadioRow from '../RadioRow';
import RowIcon from '../RowIcon';
import Sheet from '../Sheet';

const ICONS = { dark: 'moon', light: 'sun', system: 'mobile-screen' } as const;

export default function AppearanceSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Sheet title={t('settings.appearance')} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={t('settings.appearance')}>
        {APPEARANCES.map((appearance) => (
          <RadioRow
            key={appearance}
            title={t(`settings.appearances.${appearance}`)}
            leading={<RowIcon name={ICONS[appearance]} />}
            isSelected={appearance === settings.appearance}
            onSelect={() => {
              updateSettings({ appearance });
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
