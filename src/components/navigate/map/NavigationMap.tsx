import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/layout/Button';
import { MapButton } from '@/components/map/MapButton';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import type { RouteIndex } from '@/engine/guidance/routeIndex';
import type { Route } from '@/types/route';

import { MapLayers } from './MapLayers';
import { useBaseMap } from './useBaseMap';
import { useFollowCamera } from './useFollowCamera';
import { useRouteOverlays } from './useRouteOverlays';

/** Keeps a fitted route clear of the banner and the buttons. */
const FIT_PADDING = { top: 110, right: 72, bottom: 72, left: 32 };

interface NavigationMapProps {
  route: Route;
  routeIndex: RouteIndex;
  /** Drawn over the top left of the map. */
  banner: ReactNode;
}

export function NavigationMap({ route, routeIndex, banner }: NavigationMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const baseMap = useBaseMap(route.id);
  const { camera, isFollowing, startFollowing, stopFollowing, showWholeRoute } = useFollowCamera(
    route.geometry,
    { ...FIT_PADDING, top: insets.top + FIT_PADDING.top },
    baseMap.mapKey,
  );
  const routeOverlays = useRouteOverlays(route, routeIndex, camera.kind === 'bounds');

  return (
    <View style={styles.container}>
      <MapLayers
        {...routeOverlays}
        baseMap={baseMap}
        routeIndex={routeIndex}
        camera={camera}
        onUserPan={stopFollowing}
      />
      <View style={[styles.topRow, { top: insets.top }]}>
        <View style={styles.banner}>{banner}</View>
        <View style={styles.buttons}>
          <MapButton icon="scan-outline" accessibilityLabel="Show the whole route" onPress={showWholeRoute} />
          {baseMap.canToggleMap && (
            <MapButton
              icon={baseMap.showsVectorMap ? 'map-outline' : 'layers-outline'}
              accessibilityLabel={baseMap.showsVectorMap ? 'Show the full map' : 'Show paths only'}
              onPress={baseMap.toggleVectorMap}
            />
          )}
        </View>
      </View>
      {!isFollowing && (
        <Button label="Re-centre" icon="locate-outline" onPress={startFollowing} style={styles.recenter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  topRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  banner: { flex: 1, gap: SPACING.sm, pointerEvents: 'none' },
  buttons: { gap: SPACING.sm },
  recenter: {
    position: 'absolute',
    bottom: SPACING.xxl,
    alignSelf: 'center',
    borderRadius: RADII.round,
    boxShadow: FLOATING_SHADOW,
  },
});
