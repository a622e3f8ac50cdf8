import { memo, type ReactElement, useMemo } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapLine } from '@/types/map';

/** With round caps, both platforms draw this as a row of dots. */
const DASH_PATTERN = [1, 10];

const NativeLine = memo(function NativeLine({
  line,
  zIndex,
}: {
  line: MapLine;
  zIndex: number;
}): ReactElement {
  const coordinates = useMemo(
    () => line.points.map((point) => ({ latitude: point[0], longitude: point[1] })),
    [line.points],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineDashPattern={line.isDashed ? DASH_PATTERN : undefined}
      zIndex={zIndex}
      tappable={line.onPress !== undefined}
      onPress={line.onPress}
    />
  );
});

function getLineSignature({ id, color, width, isDashed, points }: MapLine): string {
  return [id, color, width, isDashed, points.length, points[0], points[points.length - 1]].join(':');
}

/**
 * A line's key covers its own props and those of every line below it, so a change remounts it and
 * the lines above. Updating in place fails on both platforms: Apple Maps ignores zIndex and moves an
 * updated line to the top, and Android reverts to the first props when the screen is shown again.
 */
export const NativeLines = memo(function NativeLines({ lines }: { lines: MapLine[] }): ReactElement[] {
  const signatures = lines.map(getLineSignature);
  return lines.map((line, index) => (
    <NativeLine key={signatures.slice(0, index + 1).join('|')} line={line} zIndex={index + 1} />
  ));
});
