import { AreaMaskBuilder, type AreaMask } from '../spatial/AreaMask';
import type { Zone } from './hazardZones';

export function createZoneMask(zones: Zone[]): AreaMask {
  const builder = new AreaMaskBuilder();
  for (const { line, bufferM } of zones) builder.addLine(line, bufferM);
  return builder.build();
}
