import { LIGHT_COLORS, ON_ROUTE_COLOR } from '@/constants/theme';
import { sampleLine } from '@/engine/geo/sampleLine';
import type { LatLon } from '@/types/geo';
import type { MapLine, MapMarker } from '@/types/map';
import type { PoiKind, RouteData, RoutePoi } from '@/types/route';

import type { IconName } from '../layout/Icon';
import { MapBadge, type MapBadgeProps } from './MapBadge';
import { MAP_PIN_SIZE, MapPin } from './MapPin';

export const POI_ICONS: Record<PoiKind, IconName> = { pub: 'beer-outline', cafe: 'cafe-outline' };

const LINE_WIDTH = 4;
const CASING_WIDTH = 1.5;
const MARKER_SIZE = 28;
const ARROW_SIZE = 20;

interface RouteLineOptions extends Pick<MapLine, 'id' | 'points' | 'onPress'> {
  /** A six-digit hex colour. */
  color: string;
  width?: number;
  opacity?: number;
}

function applyOpacity(hexColor: string, opacity: number): string {
  const alphaByte = Math.round(opacity * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

/** The white casing, then the coloured line. */
export function createRouteLines({
  color,
  width = LINE_WIDTH,
  opacity = 1,
  ...line
}: RouteLineOptions): MapLine[] {
  return [
    {
      ...line,
      id: `${line.id}-casing`,
      color: applyOpacity(ON_ROUTE_COLOR, opacity),
      width: width + 2 * CASING_WIDTH,
    },
    { ...line, color: applyOpacity(color, opacity), width },
  ];
}

function createBadgeMarker(id: string, position: LatLon, badge: MapBadgeProps): MapMarker {
  return { id, position, size: badge.size, view: <MapBadge {...badge} /> };
}

export function createStartMarker(position: LatLon): MapMarker {
  return createBadgeMarker('start', position, { icon: 'flag', color: LIGHT_COLORS.text, size: MARKER_SIZE });
}

/** The badge is on the side away from `start`, whose marker would otherwise cover it. */
export function createPoiMarker(poi: RoutePoi, start: LatLon): MapMarker {
  const side = poi.lat < start.lat ? 'below' : 'above';
  const view = <MapPin icon={POI_ICONS[poi.kind]} color={LIGHT_COLORS.amberText} side={side} />;
  return { id: `poi-${poi.id}-${side}`, position: poi, size: MAP_PIN_SIZE, view };
}

export function createLetterMarker(letter: string, color: string, position: LatLon): MapMarker {
  return createBadgeMarker(`letter-${letter}`, position, { letter, color, size: MARKER_SIZE });
}

/** Evenly spaced direction arrows. An out-and-back has them on its outward leg only. */
export function createArrowMarkers(
  route: Pick<RouteData, 'geometry' | 'shape'>,
  color: string,
  arrowCount: number,
): MapMarker[] {
  const lastFraction = route.shape === 'out_and_back' ? 0.5 : 1;
  const fractions = Array.from({ length: arrowCount }, (_, index) => (index + 0.5) / arrowCount);
  const samples = sampleLine(
    route.geometry,
    fractions.filter((fraction) => fraction < lastFraction),
  );
  return samples.map(({ position, bearingDeg }, index) => ({
    ...createBadgeMarker(`arrow-${color}-${index}`, position, { icon: 'arrow-up', color, size: ARROW_SIZE }),
    rotationDeg: bearingDeg,
  }));
}
