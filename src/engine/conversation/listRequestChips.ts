import type { RequestChip } from '@/types/chat';
import type { RouteRequest } from '@/types/route';
import type { Units } from '@/types/settings';

import { listConstraints } from './listConstraints';

/** A removable chip's `key` is the key of a `remove_constraint` input. */
export function listRequestChips(request: RouteRequest, units: Units): RequestChip[] {
  return listConstraints(request, units).map((constraint) => ({
    key: constraint.key,
    label: constraint.label,
    isRemovable: constraint.removal !== null,
  }));
}
