import type { NamedPoint } from '@/types/geo';

import { convertValleyToLatLon } from './valleyGeometry';
import { SETTLEMENTS } from './valleyLayout';

/** The settlements whose names are unique in the valley. This module is safe to import in a browser. */
export const VALLEY_PLACES: NamedPoint[] = SETTLEMENTS.filter(
  ({ name }) => SETTLEMENTS.filter((other) => other.name === name).length === 1,
).map((settlement) => ({ name: settlement.name, ...convertValleyToLatLon(settlement) }));

/** A village with a pub, a café and a car park. */
export const VALLEY_DEFAULT_POSITION: NamedPoint = VALLEY_PLACES[0];
