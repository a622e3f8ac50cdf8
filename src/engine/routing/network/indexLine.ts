import KDBush from 'kdbush';

import type { LatLonTuple } from '@/types/geo';

import type { Network } from './network';

/** A spatial index of the points of `line`, in the network's projection. */
export function indexLine({ projection }: Network, line: LatLonTuple[]): KDBush {
  const index = new KDBush(line.length);
  line.forEach((point) => index.add(projection.toX(point[1]), projection.toY(point[0])));
  return index.finish();
}
