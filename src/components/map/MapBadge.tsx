import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { ON_ROUTE_COLOR, RADII } from '@/constants/theme';

import type { IconName } from '../layout/Icon';

export type MapBadgeProps = { color: string; size: number } & ({ icon: IconName } | { letter: string });

const GLYPH_SCALE = 0.54;

/** A coloured disc with an icon or a letter. Decorative: adjacent text carries the same information. */
export function MapBadge({ color, size, ...content }: MapBadgeProps): ReactElement {
  const glyphSize = Math.round(size * GLYPH_SCALE);
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor: color }]}>
      {'icon' in content ? (
        <Ionicons name={content.icon} size={glyphSize} color={ON_ROUTE_COLOR} />
      ) : (
        <Text allowFontScaling={false} style={[styles.letter, { fontSize: glyphSize }]}>
          {content.letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: ON_ROUTE_COLOR,
  },
  letter: { color: ON_ROUTE_COLOR, fontWeight: '700' },
});
