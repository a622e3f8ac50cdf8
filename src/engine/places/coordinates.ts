import { convertGridToLatLon, formatGridReference } from '@/engine/geo/gridReference';
import type { BoundingBox, LatLon } from '@/types/geo';

const COORDINATE_DECIMALS = 4;
const UK_BOUNDING_BOX: BoundingBox = [-9, 49, 2, 61];

const NUMBER = '\\d{1,3}(?:\\.\\d+)?';
const DECIMAL_DEGREES = '([-+]?\\d{1,3}(?:\\.\\d+)?)';
/** Degrees, then optional minutes and seconds. */
const ANGLE = `(${NUMBER}(?: ${NUMBER}){0,2})`;

const SIGNED_PATTERN = new RegExp(`^${DECIMAL_DEGREES} ${DECIMAL_DEGREES}$`);
/** A pair that fails this, such as "4 - 6" or "2.5, 3", is more likely a range or a list. */
const PRECISE_NUMBER_PATTERN = /\.\d\d|[4-6]\d\.\d.*\./;
const HEMISPHERE_PATTERNS = [
  new RegExp(`^${ANGLE} ?[ns] ?-?${ANGLE} ?[ew]$`),
  new RegExp(`^[ns] ?${ANGLE} ?[ew] ?-?${ANGLE}$`),
];
/** A National Grid easting below 700 km and a northing below 1,300 km, in metres. */
const EASTING_NORTHING_PATTERN = /^([0-6]\d{5}) ((?:1[0-2]|\d)?\d{5})$/;

/** Leaves numbers, signs and hemisphere letters, separated by single spaces. */
function normaliseCoordinateText(text: string): string {
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length === 2;
  return (hasDecimalCommas ? text.replace(/(\d),(\d)/g, '$1.$2') : text)
    .toLowerCase()
    .replace(/[-−–] ?/g, ' -')
    .replace(/\b(?:lat(?:itude)?|lon(?:g|gitude)?|lng|geo)\b|[°º'′’"″”,;:=/@()[\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseAngle(text: string): number {
  return text.split(' ').reduce((degrees, part, index) => degrees + Number(part) / 60 ** index, 0);
}

/** Map software often puts longitude first. Read the usual way, such a UK position is in the Indian Ocean. */
function orderDegrees(first: number, second: number): LatLon {
  const [minLon, minLat, maxLon, maxLat] = UK_BOUNDING_BOX;
  const isLonFirst = first >= minLon && first <= maxLon && second >= minLat && second <= maxLat;
  return isLonFirst ? { lat: second, lon: first } : { lat: first, lon: second };
}

function parseDegrees(text: string): LatLon | null {
  const signed = SIGNED_PATTERN.exec(text);
  if (signed && PRECISE_NUMBER_PATTERN.test(text)) return orderDegrees(Number(signed[1]), Number(signed[2]));

  const match = HEMISPHERE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return null;
  return {
    lat: parseAngle(match[1]) * (text.includes('s') ? -1 : 1),
    lon: parseAngle(match[2]) * (text.includes('w') ? -1 : 1),
  };
}

/** Reads latitude then longitude, in decimal or sexagesimal degrees, or an all-figure easting and northing. */
export function parseCoordinates(text: string): LatLon | null {
  const normalisedText = normaliseCoordinateText(text);
  const grid = EASTING_NORTHING_PATTERN.exec(normalisedText);
  if (grid) return convertGridToLatLon(Number(grid[1]), Number(grid[2]));
  const position = parseDegrees(normalisedText);
  return position && Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180 ? position : null;
}

export function formatCoordinates(position: LatLon): string {
  return `${position.lat.toFixed(COORDINATE_DECIMALS)}, ${position.lon.toFixed(COORDINATE_DECIMALS)}`;
}

/** A six-figure grid reference in Great Britain; coordinates elsewhere. */
export function formatPosition(position: LatLon): string {
  return formatGridReference(position, 6) ?? formatCoordinates(position);
}
