import { VALLEY_PLACES } from './valleyPlaces';

export const SYNTHETIC_DATA_NOTICE =
  `No UK data was found, so this valley is made up. Its places include ${VALLEY_PLACES.map((place) => place.name).join(', ')}. ` +
  'For real paths, run “npm run data -- --download derbyshire” and start again.';
