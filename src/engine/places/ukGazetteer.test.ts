import { getDistanceM, offsetPosition } from '@/engine/geo/measure';

import { REGIONS } from '../../../scripts/data/gazetteer/reference/regions';
import { describeWithUkData, openUkBundle } from '../../../test/support/bundles';
import { describeResult } from '../../../test/support/places/describeResult';
import { NAME_TYPOS, NAME_VARIANTS } from '../../../test/support/places/nameMutations';
import { samplePlaces } from '../../../test/support/places/samplePlaces';
import { createGeocoder } from './createGeocoder';
import { listResultPlaces } from './searchResults';

const EDALE = { lat: 53.368, lon: -1.816 };
const BANCHORY = { lat: 57.051, lon: -2.505 };

describeWithUkData('the UK gazetteer', () => {
  let geocoder;
  let places;
  let starts;

  beforeAll(async () => {
    geocoder = createGeocoder(openUkBundle());
    places = await samplePlaces(openUkBundle(), 40, 1);
    starts = places
      .filter(({ kind, name }) => ['town', 'village'].includes(kind) && name.length > 5)
      .slice(0, 100);
  });

  /** Searches from 15 km away, and returns the texts whose results omit their place. */
  async function listMissedTexts(mutateName) {
    const missedTexts = [];
    for (const [index, place] of starts.entries()) {
      const text = mutateName(place.name, index);
      const result = await geocoder.search(text, { near: offsetPosition(place, index * 37, 15_000) });
      if (!listResultPlaces(result).some((other) => getDistanceM(place, other) < 3000))
        missedTexts.push(text);
    }
    return missedTexts;
  }

  it('resolves every label back to its own place', async () => {
    expect(places.length).toBeGreaterThan(1000);
    for (const place of places) {
      expect(await geocoder.search(place.label, { near: EDALE, exactOnly: true })).toMatchObject({ place });
    }
  });

  it('puts Whernside at its summit, although GeoNames does not', async () => {
    const { place } = await geocoder.search('Whernside', { near: EDALE });
    expect(getDistanceM(place, { lat: 54.2275, lon: -2.4026 })).toBeLessThan(100);
  });

  it.each(Object.entries(NAME_VARIANTS))('finds every name written with %s', async (_name, mutateName) => {
    expect(await listMissedTexts(mutateName)).toEqual([]);
  });

  it.each(Object.entries(NAME_TYPOS))('finds nine in ten names with %s', async (_name, mutateName) => {
    expect((await listMissedTexts(mutateName)).length / starts.length).toBeLessThanOrEqual(0.1);
  });

  it('resolves every walking area to its base', async () => {
    for (const [joinedNames, base] of REGIONS) {
      const [name] = joinedNames.split('|');
      expect(describeResult(await geocoder.search(name, { near: null }))).toBe(`${name} (${base})`);
    }
  });

  it.each([
    ['Castleton', 'Castleton, Derbyshire'],
    ['Newcastle', 'Newcastle upon Tyne, Tyne and Wear'],
    ['Hull', 'Hull, East Yorkshire'],
    ['Abertawe', 'Swansea, Wales'],
    ['An Gearasdan', 'Fort William, Highland'],
    ['Edinborough', 'Edinburgh, Scotland'],
    ['Conniston', 'Coniston, Cumbria'],
    ['Bangor, Co. Down', 'Bangor, County Down'],
    ['Bolton, Lancs', 'Bolton, Greater Manchester'],
    ['Pen y Fan', 'Pen y Fan, Powys'],
    ['the Roaches', 'The Roaches, Staffordshire'],
    ['Stanage Edge', 'Stanage Edge, Derbyshire'],
    ['Hathersage station', 'Hathersage station, Derbyshire'],
    ['Douglas', 'outside_uk'],
    ['the coast', 'not_found'],
    ['shorter', 'not_found'],
  ])('resolves "%s" to %s', async (text, expected) => {
    expect(describeResult(await geocoder.search(text, { near: null }))).toBe(expected);
  });

  it('breaks a tie between namesakes in favour of the clearly nearer one', async () => {
    const result = await geocoder.search('Alford', { near: BANCHORY });
    expect(describeResult(result)).toBe('Alford, Aberdeenshire');
  });

  it('reports Newton as ambiguous', async () => {
    expect((await geocoder.search('Newton', { near: null })).status).toBe('ambiguous');
  });

  it.each([
    ['Strabane', 54.827, -7.463, true],
    ['Lifford, across the river', 54.834, -7.482, false],
    ['the Isle of Man', 54.15, -4.48, false],
    ['Jersey', 49.19, -2.11, false],
    ['Calais', 50.95, 1.85, false],
    ['Unst', 60.76, -0.87, true],
    ['the Isles of Scilly', 49.914, -6.315, true],
    ['St Kilda', 57.812, -8.57, true],
  ])('knows whether %s is in the UK', async (_name, lat, lon, expected) => {
    expect(await geocoder.isInUk({ lat, lon })).toBe(expected);
  });

  it('reads under 200 kB to correct a typo from cold', async () => {
    const bundle = openUkBundle();
    const readRange = jest.fn(bundle.readRange);
    await createGeocoder({ ...bundle, readRange }).search('Amblside', { near: null });
    expect(readRange.mock.calls.reduce((sum, [, , length]) => sum + length, 0)).toBeLessThan(200_000);
  });
});
