import type { BundleReader } from '@/types/bundle';

import {
  createCouncilRow,
  createGeoNamesRow,
  createOsmFeature,
  createTestGazetteer,
} from './createTestGazetteer';

const SETTLEMENTS: [kind: string, name: string, lat: number, lon: number, council: string][] = [
  ['village', 'Edale', 53.368, -1.816, 'Derbyshire'],
  ['village', 'Castleton', 53.343, -1.775, 'Derbyshire'],
  ['village', 'Hope', 53.349, -1.744, 'Derbyshire'],
  ['village', 'Hope', 53.117, -3.033, 'County of Flintshire'],
  ['village', 'Litton', 53.274, -1.755, 'Derbyshire'],
  ['village', 'Thorpe', 53.049, -1.768, 'Derbyshire'],
  ['town', 'Bakewell', 53.215, -1.676, 'Derbyshire'],
  ['village', 'Ilam', 53.056, -1.8, 'Staffordshire'],
  ['hamlet', 'Paris', 53.563, -1.766, 'Kirklees'],
  ['hamlet', 'Work', 53.6, -1.7, 'Kirklees'],
  ['town', 'Newport', 52.769, -2.378, 'Telford and Wrekin'],
  ['city', 'Newport', 51.588, -2.998, 'Newport'],
  ['town', "Bishop's Castle", 52.494, -2.998, 'Shropshire'],
  ['town', 'Craven Arms', 52.44, -2.836, 'Shropshire'],
  ['town', 'Clitheroe', 53.872, -2.391, 'Lancashire'],
  ['village', 'Newton', 53.949, -2.463, 'Lancashire'],
  ['town', 'Kirkham', 53.782, -2.872, 'Lancashire'],
  ['village', 'Newton', 53.77, -2.84, 'Lancashire'],
  ['town', 'Ambleside', 54.432, -2.963, 'Cumbria'],
  ['town', 'Kendal', 54.329, -2.747, 'Cumbria'],
  ['village', 'Grasmere', 54.459, -3.024, 'Cumbria'],
  ['town', 'Richmond', 54.404, -1.734, 'North Yorkshire'],
  ['town', 'Richmond', 51.461, -0.303, 'Greater London'],
  ['town', 'St Ives', 50.215, -5.48, 'Cornwall'],
  ['town', 'Stow-on-the-Wold', 51.93, -1.723, 'Gloucestershire'],
  ['village', 'Betws-y-Coed', 53.093, -3.804, 'Conwy'],
  ['town', 'Boston', 52.977, -0.024, 'Lincolnshire'],
  ['village', 'New York', 53.079, -0.14, 'Lincolnshire'],
];
const WELSH_COUNCILS = ['County of Flintshire', 'Newport', 'Conwy'];

const FEATURES: Parameters<typeof createOsmFeature>[] = [
  ['natural=peak', 'Mam Tor', 53.3492, -1.8096],
  ['natural=peak', 'Yr Wyddfa', 53.0685, -4.0762],
  ['natural=peak', 'Cat Bells', 54.568, -3.171],
  ['natural=peak', 'Sgùrr Mòr', 57.698, -5.016],
  ['natural=water', 'Grasmere', 54.45, -3.022],
  ['natural=water', 'Ladybower Reservoir', 53.384, -1.724],
  ['railway=station', 'Edale', 53.365, -1.817],
  ['railway=station', 'Hope (Derbyshire)', 53.346, -1.73],
  ['amenity=pub', 'The Old Nags Head', 53.371, -1.817],
  ['amenity=pub', 'Red Lion Inn', 53.274, -1.756],
  ['amenity=pub', 'The Red Lion', 53.2135, -1.675],
  ['amenity=pub', 'Craven Arms', 53.3431, -1.776],
  ['amenity=pub', 'Rose & Crown', 53.3491, -1.745],
  ['amenity=cafe', 'Relax', 53.3432, -1.774],
  ['amenity=parking', '', 53.3435, -1.778],
  ['amenity=parking', 'Mam Nick', 53.3454, -1.8155],
];

const WORLD_CITIES: [name: string, population: number][] = [
  ['Boston', 675_000],
  ['Ilam', 194_000],
  ['Kendall', 80_000],
  ['Lyon', 522_000],
];

const DICTIONARY = ['bishop', 'castle', 'home', 'hope', 'relax', 'rope', 'with', 'work'];

/** A few dozen real places, chosen for their namesakes and spellings. */
export function createFixedGazetteer(): BundleReader {
  const councils = [...new Set(SETTLEMENTS.map(([, , , , council]) => council))];
  return createTestGazetteer({
    osmFeatures: [
      ...SETTLEMENTS.map(([kind, name, lat, lon]) => createOsmFeature(`place=${kind}`, name, lat, lon)),
      ...FEATURES.map((feature) => createOsmFeature(...feature)),
    ],
    geoNamesRows: [
      ...councils.map((council) =>
        createCouncilRow(council, WELSH_COUNCILS.includes(council) ? 'WLS' : 'ENG'),
      ),
      ...SETTLEMENTS.map(([, name, lat, lon, councilCode]) =>
        createGeoNamesRow(name, lat, lon, { councilCode }),
      ),
    ],
    worldCities: WORLD_CITIES.map(([name, population]) =>
      createGeoNamesRow(name, 0, 0, { countryCode: 'XX', population }),
    ),
    postcodes: new Map([
      ['S33 7', ['ZPZQ', [41_230, 10], [38_560, -30]]],
      ['S33', ['', [41_720], [38_330]]],
    ]),
    dictionary: new Set(DICTIONARY),
  });
}
