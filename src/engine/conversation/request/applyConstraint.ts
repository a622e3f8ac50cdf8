import type { ConstraintChange } from '@/types/changes';
import type { RouteRequest } from '@/types/route';

import { listConstraints } from '../listConstraints';

/** Returns the fields of `request` that `change` alters. */
export function applyConstraint(request: RouteRequest, change: ConstraintChange): Partial<RouteRequest> {
  const { finishPoi, preferences } = request;
  switch (change.type) {
    case 'shape':
      return { shape: change.shape };
    case 'activity':
      return { activity: change.activity };
    case 'climb':
      return { climbPreference: change.preference };
    case 'bearing':
      return { bearingDeg: change.bearingDeg };
    case 'poi': {
      const kind = change.kind ?? finishPoi?.kind ?? 'pub';
      return kind === finishPoi?.kind
        ? {}
        : { finishPoi: { kind, name: null, position: null, timing: finishPoi?.timing ?? 'end' } };
    }
    case 'poi_timing':
      return { finishPoi: finishPoi && { ...finishPoi, timing: change.timing } };
    case 'remove_poi':
      return change.kind === null || change.kind === finishPoi?.kind ? { finishPoi: null } : {};
    case 'preference':
      if (!change.isEnabled)
        return { preferences: preferences.filter((other) => other !== change.preference) };
      return { preferences: [...new Set([...preferences, change.preference])] };
    case 'remove_constraint':
      return (
        listConstraints(request, 'km').find((constraint) => constraint.key === change.key)?.removal ?? {}
      );
  }
}
