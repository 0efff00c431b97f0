import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { SECOND_MS } from '../../constants/time';
import { NowContext } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';

const TICK_INTERVAL_MS = 30 * SECOND_MS;

export default function NowProvider({ children }: { children: ReactNode }): ReactElement {
  const { adapters, scheduler } = useServices();
  const [nowMs, setNowMs] = useState(() => adapters.clock.getNowMs());
  useEffect(
    () =>
      scheduler.scheduleRepeatingTask(TICK_INTERVAL_MS, () => setNowMs(adapters.clock.getNowMs())),
    [adapters, scheduler],
  );
  return <NowContext value={nowMs}>{children}</NowContext>;
}
