import type { Zone } from '@/engine/places/hazardZones';

import { AreaMaskBuilder, type AreaMask } from '../spatial/AreaMask';

export function createZoneMask(zones: Zone[]): AreaMask {
  const builder = new AreaMaskBuilder();
  for (const { line, bufferM } of zones) builder.addLine(line, bufferM);
  return builder.build();
}
