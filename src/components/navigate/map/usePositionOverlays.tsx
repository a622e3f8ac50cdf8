import { useMemo } from 'react';

import { useStoreState } from '@/hooks/useAppContext';
import type { LatLon, LatLonTuple } from '@/types/geo';
import type { MapLine, MapViewProps } from '@/types/map';

import { MAP_COLORS } from './mapColors';
import { POSITION_DOT_SIZE, PositionDot } from './PositionDot';

function createConnector(from: LatLon, to: LatLon): MapLine {
  const points = [from, to].map(({ lat, lon }): LatLonTuple => [lat, lon]);
  return { id: 'connector', points, color: MAP_COLORS.connector, width: 4, isDashed: true };
}

/** The position marker, its accuracy ring, and a dotted line to the start or the rejoin point. */
export function usePositionOverlays(): Pick<MapViewProps, 'lines' | 'markers' | 'circle'> {
  const fix = useStoreState('navigation', (state) => state.session?.lastFix);
  const target = useStoreState('navigation', (state) => state.guidance?.target);
  const isCurrent = useStoreState('navigation', (state) => state.fixStatus === 'good');
  const headingDeg = useStoreState(
    'navigation',
    (state) => state.compassHeadingDeg ?? state.session?.tracker.progress?.courseDeg ?? null,
  );
  const color = isCurrent ? MAP_COLORS.position : MAP_COLORS.stalePosition;
  const hasHeading = headingDeg !== null;
  const view = useMemo(() => <PositionDot color={color} hasHeading={hasHeading} />, [color, hasHeading]);
  const lines = useMemo(() => (fix && target ? [createConnector(fix, target.position)] : []), [fix, target]);
  if (!fix) return { lines, markers: [] };

  return {
    lines,
    markers: [
      {
        id: `position-${color}-${hasHeading}`,
        position: fix,
        view,
        size: POSITION_DOT_SIZE,
        rotationDeg: headingDeg ?? 0,
      },
    ],
    circle: {
      center: fix,
      radiusM: fix.accuracyM,
      strokeColor: MAP_COLORS.accuracyStroke,
      fillColor: MAP_COLORS.accuracyFill,
    },
  };
}
