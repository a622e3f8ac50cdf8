import type { ReactElement } from 'react';

import { Button } from '@/components/layout/Button';
import { Card } from '@/components/layout/Card';
import { FigureStrip } from '@/components/layout/FigureStrip';
import { MessageView } from '@/components/layout/MessageView';
import { Screen } from '@/components/layout/Screen';
import { formatDistance, formatDuration } from '@/engine/format/units';
import { useSettings } from '@/hooks/useAppContext';
import type { WalkSummary } from '@/types/navigation';

const MS_PER_MINUTE = 60_000;

interface WalkSummaryViewProps {
  routeName: string;
  summary: WalkSummary;
  onDone: () => void;
}

export function WalkSummaryView({ routeName, summary, onDone }: WalkSummaryViewProps): ReactElement {
  const { units } = useSettings();
  return (
    <Screen>
      <MessageView icon="trail-sign-outline" title="Walk ended" message={routeName}>
        <Card>
          <FigureStrip
            size="large"
            figures={[
              { label: 'Distance', value: formatDistance(summary.walkedKm, units) },
              { label: 'Time', value: formatDuration(summary.elapsedMs / MS_PER_MINUTE) },
            ]}
          />
        </Card>
        <Button label="Done" onPress={onDone} />
      </MessageView>
    </Screen>
  );
}
