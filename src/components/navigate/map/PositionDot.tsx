import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { MAP_COLORS } from './mapColors';

export const POSITION_DOT_SIZE = 56;

/** The heading pointer faces north; the marker's rotation turns it. */
export function PositionDot({ color, hasHeading }: { color: string; hasHeading: boolean }): ReactElement {
  return (
    <Svg
      testID="position-dot"
      aria-hidden
      width={POSITION_DOT_SIZE}
      height={POSITION_DOT_SIZE}
      viewBox="-28 -28 56 56"
    >
      {hasHeading && (
        <Path
          d="M0 -26 L10 -12 Q0 -17 -10 -12 Z"
          fill={color}
          stroke={MAP_COLORS.positionCasing}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      )}
      <Circle r={13} fill={color} opacity={0.25} />
      <Circle r={10} fill={color} stroke={MAP_COLORS.positionCasing} strokeWidth={3} />
    </Svg>
  );
}
