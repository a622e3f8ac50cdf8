import { DataBuildError } from '../DataBuildError';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';

export const PUBLISHER_ORIGINS = {
  geofabrik: 'https://download.geofabrik.de',
  ordnanceSurvey: 'https://api.os.uk',
  geonames: 'https://download.geonames.org',
};

export type PublisherOrigins = typeof PUBLISHER_ORIGINS;

export interface Download {
  url: string;
  fileName: string;
}

/** Geofabrik's parent directory of each region that is not an English county. */
const DIRECTORY_BY_REGION = new Map([
  ['united-kingdom', 'europe'],
  ['england', 'europe/united-kingdom'],
  ['scotland', 'europe/united-kingdom'],
  ['wales', 'europe/united-kingdom'],
]);
const COUNTY_DIRECTORY = 'europe/united-kingdom/england';

/** Accepts a region as people write it: "UK", "Wales", "North Yorkshire", "england/derbyshire". */
export function getRegionDownload(region: string, origins: PublisherOrigins): Download {
  const slug = region
    .trim()
    .toLowerCase()
    .replace(/[\s_]+/g, '-')
    .replace(/^([a-z-]+\/)+/, '')
    .replace(/^uk$/, 'united-kingdom');
  if (!/^[a-z]+(-[a-z]+)*$/.test(slug)) {
    throw new DataBuildError(
      `"${region}" is not a region. Use united-kingdom, england, scotland, wales or an English county.`,
    );
  }
  const fileName = `${slug}-latest.osm.pbf`;
  return {
    url: `${origins.geofabrik}/${DIRECTORY_BY_REGION.get(slug) ?? COUNTY_DIRECTORY}/${fileName}`,
    fileName,
  };
}

/** The sources that are published only for the whole country. */
export function listNationalDownloads({ ordnanceSurvey, geonames }: PublisherOrigins): Download[] {
  const productsUrl = `${ordnanceSurvey}/downloads/v1/products`;
  return [
    {
      url: `${productsUrl}/Terrain50/downloads?area=GB&format=ASCII+Grid+and+GML+%28Grid%29&redirect`,
      fileName: SOURCE_FILE_NAMES.terrain,
    },
    {
      url: `${productsUrl}/CodePointOpen/downloads?area=GB&format=CSV&redirect`,
      fileName: SOURCE_FILE_NAMES.postcodes,
    },
    ...[SOURCE_FILE_NAMES.geonames, SOURCE_FILE_NAMES.worldCities].map((fileName) => ({
      url: `${geonames}/export/dump/${fileName}`,
      fileName,
    })),
  ];
}
