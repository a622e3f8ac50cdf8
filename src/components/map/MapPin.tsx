import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../layout/Icon';
import { MapBadge } from './MapBadge';

const HEAD_SIZE = 26;
const STEM_HEIGHT = 12;

/** Side of the square view; the tip of the stem is at its centre. */
export const MAP_PIN_SIZE = 2 * (HEAD_SIZE + STEM_HEIGHT);

interface MapPinProps {
  icon: IconName;
  color: string;
  side: 'above' | 'below';
}

/** A badge offset from its position, so that a marker at the same position does not hide it. */
export function MapPin({ icon, color, side }: MapPinProps): ReactElement {
  return (
    <View style={[styles.container, side === 'below' && styles.below]}>
      <MapBadge icon={icon} color={color} size={HEAD_SIZE} />
      <View style={[styles.stem, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: MAP_PIN_SIZE, height: MAP_PIN_SIZE, alignItems: 'center' },
  below: { flexDirection: 'column-reverse' },
  stem: { width: 3, height: STEM_HEIGHT },
});
