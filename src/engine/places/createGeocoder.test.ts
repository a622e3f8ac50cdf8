import * as fc from 'fast-check';

import { BundleDataError } from '@/engine/bundle/BundleDataError';

import { createFixedGazetteer } from '../../../test/support/places/createFixedGazetteer';
import { createGeocoder } from './createGeocoder';

const EDALE = { lat: 53.368, lon: -1.816 };
const bundle = createFixedGazetteer();

const FRAGMENTS =
  'Hope|Newton|Edale|Derbyshire|France|the|in|near|,|(|car park|station|SK|123|7ZQ|54.4|N|constructor'.split(
    '|',
  );
const phrases = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 8 })
  .map((fragments) => fragments.join(' '));

describe('createGeocoder', () => {
  it('finds the position of a place', async () => {
    expect(await createGeocoder(bundle).find('Edale')).toEqual(EDALE);
  });

  it.each(['Zzyzxton', 'Paris'])('finds no position for "%s"', async (text) => {
    expect(await createGeocoder(bundle).find(text)).toBeNull();
  });

  it('lists the places of a kind within a distance, nearest first', async () => {
    const pubs = await createGeocoder(bundle).findNearest(EDALE, ['pub'], 12);
    expect(pubs.map(({ name }) => name)).toEqual([
      'The Old Nags Head',
      'Craven Arms',
      'Rose & Crown',
      'Red Lion Inn',
    ]);
  });

  it('reads nothing until the first call', () => {
    const readRange = jest.fn();
    createGeocoder({ ...bundle, readRange });
    expect(readRange).not.toHaveBeenCalled();
  });

  it('refuses over-long text without reading', async () => {
    const readRange = jest.fn();
    expect(await createGeocoder({ ...bundle, readRange }).find('Edale '.repeat(100))).toBeNull();
    expect(readRange).not.toHaveBeenCalled();
  });

  it('rejects with BundleDataError when a read fails, and succeeds on a retry', async () => {
    const readRange = jest.fn(bundle.readRange).mockRejectedValueOnce(new Error('EIO'));
    const geocoder = createGeocoder({ ...bundle, readRange });
    await expect(geocoder.find('Edale')).rejects.toThrow(BundleDataError);
    expect(await geocoder.find('Edale')).toEqual(EDALE);
  });

  it('returns a result for any text', async () => {
    const geocoder = createGeocoder(bundle);
    await fc.assert(
      fc.asyncProperty(fc.oneof(phrases, fc.string({ unit: 'binary' })), async (text) => {
        expect(await geocoder.search(text, { near: EDALE })).toHaveProperty('status');
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('gives the same result whatever the case and spacing', async () => {
    const geocoder = createGeocoder(bundle);
    await fc.assert(
      fc.asyncProperty(phrases, async (text) => {
        const variant = ` ${text.toUpperCase().replaceAll(' ', '  ')} `;
        expect(await geocoder.search(variant, { near: EDALE })).toEqual(
          await geocoder.search(text, { near: EDALE }),
        );
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
