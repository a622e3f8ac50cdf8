import { describeSources } from './describeSources';

const ALL_FILES = {
  osm: ['uk.osm.pbf'],
  terrain: 'terrain.zip',
  geonames: 'GB.zip',
  worldCities: 'cities.zip',
  postcodes: 'postcodes.zip',
};
const SNAPSHOT_HEADER = { writingProgram: 'tiles-to-osm', replicationUrl: '' };

function createGeofabrikHeader(regionPath: string) {
  return {
    writingProgram: 'osmium/1.16.0',
    replicationUrl: `https://download.geofabrik.de/europe/${regionPath}-updates`,
  };
}

describe('coverage', () => {
  it("is national for the publishers' full files", () => {
    expect(describeSources(ALL_FILES, [createGeofabrikHeader('united-kingdom')]).coverage).toBe('national');
  });

  it('is partial when a national file is missing', () => {
    expect(
      describeSources({ ...ALL_FILES, terrain: undefined }, [createGeofabrikHeader('united-kingdom')])
        .coverage,
    ).toBe('partial');
  });

  it.each([
    ['a regional extract', createGeofabrikHeader('united-kingdom/wales')],
    ['the snapshot', SNAPSHOT_HEADER],
  ])('is partial for %s', (_, header) => {
    expect(describeSources(ALL_FILES, [header]).coverage).toBe('partial');
  });
});

it('refuses to combine the snapshot with another extract', () => {
  expect(() =>
    describeSources(ALL_FILES, [SNAPSHOT_HEADER, createGeofabrikHeader('united-kingdom/wales')]),
  ).toThrow(/cannot be combined/);
});

describe('the credits', () => {
  it('omit the sources that are absent', () => {
    const { credits } = describeSources({ osm: ALL_FILES.osm }, [createGeofabrikHeader('united-kingdom')]);
    expect(credits.map(({ title }) => title)).toEqual(['Paths and places', 'English words']);
  });

  it('name the councils only for the snapshot', () => {
    const creditTexts = [SNAPSHOT_HEADER, createGeofabrikHeader('united-kingdom')].map((header) =>
      JSON.stringify(describeSources(ALL_FILES, [header]).credits),
    );
    expect(creditTexts.map((text) => text.includes('council of Wirral'))).toEqual([true, false]);
  });
});
