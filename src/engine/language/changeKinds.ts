import type { Change, LengthChange, ReplyOnlyChange, ConstraintChange } from '@/types/changes';

export type ChangeOf<Type extends Change['type']> = Extract<Change, { type: Type }>;

export function filterChanges<Type extends Change['type']>(
  changes: Change[],
  ...types: Type[]
): ChangeOf<Type>[] {
  return changes.filter((change): change is ChangeOf<Type> => types.some((type) => type === change.type));
}

export function findLastChange<Type extends Change['type']>(
  changes: Change[],
  ...types: Type[]
): ChangeOf<Type> | undefined {
  return filterChanges(changes, ...types).pop();
}

export function hasChange(changes: Change[], ...types: Change['type'][]): boolean {
  return changes.some((change) => types.includes(change.type));
}

export function isLengthChange(change: Change): change is LengthChange {
  return hasChange([change], 'length', 'size', 'scale', 'adjust', 'clear_bounds');
}

function isReplyOnlyChange(change: Change): change is ReplyOnlyChange {
  return hasChange([change], 'question', 'place_question', 'caveat', 'hazard', 'small_talk', 'unknown');
}

/** True for a change that may set the start. */
export function isStartChange(change: Change): boolean {
  if (change.type === 'place') return change.role === 'start' || change.role === 'area';
  return hasChange([change], 'start_here', 'start_nearby', 'start_position', 'start_nearest');
}

/** True for a change that needs a new route search. */
export function isPlanningChange(change: Change): boolean {
  return (
    !isReplyOnlyChange(change) &&
    !hasChange([change], 'undo', 'reset', 'reverse', 'select', 'replay', 'use_bundle')
  );
}

export function isConstraintChange(change: Change): change is ConstraintChange {
  return hasChange(
    [change],
    'shape',
    'activity',
    'climb',
    'poi',
    'poi_timing',
    'remove_poi',
    'preference',
    'bearing',
    'remove_constraint',
  );
}

/** True for changes that state both a start and a length: "a 10 km run from Keswick". */
export function isFullRequest(changes: Change[]): boolean {
  return changes.some(isStartChange) && hasChange(changes, 'length', 'size');
}

/** Joins two messages' changes. A later start replaces the earlier one, and a full request every earlier place. */
export function combineChanges(earlier: Change[], later: Change[]): Change[] {
  const replacesStart = later.some(
    (change) => isStartChange(change) && !hasChange([change], 'start_nearest', 'start_nearby'),
  );
  const isReplaced = (change: Change): boolean =>
    isStartChange(change)
      ? replacesStart && change.type !== 'start_nearest'
      : change.type === 'place' && isFullRequest(later);
  return [...earlier.filter((change) => !isReplaced(change)), ...later];
}
