import { formatMegabytes } from '@/engine/format/formatMegabytes';
import { MAX_PACK_BYTES } from '@/engine/tiles/packRules';
import type { PackErrorCode } from '@/types/offline';

export const PACK_ERROR_TEXT: Record<PackErrorCode, string> = {
  network: 'Couldn’t reach the map service. Check your connection and retry.',
  rate_limited: 'The map service is busy and has asked us to wait. Retry a little later.',
  refused: 'The map service wouldn’t send part of this map. Retry a little later.',
  invalid_image:
    'The map service sent something that isn’t a map. If this Wi-Fi needs a sign-in, do that and retry.',
  placeholder: 'The map service is sending blank squares instead of the map. Retry a little later.',
  storage: 'There isn’t room on this phone to save the map. Free some space and retry.',
  too_large: `This map is over the ${formatMegabytes(MAX_PACK_BYTES)} limit. Please shorten the route.`,
  damaged: 'Part of this map is missing from the phone. Repair it before you set off.',
};

export class PackError extends Error {
  override name = 'PackError';
  readonly code: PackErrorCode;

  constructor(code: PackErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
