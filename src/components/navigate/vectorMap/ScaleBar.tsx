import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { LIGHT_COLORS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { formatShortDistance } from '@/engine/format/units';
import { useSettings } from '@/hooks/useAppContext';

import { MAP_COLORS } from '../map/mapColors';

const BAR_WIDTH = 70;

export function ScaleBar({ metresPerPoint }: { metresPerPoint: number }): ReactElement {
  const { units } = useSettings();
  return (
    <View aria-hidden style={styles.bar}>
      <Text allowFontScaling={false} style={styles.label}>
        {formatShortDistance(BAR_WIDTH * metresPerPoint, units)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.md,
    bottom: SPACING.xxl,
    width: BAR_WIDTH,
    borderBottomWidth: 2,
    borderColor: LIGHT_COLORS.text,
    pointerEvents: 'none',
  },
  label: {
    ...TYPOGRAPHY.caption,
    textAlign: 'center',
    color: LIGHT_COLORS.text,
    backgroundColor: MAP_COLORS.ground,
  },
});
