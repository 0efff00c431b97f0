import type { ComponentProps, ReactElement } from 'react';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import Card from '../Card';
import AppMap from './AppMap';

/** A map in a rounded frame, above a list. */
export default function MapCard(mapProps: ComponentProps<typeof AppMap>): ReactElement {
  const { isShort } = useCompactLayout();
  return (
    <Card style={{ height: isShort ? 168 : 216 }}>
      <AppMap {...mapProps} />
    </Card>
  );
}
