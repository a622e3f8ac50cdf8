import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { getPackDirectory } from '@/engine/tiles/packRules';
import { useServices } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import type { MapTiles, MapViewProps } from '@/types/map';

import { AppText } from '../layout/AppText';

interface TopoMapProps extends Omit<MapViewProps, 'tiles'> {
  /** The offline pack to read tiles from. Without it, tiles come from the online tile source. */
  packId?: string;
}

/** The injected map view with the tile attribution. It fills its parent. */
export function TopoMap({ packId, ...mapProps }: TopoMapProps): ReactElement {
  const styles = useStyles();
  const { MapView, tileSource } = useServices();
  const tiles = useMemo<MapTiles>(
    () =>
      packId === undefined
        ? { kind: 'online', urlTemplate: tileSource.urlTemplate }
        : { kind: 'pack', directory: getPackDirectory(packId) },
    [packId, tileSource],
  );
  return (
    <View style={styles.container}>
      <MapView {...mapProps} tiles={tiles} />
      <AppText color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.attribution}>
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
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    fontSize: 9,
    lineHeight: 13,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
