import { POI_LABELS } from '@/engine/format/routeText';
import { toLatLon } from '@/engine/geo/measure';
import type { LatLon } from '@/types/geo';
import type { Route } from '@/types/route';
import type { SharedFile } from '@/types/services';

const FALLBACK_FILE_NAME = 'Walk';
const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** The complement of XML 1.0's `Char` production: these cannot appear even as entities. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** Reserved by common file systems or by file URIs. */
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

function escapeXmlText(text: string): string {
  return text.replace(INVALID_XML_CHARACTERS, '').replace(/[&<>]/g, (character) => XML_ENTITIES[character]);
}

function createFileName(routeName: string): string {
  const baseName = routeName
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(RESERVED_FILE_NAME_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || FALLBACK_FILE_NAME}.gpx`;
}

function formatPositionAttributes({ lat, lon }: LatLon): string {
  return `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
}

function formatWaypoint(position: LatLon, name: string): string {
  return `  <wpt ${formatPositionAttributes(position)}><name>${escapeXmlText(name)}</name></wpt>`;
}

function formatTrackPoint(position: LatLon, elevationM: number | undefined): string {
  const elevation = elevationM === undefined ? '' : `<ele>${elevationM.toFixed(1)}</ele>`;
  return `      <trkpt ${formatPositionAttributes(position)}>${elevation}</trkpt>`;
}

/** A GPX 1.1 track, with waypoints for the start and for each pub or café. */
export function createGpxFile(route: Route): SharedFile {
  const nameElement = `<name>${escapeXmlText(route.name)}</name>`;
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Fingerpost" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <metadata>',
    `    ${nameElement}`,
    '    <copyright author="OpenStreetMap contributors">',
    '      <license>https://www.openstreetmap.org/copyright</license>',
    '    </copyright>',
    '  </metadata>',
    formatWaypoint(toLatLon(route.geometry[0]), route.startLabel),
    ...route.pois.map((poi) => formatWaypoint(poi, poi.name ?? POI_LABELS[poi.kind])),
    '  <trk>',
    `    ${nameElement}`,
    '    <trkseg>',
    ...route.geometry.map((point, index) => formatTrackPoint(toLatLon(point), route.elevation?.[index])),
    '    </trkseg>',
    '  </trk>',
    '</gpx>',
  ];
  return {
    fileName: createFileName(route.name),
    mimeType: 'application/gpx+xml',
    text: `${lines.join('\n')}\n`,
  };
}
