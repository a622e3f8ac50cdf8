import { type ReactElement, useEffect, useState } from 'react';

import { FigureStrip } from '@/components/layout/FigureStrip';
import { formatElapsedTime } from '@/engine/format/formatElapsedTime';
import { formatDistance } from '@/engine/format/units';
import { summarizeSession } from '@/engine/guidance/session';
import { useSettings, useStoreState } from '@/hooks/useAppContext';

const CLOCK_INTERVAL_MS = 1000;

/** The clock's state lives here, so that a tick re-renders only the figures. */
export function WalkFigures(): ReactElement | null {
  const { units } = useSettings();
  const session = useStoreState('navigation', (state) => state.session);
  const remainingM = useStoreState('navigation', (state) => state.guidance?.remainingM ?? 0);
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (!session) return null;
  const { walkedKm, elapsedMs } = summarizeSession(session, now);
  return (
    <FigureStrip
      size="large"
      figures={[
        { label: 'Walked', value: formatDistance(walkedKm, units) },
        { label: 'Remaining', value: formatDistance(remainingM / 1000, units) },
        { label: 'Elapsed', value: formatElapsedTime(elapsedMs) },
      ]}
    />
  );
}
