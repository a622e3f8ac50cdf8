import { createFixedGazetteer } from '../../../test/support/places/createFixedGazetteer';
import { describeResult } from '../../../test/support/places/describeResult';
import { createGeocoder } from './createGeocoder';

const EDALE = { lat: 53.368, lon: -1.816 };
const geocoder = createGeocoder(createFixedGazetteer());

async function resolveText(text, query = {}) {
  return describeResult(await geocoder.search(text, { near: EDALE, ...query }));
}

describe('names as typed', () => {
  it.each([
    ['  EDALE!! ', 'Edale, Derbyshire'],
    ['bishop’s castle', "Bishop's Castle, Shropshire"],
    ['Bishops Castle', "Bishop's Castle, Shropshire"],
    ['betws y coed', 'Betws-y-Coed, Conwy'],
    ['Saint Ives', 'St Ives, Cornwall'],
    ['St.Ives', 'St Ives, Cornwall'],
    ['Catbells', 'Cat Bells, Cumbria'],
    ['Sgurr Mor', 'Sgùrr Mòr'],
    ['Snowdon', 'Yr Wyddfa, Conwy'],
    ['Stow', 'Stow-on-the-Wold, Gloucestershire'],
    ['Ladybower', 'Ladybower Reservoir, Derbyshire'],
    ['the Rose and Crown Hotel', 'Rose & Crown, Hope, Derbyshire'],
    ['the Nag’s Head', 'The Old Nags Head, Edale, Derbyshire'],
    ['Edale village', 'Edale, Derbyshire'],
    ['the centre of Bakewell', 'Bakewell, Derbyshire'],
    ['Edale church', 'Edale, Derbyshire'],
    ['Lake Grasmere', 'Grasmere (lake), Cumbria'],
    ['the top of Mam Tor', 'Mam Tor, Derbyshire'],
    ['the Lakes', 'Lake District (Ambleside)'],
    ['Cumbria', 'Cumbria (Ambleside)'],
  ])('reads "%s" as %s without correcting it', async (text, expected) => {
    expect(await resolveText(text, { exactOnly: true })).toBe(expected);
  });
});

describe('typos', () => {
  it.each([
    ['Amblside', 'Ambleside, Cumbria'],
    ['Bkaewell', 'Bakewell, Derbyshire'],
    ['Vakewell', 'Bakewell, Derbyshire'],
    ['Kednal', 'Kendal, Cumbria'],
    ['Ambelsside', 'Ambleside, Cumbria'],
    ['Bishop Castle', "Bishop's Castle, Shropshire"],
    ['Newprot, Shropshire', 'Newport, Shropshire'],
    ['Newport Shropshrie', 'Newport, Shropshire'],
    ['the pub in Edael', 'The Old Nags Head, Edale, Derbyshire'],
  ])('corrects "%s" to %s and says so', async (text, label) => {
    expect(await geocoder.search(text, { near: EDALE })).toMatchObject({
      place: { label },
      isSpellingCorrected: true,
    });
  });

  it('prefers a typo of a town to the exact name of a minor place abroad', async () => {
    expect(await resolveText('Kendall')).toBe('Kendal, Cumbria');
  });

  it('does not make two edits that include the first letter', async () => {
    expect(await resolveText('Vrkewell')).toBe('not_found');
  });

  it('corrects nothing when exactOnly is set', async () => {
    expect(await resolveText('Amblside', { exactOnly: true })).toBe('not_found');
  });

  it.each(['Zzyzxton', 'rope', 'home', 'work', 'relax', '', '🥾'])(
    'finds no place for "%s"',
    async (text) => {
      expect(await resolveText(text)).toBe('not_found');
    },
  );
});

describe('qualifiers', () => {
  it.each([
    ['Newport Shropshire', 'Newport, Shropshire'],
    ['Newport (Telford and Wrekin)', 'Newport, Shropshire'],
    ['Hope, Wales', 'Hope, Flintshire'],
    ['Richmond, N Yorks', 'Richmond, North Yorkshire'],
    ['Newton nr Clitheroe', 'Newton near Clitheroe, Lancashire'],
    ['Newton, Kirkham', 'Newton near Kirkham, Lancashire'],
    ['Hope in the Peak District', 'Hope, Derbyshire'],
    ['Hope, Derbyshire, England, UK', 'Hope, Derbyshire'],
    ['the Red Lion in Litton', 'Red Lion Inn, Litton, Derbyshire'],
    ['Red Lion pub Bakewell', 'The Red Lion, Bakewell, Derbyshire'],
  ])('narrows "%s" to %s', async (text, expected) => {
    expect(await resolveText(text, { near: null })).toBe(expected);
  });

  it('accepts the county next door for a village on the border', async () => {
    expect(await resolveText('Ilam, Derbyshire')).toBe('Ilam, Staffordshire');
  });

  it('finds nothing in a county that has no such place', async () => {
    expect(await resolveText('Edale, Cornwall')).toBe('not_found');
  });

  it.each(['Castleton via Mam Tor', 'Castleton, Hope', 'Bakewell pub', 'Edale with Kerry'])(
    'does not read "%s" as one place',
    async (text) => {
      expect(await resolveText(text)).toBe('not_found');
    },
  );
});

