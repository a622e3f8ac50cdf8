import type { Geocoder } from '@/types/places';

export const GEOCODER_TIMEOUT_MS = 8000;

export class GeocoderTimeoutError extends Error {
  override name = 'GeocoderTimeoutError';
}

function rejectOnTimeout<Result>(lookup: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new GeocoderTimeoutError(`No result within ${GEOCODER_TIMEOUT_MS} ms`)),
      GEOCODER_TIMEOUT_MS,
    );
    lookup.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Each call of the returned geocoder rejects with GeocoderTimeoutError after GEOCODER_TIMEOUT_MS. */
export function addGeocoderTimeout(geocoder: Geocoder): Geocoder {
  return {
    find: (...args) => rejectOnTimeout(geocoder.find(...args)),
    search: (...args) => rejectOnTimeout(geocoder.search(...args)),
    findNearest: (...args) => rejectOnTimeout(geocoder.findNearest(...args)),
    isInUk: (...args) => rejectOnTimeout(geocoder.isInUk(...args)),
    isDictionaryWord: (...args) => rejectOnTimeout(geocoder.isDictionaryWord(...args)),
  };
}
