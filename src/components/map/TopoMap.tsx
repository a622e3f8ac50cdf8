import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import type { MapTiles, MapViewProps } from '@/types/map';

import { AppText } from '../layout/AppText';

interface TopoMapProps extends Omit<MapViewProps, 'tiles'> {
  /** Defaults to the online tile source. */
  tiles?: MapTiles;
  /** Height of whatever covers the bottom of the map; the attribution is drawn above it. */
  bottomInset?: number;
}

/** The injected map view with the tile attribution. It fills its parent. */
export function TopoMap({ tiles, bottomInset = 0, ...mapProps }: TopoMapProps): ReactElement {
  const styles = useStyles();
  const { MapView, tileSource } = useServices();
  const onlineTiles = useMemo<MapTiles>(
    () => ({ kind: 'online', urlTemplate: tileSource.urlTemplate }),
    [tileSource],
  );
  return (
    <View style={styles.container}>
      <MapView {...mapProps} tiles={tiles ?? onlineTiles} />
      <AppText
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={[styles.attribution, { bottom: bottomInset }]}
      >
        {tileSource.attribution}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.muted },
  attribution: {
    position: 'absolute',
    right: 0,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    fontSize: 9,
    lineHeight: 13,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
