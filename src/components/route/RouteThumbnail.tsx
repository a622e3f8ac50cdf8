import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { RADII } from '@/constants/theme';
import { OUTLINE_SIZE } from '@/engine/geo/outline';
import { createStylesHook, useColors } from '@/hooks/useTheme';

const THUMBNAIL_SIZE = 64;
const MARGIN = 22;
const VIEW_BOX = [-MARGIN, -MARGIN, OUTLINE_SIZE + 2 * MARGIN, OUTLINE_SIZE + 2 * MARGIN].join(' ');

export function RouteThumbnail({ outline }: { outline: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [startX, startY] = outline.split(/[, ]/, 2);
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} viewBox={VIEW_BOX}>
        <Polyline
          points={outline}
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle
          cx={startX}
          cy={startY}
          r={7}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={4.5}
        />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: { borderRadius: RADII.tile, backgroundColor: colors.primaryTint },
}));
