import { filterChanges } from '@/engine/language/changeKinds';
import type { Change } from '@/types/changes';
import type { NamedHazard } from '@/types/places';

const HAZARD_NOUNS: Record<NamedHazard['kind'], string> = {
  scramble: 'scramble',
  tidal_crossing: 'tidal crossing',
};

export function describeHazards(changes: Change[]): string[] {
  return filterChanges(changes, 'hazard').map(({ hazard: { name, kind, isReachable } }) =>
    isReachable
      ? `Fingerpost doesn't route over the ${HAZARD_NOUNS[kind]} at ${name}.`
      : `${name} involves a ${HAZARD_NOUNS[kind]}, which Fingerpost doesn't route over.`,
  );
}
