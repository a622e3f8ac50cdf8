import { Directory, Paths } from 'expo-file-system';
import { type ReactElement, useState } from 'react';
import { type MapUrlTileProps, UrlTile } from 'react-native-maps';

import { PACK_ZOOM_MAX } from '@/engine/tiles/packRules';
import type { MapTiles } from '@/types/map';

function getSourceProps(tiles: MapTiles): MapUrlTileProps {
  // No tileCachePath online: iOS would store error pages as tiles.
  if (tiles.kind === 'online') return { urlTemplate: tiles.urlTemplate };
  const directoryUri = new Directory(Paths.document, tiles.directory).uri.replace(/\/$/, '');
  return {
    // offlineMode never requests this URL, but iOS creates no overlay without one.
    urlTemplate: `${directoryUri}/{z}/{x}/{y}`,
    tileCachePath: decodeURIComponent(directoryUri.replace('file://', '')),
    offlineMode: true,
  };
}

/** Reads `tiles` once, because the source of a mounted overlay must not change. */
export function NativeTileLayer({ tiles }: { tiles: MapTiles }): ReactElement {
  const [sourceProps] = useState(() => getSourceProps(tiles));
  return <UrlTile {...sourceProps} maximumNativeZ={PACK_ZOOM_MAX} shouldReplaceMapContent zIndex={-1} />;
}
