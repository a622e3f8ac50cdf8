/** Metres from the centre of the valley: `x` runs east along the river, `y` north from the river. */
export interface ValleyPoint {
  x: number;
  y: number;
}

export const COUNTIES = [
  { code: 'X1', name: 'Wendleshire', x: 0, y: 5000 },
  { code: 'X2', name: 'Marlowshire', x: 0, y: -5000 },
];

export interface Settlement extends ValleyPoint {
  name: string;
  place: 'town' | 'village';
  pubs: string[];
  cafe?: string;
  hasToilets?: boolean;
}

export const SETTLEMENT_RADIUS_M = { town: 520, village: 270 };

// prettier-ignore
export const SETTLEMENTS: Settlement[] = [
  { name: 'Fernthwaite', place: 'village', x: -600, y: 420, pubs: ['The Drovers Rest'], cafe: 'Bramble Tea Room', hasToilets: true },
  { name: 'Wendlebridge', place: 'town', x: 4300, y: -640, pubs: ['The Packhorse', 'The Red Lion'], cafe: 'The Old Mill Café', hasToilets: true },
  { name: 'Herongarth', place: 'village', x: -4500, y: -520, pubs: ['The Ferryman'], cafe: 'Boathouse Café', hasToilets: true },
  { name: 'Ollerthorpe', place: 'village', x: -8000, y: 640, pubs: ['The Curlew Inn'] },
  { name: 'Sedgewath', place: 'village', x: 7900, y: 520, pubs: ['The Otter'] },
  { name: 'Rowanby', place: 'village', x: -4700, y: 4900, pubs: ['The Shepherd’s Crook'], cafe: 'The Hayloft' },
  { name: 'Elderscale', place: 'village', x: 1300, y: 5600, pubs: ['The Red Lion'] },
  { name: 'Thistlecote', place: 'village', x: 500, y: -4300, pubs: ['The Hare and Lantern'], cafe: 'The Copper Kettle' },
  { name: 'Yarrowden', place: 'village', x: 6200, y: -5800, pubs: [] },
  { name: 'Kirkhazel', place: 'village', x: 6400, y: 4700, pubs: ['The Three Stiles'] },
  { name: 'Kirkhazel', place: 'village', x: -5600, y: -5400, pubs: ['The Woolpack'] },
];

/** `riseM` is the height added to the surrounding moor. */
export const HILLS = [
  { name: 'Merlin Pike', x: -1900, y: 2900, riseM: 250, radiusM: 1250 },
  { name: 'Great Ammer', x: -1700, y: 7300, riseM: 310, radiusM: 1600 },
  { name: 'Bilberry Nab', x: 3700, y: 3100, riseM: 170, radiusM: 1100 },
  { name: 'Ouzel Fell', x: -7500, y: 4300, riseM: 280, radiusM: 1500 },
  { name: 'Wendle Beacon', x: -2400, y: -2900, riseM: 200, radiusM: 1200 },
  { name: 'Pipit Howe', x: 3400, y: -4800, riseM: 150, radiusM: 1100 },
  { name: 'Hoarstone Tor', x: -7700, y: -3000, riseM: 230, radiusM: 1300 },
  { name: 'Linnet Crag', x: -2300, y: -7600, riseM: 190, radiusM: 1300 },
];

export const VIEWPOINTS = [
  { name: 'Pedlar’s Seat', x: 200, y: 1900 },
  { name: 'Kestrel Rocks', x: -6000, y: 1800 },
  { name: 'Abbot’s Lookout', x: 2500, y: -2200 },
];

export const NAMED_WOODS = [
  { name: 'Foxglove Wood', x: -1900, y: 1050, radiusM: 900 },
  { name: 'Charcoal Wood', x: 1500, y: -1300, radiusM: 800 },
  { name: 'Dormouse Wood', x: -6200, y: -1150, radiusM: 800 },
  { name: 'Wendle Forest', x: 7800, y: -3000, radiusM: 950 },
];

/** Each joins the river at `mouthX` and rises at `sourceY`; `slant` is its eastward drift per metre. */
export const STREAMS = [
  { name: 'Oller Beck', mouthX: -8700, sourceY: 5200, slant: -0.15 },
  { name: 'Rowan Beck', mouthX: -3600, sourceY: 8600, slant: -0.16 },
  { name: 'Elder Beck', mouthX: 700, sourceY: 9000, slant: 0.16 },
  { name: 'Hazel Gill', mouthX: 5300, sourceY: 8200, slant: 0.15 },
  { name: 'Otter Sike', mouthX: 8900, sourceY: 5000, slant: 0.05 },
  { name: 'Heron Beck', mouthX: -3900, sourceY: -8800, slant: -0.24 },
  { name: 'Thistle Beck', mouthX: -300, sourceY: -8400, slant: 0.1 },
  { name: 'Yarrow Brook', mouthX: 5700, sourceY: -9000, slant: 0.03 },
];

export const RIVER_NAME = 'River Wendle';
export const LAKE = { name: 'Heron Water', x: -6200, halfLengthM: 1300, halfWidthM: 330 };
export const STATION = { name: 'Wendlebridge', x: 4400, y: -900 };

/** Paths and places lie within this distance of the centre on both axes. */
export const VALLEY_HALF_WIDTH_M = 10_000;
