import type { BundleManifest } from '@/types/bundle';

import type { SourceFiles } from '../sources/sourceFiles';

type Credit = BundleManifest['credits'][number];

const OSM_CREDIT: Credit = { title: 'Paths and places', text: '© OpenStreetMap contributors (ODbL).' };
const GEONAMES_CREDIT: Credit = { title: 'Place names', text: 'GeoNames (CC BY 4.0).' };
const TERRAIN_CREDIT: Credit = {
  title: 'Heights',
  text: 'Contains OS data © Crown copyright and database right (Open Government Licence).',
};
const POSTCODE_CREDIT: Credit = {
  title: 'Postcodes',
  text: 'Contains OS data © Crown copyright and database right; Royal Mail data © Royal Mail copyright and database right; Office for National Statistics (all under the Open Government Licence).',
};

const DICTIONARY_CREDIT: Credit = {
  title: 'English words',
  text: 'SCOWL, Copyright 2000-2016 by Kevin Atkinson. Permission to use, copy, modify, distribute and sell these word lists, the associated scripts, the output created from the scripts, and its documentation for any purpose is hereby granted without fee, provided that the above copyright notice appears in all copies and that both that copyright notice and this permission notice appear in supporting documentation. Kevin Atkinson makes no representations about the suitability of this array for any purpose. It is provided "as is" without express or implied warranty.',
};

export const SYNTHETIC_CREDITS: Credit[] = [
  { title: 'Paths and places', text: 'Everything on this map is made up. It shows no real place.' },
  DICTIONARY_CREDIT,
];

/** The licence requires this statement word for word. */
function createCouncilCredit(council: string, day: string, year: number): Credit {
  return {
    title: `Rights of way: ${council}`,
    text: `The data in this GeoJSON file has been obtained under licence from the council of ${council}. The Council's Definitive Map is the authoritative source of their rights of way. The details of the public rights of way network contained in the Council's data are for information only, and are an interpretation of the Definitive Map, not the Definitive Map itself, and should not be relied on for determining the position or alignment of any public right of way. For legal purposes, the Council's data does not replace their Definitive Map. And changes may have been made to the Definitive Map that are not included in their data. The authority's data contains Ordnance Survey data © Crown copyright and database right ${year}. Attempting to view this data with more detail than 1:10000 may produce an inaccurate rendering of the route of a public right of way. Data is also provided by www.rowmaps.com © www.rowmaps.com copyright and database right ${year}. This file is released with the Open Government Licence. The preceding attribution statements must be contained in any sub-licences of the Information that you grant, together with a requirement that any further sub-licences do the same. The date of this data is ${day} ${year}.`,
  };
}

/** The sources that the UK snapshot merges into its OSM file. */
const SNAPSHOT_CREDITS: Credit[] = [
  { title: 'Map data', text: '© OpenMapTiles (CC BY 4.0).' },
  { title: 'Pubs and cafés', text: 'Food Standards Agency (Open Government Licence).' },
  { title: 'Stations', text: 'David Wheatley and Trainline EU (ODbL).' },
  {
    title: 'Rights of way',
    text: 'Rights of way from the councils of Essex, Cheshire West and Chester, Wirral, and Bath and North East Somerset (Open Government Licence), partly through rowmaps.com. None of this is the Definitive Map.',
  },
  createCouncilCredit('Cheshire West and Chester', '21st April', 2025),
  createCouncilCredit('Wirral', '3rd October', 2024),
];

export function listCredits(sourceFiles: SourceFiles, includesSnapshot: boolean): Credit[] {
  return [
    OSM_CREDIT,
    ...(sourceFiles.terrain ? [TERRAIN_CREDIT] : []),
    ...(sourceFiles.postcodes ? [POSTCODE_CREDIT] : []),
    ...(sourceFiles.geonames || sourceFiles.worldCities ? [GEONAMES_CREDIT] : []),
    ...(includesSnapshot ? SNAPSHOT_CREDITS : []),
    DICTIONARY_CREDIT,
  ];
}
