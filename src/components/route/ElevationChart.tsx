import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { AppText } from '@/components/layout/AppText';
import { SPACING } from '@/constants/theme';
import type { ElevationProfile } from '@/engine/savedRoutes/createElevationProfile';
import { useColors } from '@/hooks/useTheme';

const CHART_HEIGHT = 148;
/** The plot's edges, measured from the chart's top left; the margins hold the axis labels. */
const PLOT = { left: 52, top: 10, bottom: 126 };
const LABEL = { width: 56, height: 20, maxFontScale: 1.15 };

function AxisLabel({
  text,
  left,
  top,
  align,
}: {
  text: string;
  left: number;
  top: number;
  align: 'center' | 'right';
}): ReactElement {
  return (
    <View style={[styles.label, { left, top }]}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={LABEL.maxFontScale}
        style={{ textAlign: align }}
      >
        {text}
      </AppText>
    </View>
  );
}

export const ElevationChart = memo(function ElevationChart({
  profile,
}: {
  profile: ElevationProfile;
}): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(PLOT.left);
  const toX = (position: number): number => PLOT.left + position * (width - PLOT.left);
  const toY = (position: number): number => PLOT.bottom - position * (PLOT.bottom - PLOT.top);
  const linePath = `M${profile.points.map((point) => `${toX(point.x).toFixed(1)},${toY(point.y).toFixed(1)}`).join('L')}`;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
      <Svg width={width} height={CHART_HEIGHT}>
        {profile.heightTicks.map(({ label, position }) => (
          <Line
            key={label}
            x1={PLOT.left}
            x2={width}
            y1={toY(position)}
            y2={toY(position)}
            stroke={colors.border}
          />
        ))}
        <Path d={`${linePath}V${PLOT.bottom}H${PLOT.left}Z`} fill={colors.primary} fillOpacity={0.16} />
        <Path d={`M${PLOT.left},${PLOT.bottom}H${width}`} stroke={colors.fieldBorder} />
        {profile.distanceTicks.map(({ label, position }) => (
          <Path
            key={label}
            d={`M${toX(position)},${PLOT.bottom}v${SPACING.xs}`}
            stroke={colors.fieldBorder}
          />
        ))}
        <Path d={linePath} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      {profile.heightTicks.map(({ label, position }) => (
        <AxisLabel
          key={label}
          text={label}
          align="right"
          left={PLOT.left - LABEL.width - SPACING.sm}
          top={toY(position) - LABEL.height / 2}
        />
      ))}
      {profile.distanceTicks.map(({ label, position }) => (
        <AxisLabel
          key={label}
          text={label}
          align="center"
          left={toX(position) - LABEL.width / 2}
          top={PLOT.bottom + SPACING.xs}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginRight: SPACING.sm },
  label: { position: 'absolute', width: LABEL.width, height: LABEL.height, justifyContent: 'center' },
});
