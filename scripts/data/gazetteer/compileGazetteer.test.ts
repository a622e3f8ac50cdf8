import { createGeocoder } from '@/engine/places/createGeocoder';

import {
  createCouncilRow,
  createGeoNamesRow,
  createOsmFeature,
  createTestGazetteer,
} from '../../../test/support/places/createTestGazetteer';

const ORIGIN = { lat: 54, lon: -2 };

function searchSources(sources, text) {
  return createGeocoder(createTestGazetteer(sources)).search(text, { near: null });
}

function listCarParks(osmFeatures) {
  return createGeocoder(createTestGazetteer({ osmFeatures })).findNearest(ORIGIN, ['car_park'], 5);
}

describe('compileGazetteer', () => {
  it('gives a place in both sources OSM’s position and GeoNames’ other names', async () => {
    const sources = {
      osmFeatures: [createOsmFeature('place=town', 'Brecon', 51.947, -3.391)],
      geoNamesRows: [createGeoNamesRow('Brecon', 51.955, -3.4, { alternateNames: ['Aberhonddu'] })],
    };
    expect(await searchSources(sources, 'Aberhonddu')).toMatchObject({
      place: { name: 'Brecon', lat: 51.947, lon: -3.391 },
    });
  });

  it('sizes a place that only GeoNames has by its population', async () => {
    const geoNamesRows = [createGeoNamesRow('Romsey', 50.989, -1.5, { population: 17_000 })];
    expect(await searchSources({ geoNamesRows }, 'Romsey')).toMatchObject({ place: { kind: 'town' } });
  });

  it('gives a place the county of its nearest neighbour’s council', async () => {
    const council = 'Metropolitan Borough of Wirral';
    const sources = {
      osmFeatures: [createOsmFeature('natural=peak', 'Thurstaston Hill', 53.353, -3.137)],
      geoNamesRows: [
        createCouncilRow(council),
        createGeoNamesRow('Irby', 53.352, -3.118, { councilCode: council }),
      ],
    };
    expect(await searchSources(sources, 'Thurstaston Hill')).toMatchObject({
      place: { county: 'Merseyside' },
    });
  });

  it.each(['Cardigan', 'Aberteifi', 'Teifiside'])(
    'indexes "%s" from a bilingual name and its tags',
    async (text) => {
      const osmFeatures = [
        createOsmFeature('place=town', 'Cardigan / Aberteifi', 52.083, -4.66, { alt_name: 'Teifiside' }),
      ];
      expect(await searchSources({ osmFeatures }, text)).toMatchObject({ place: { label: 'Cardigan' } });
    },
  );

  it('merges a summit with the viewpoint on it', async () => {
    const osmFeatures = ['tourism=viewpoint', 'natural=peak'].map((tag) =>
      createOsmFeature(tag, 'Orrest Head', 54.386, -2.904),
    );
    expect(await searchSources({ osmFeatures }, 'Orrest Head')).toMatchObject({
      place: { kind: 'hill', label: 'Orrest Head' },
    });
  });

  it('labels namesakes by grid reference when nothing else tells them apart', async () => {
    const osmFeatures = [54, 55].map((lat) => createOsmFeature('natural=peak', 'Black Hill', lat, -2.1));
    const { candidates } = await searchSources({ osmFeatures }, 'Black Hill');
    expect(candidates.map(({ label }) => label)).toEqual([
      'Black Hill (SD 935 560)',
      'Black Hill (NY 937 672)',
    ]);
  });

  it('adds no real landmark to sources that do not cover the country', async () => {
    const osmFeatures = [createOsmFeature('place=village', 'Fernthwaite', 54.07, -2.16)];
    expect(await searchSources({ osmFeatures }, 'Malham Cove')).toEqual({ status: 'not_found' });
  });

  it('puts a settlement beyond the outline outside the UK', async () => {
    const osmFeatures = [createOsmFeature('place=village', 'Blacklion', 54.29, -7.88)];
    expect(await searchSources({ osmFeatures }, 'Blacklion')).toEqual({ status: 'outside_uk' });
  });

  it('keeps one of several adjacent unnamed car parks', async () => {
    const bays = [54, 54.0003, 54.0006].map((lat) => createOsmFeature('amenity=parking', '', lat, -2));
    expect(await listCarParks(bays)).toHaveLength(1);
  });

  it.each([
    ['', { access: 'private' }],
    ['Staff Parking', {}],
    ['The Buck Car Park', {}],
  ])('omits the restricted car park "%s" %j', async (name, tags) => {
    const pub = createOsmFeature('amenity=pub', 'The Buck', 54, -2);
    expect(await listCarParks([pub, createOsmFeature('amenity=parking', name, 54, -2, tags)])).toEqual([]);
  });
});