describe('namesakes', () => {
  it('takes the clearly nearest and offers the other', async () => {
    expect(await geocoder.search('Hope', { near: EDALE })).toMatchObject({
      place: { county: 'Derbyshire' },
      alternatives: [{ county: 'Flintshire' }],
    });
  });

  it('takes the clearly best known when there is no position', async () => {
    expect(await resolveText('Newport', { near: null })).toBe('Newport, Wales');
  });

  it('takes the town that the walker is in over a distant city', async () => {
    expect(await resolveText('Newport', { near: { lat: 52.77, lon: -2.38 } })).toBe('Newport, Shropshire');
  });

  it('reports an ambiguous name with labels that tell the candidates apart', async () => {
    expect(await resolveText('Newton')).toEqual([
      'Newton near Clitheroe, Lancashire',
      'Newton near Kirkham, Lancashire',
    ]);
  });

  it('takes a distant town over a nearby pub', async () => {
    expect(await resolveText('Craven Arms')).toBe('Craven Arms, Shropshire');
  });

  it.each(['Craven Arms pub', 'the Craven Arms'])('takes the nearby pub for "%s"', async (text) => {
    expect(await resolveText(text)).toBe('Craven Arms, Castleton, Derbyshire');
  });

  it('does not offer a village’s own lake as an alternative', async () => {
    expect(await geocoder.search('Grasmere', { near: null })).toMatchObject({
      place: { kind: 'village' },
      alternatives: [],
    });
  });

  it('keeps to the kinds in the query', async () => {
    expect(await resolveText('Grasmere', { kinds: ['water'] })).toBe('Grasmere (lake), Cumbria');
  });

  it('keeps within maxDistanceKm', async () => {
    expect(await resolveText('Grasmere', { maxDistanceKm: 25 })).toBe('not_found');
  });
});

describe('places abroad', () => {
  it.each([
    'Paris',
    'Pariss',
    'New York',
    'Lyon',
    'France',
    'Boston, USA',
    'the Isle of Man',
    'Sulby, Isle of Man',
    'Jersey',
    'Killarney',
    'Co. Kerry',
  ])('puts "%s" outside the UK', async (text) => {
    expect(await resolveText(text)).toBe('outside_uk');
  });

  it.each([
    ['Boston', 'Boston, Lincolnshire'],
    ['Ilam', 'Ilam, Staffordshire'],
    ['Paris, West Yorkshire', 'Paris, West Yorkshire'],
    ['Paris, Yorkshire', 'Paris, West Yorkshire'],
  ])('takes "%s" for %s', async (text, expected) => {
    expect(await resolveText(text)).toBe(expected);
  });
});

describe('places described by kind', () => {
  it.each([
    ['the station', 'Edale station, Derbyshire'],
    ['the nearest car park', 'Mam Nick car park, Edale, Derbyshire'],
    ['a pub', 'The Old Nags Head, Edale, Derbyshire'],
    ['the lake', 'Ladybower Reservoir, Derbyshire'],
    ['the next village', 'Castleton, Derbyshire'],
    ['Hope railway station', 'Hope station, Derbyshire'],
    ['the car park in Castleton', 'Castleton car park (SK 148 829)'],
    ['Castleton car park (SK 148 829)', 'Castleton car park (SK 148 829)'],
    ['Mam Tor car park', 'Mam Nick car park, Edale, Derbyshire'],
  ])('resolves "%s" to %s', async (text, expected) => {
    expect(await resolveText(text, { exactOnly: true })).toBe(expected);
  });

  it('falls back to the place itself where no car park is mapped', async () => {
    expect(await geocoder.search('the car park in Kendal', { near: EDALE })).toMatchObject({
      place: { label: 'Kendal, Cumbria' },
      missingKind: 'car_park',
    });
  });

  it('needs a position to find the nearest of a kind', async () => {
    expect(await resolveText('the station', { near: null })).toBe('not_found');
  });
});

describe('positions', () => {
  it.each([
    ['s337zq', 'S33 7ZQ'],
    ['postcode S33  7ZQ.', 'S33 7ZQ'],
    ['1 Station Road, Edale, S33 7ZQ', 'S33 7ZQ'],
    ['S33', 'S33'],
    ['S33 7AA', 'not_found'],
    ['IM1 1AA', 'outside_uk'],
    ['grid ref sk123853', 'SK 123 853'],
    ['(54.459, -3.024)', '54.4590, -3.0240'],
    ['48.85, 2.35', 'outside_uk'],
  ])('resolves "%s" to %s', async (text, expected) => {
    expect(await resolveText(text)).toBe(expected);
  });
});
