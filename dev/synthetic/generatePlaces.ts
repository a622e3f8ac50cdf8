import { greatest, least } from 'd3-array';

import type { HeightField } from './createHeightField';
import type { ValleyNode, ValleyWay } from './valleyFeatures';
import { createRange, getSeparationM } from './valleyGeometry';
import { HILLS, SETTLEMENTS, STATION, VIEWPOINTS, type Settlement, type ValleyPoint } from './valleyLayout';

const SUMMIT_SEARCH_OFFSETS_M = createRange(-600, 600, 25);
const AMENITY_DISTANCE_M = 120;
const ROADSIDE_OFFSET_M = 14;

/** Generates the summits and viewpoints. */
export function generateLandmarks(getHeightM: HeightField): ValleyNode[] {
  const summits = HILLS.map(({ name, x, y }) => {
    const candidates = SUMMIT_SEARCH_OFFSETS_M.flatMap((east) =>
      SUMMIT_SEARCH_OFFSETS_M.map((north) => ({ x: x + east, y: y + north })),
    );
    const summit = greatest(candidates, getHeightM)!;
    return { ...summit, tags: { natural: 'peak', name, ele: getHeightM(summit).toFixed(0) } };
  });
  return [
    ...summits,
    ...VIEWPOINTS.map(({ name, x, y }) => ({ x, y, tags: { tourism: 'viewpoint', name } })),
  ];
}

function listAmenityTags({ name, pubs, cafe, hasToilets }: Settlement): ValleyNode['tags'][] {
  return [
    ...pubs.map((pub) => ({ amenity: 'pub', name: pub })),
    { amenity: 'parking', name: `${name} Car Park` },
    ...(cafe ? [{ amenity: 'cafe', name: cafe }] : []),
    ...(hasToilets ? [{ amenity: 'toilets' }] : []),
  ];
}

/** Spreads a settlement's amenities around its centre, each beside a road. */
function generateAmenities(settlement: Settlement, roadPoints: ValleyPoint[]): ValleyNode[] {
  return listAmenityTags(settlement).map((tags, index, { length: amenityCount }) => {
    const angle = (2 * Math.PI * (index + 0.25)) / amenityCount;
    const target = {
      x: settlement.x + AMENITY_DISTANCE_M * Math.sin(angle),
      y: settlement.y + AMENITY_DISTANCE_M * Math.cos(angle),
    };
    const { x, y } = least(roadPoints, (point) => getSeparationM(point, target))!;
    return { x, y: y + ROADSIDE_OFFSET_M, tags };
  });
}

/** Generates the settlements, their amenities and the station. */
export function generateSettlements(network: ValleyWay[]): ValleyNode[] {
  const roadPoints = network
    .filter(({ tags }) => tags.highway === 'residential' || tags.highway === 'unclassified')
    .flatMap((way) => way.points);
  return [
    ...SETTLEMENTS.map(({ x, y, place, name }) => ({ x, y, tags: { place, name } })),
    ...SETTLEMENTS.flatMap((settlement) => generateAmenities(settlement, roadPoints)),
    { x: STATION.x, y: STATION.y, tags: { railway: 'station', name: STATION.name } },
  ];
}
