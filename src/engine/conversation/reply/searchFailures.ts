import { formatDistance } from '@/engine/format/units';
import { MAX_TARGET_KM } from '@/engine/routing/ranking/lengthGoal';
import type { RouteRequest, RouteShape } from '@/types/route';
import type { RoutingFailure } from '@/types/routing';

import { listConstraints } from '../listConstraints';
import type { SearchQuery } from '../searchOptions';
import { type Chip, type TurnContext, TurnFailure } from '../turn';
import { createPendingStart } from './placeFailures';
import { createDistanceChip, createReplayChip, OFFLINE_CHIP_LABEL } from './replayChips';

const SHAPE_NOUNS: Record<RouteShape, string> = { circular: 'loop', out_and_back: 'there-and-back' };

export function createOfflineFailure({ changes }: TurnContext): TurnFailure {
  return new TurnFailure('Planning needs a connection. Saved walks still work.', [
    createReplayChip(OFFLINE_CHIP_LABEL, [...changes, { type: 'use_bundle' }]),
  ]);
}

export function createNoPathDataFailure(context: TurnContext, request: RouteRequest): TurnFailure {
  return new TurnFailure(
    `That's in the UK, but this version of the app has no path data around ${request.startLabel}. Try starting somewhere else.`,
    [],
    { ...createPendingStart(context), question: null },
  );
}

function createRemovalChips({ changes, settings }: TurnContext, request: RouteRequest, name: string): Chip[] {
  return listConstraints(request, settings.units)
    .filter(({ label, removal }) => removal && label.endsWith(name))
    .map(({ key }) =>
      createReplayChip(`Leave out ${name}`, [...changes, { type: 'remove_constraint', key }]),
    );
}

function createAlternativeChip(context: TurnContext, shape: RouteShape, distanceKm: number): Chip {
  return createReplayChip(
    `Closest ${SHAPE_NOUNS[shape]}, ${formatDistance(distanceKm, context.settings.units)}`,
    [...context.changes, { type: 'size', distanceKm }, { type: 'shape', shape }, { type: 'accept_closest' }],
  );
}

function createNoMatchFailure(
  context: TurnContext,
  query: SearchQuery,
  alternatives: { shape: RouteShape; distanceKm: number }[],
): TurnFailure {
  const { request } = query;
  const chips = alternatives.map(({ shape, distanceKm }) =>
    createAlternativeChip(context, shape, distanceKm),
  );
  const route = `${query.excludedOptions ? 'another' : 'a'} ${SHAPE_NOUNS[request.shape]}`;
  const targetKm = request.targetDistanceKm;
  const length = targetKm === null ? '' : ` of ${formatDistance(targetKm, context.settings.units)}`;
  const destination = request.destination ? ` to ${request.destination.name}` : '';
  const suggestion = chips.length > 0 ? 'Try the closest fit instead.' : 'Try another length or start.';
  return new TurnFailure(
    `The paths around ${request.startLabel} don't make ${route}${length}${destination}. ${suggestion}`,
    chips,
  );
}

export function createRoutingFailure(
  context: TurnContext,
  query: SearchQuery,
  failure: RoutingFailure,
): TurnFailure {
  const { request } = query;
  const { units } = context.settings;
  switch (failure.reason) {
    case 'no_path_near_start':
      return new TurnFailure(
        `I couldn't find a path close to ${request.startLabel}. Try a village or car park nearby.`,
        [
          createReplayChip('From the nearest village', [
            ...context.changes,
            { type: 'start_nearest', kind: 'village' },
          ]),
          createReplayChip('From the nearest car park', [
            ...context.changes,
            { type: 'start_nearest', kind: 'car_park' },
          ]),
        ],
      );
    case 'waypoint_unreachable':
      return new TurnFailure(
        `I couldn't find a walkable way to ${failure.name} from ${request.startLabel}.`,
        createRemovalChips(context, request, failure.name),
      );
    case 'waypoint_too_far': {
      const distanceKm = Math.ceil(failure.minimumKm);
      const distanceChips = distanceKm <= MAX_TARGET_KM ? [createDistanceChip(context, distanceKm)] : [];
      const limit =
        distanceChips.length > 0
          ? 'more than you asked for'
          : `over my limit of ${formatDistance(MAX_TARGET_KM, units)}`;
      return new TurnFailure(
        `Getting to ${failure.name} and back takes at least ${formatDistance(failure.minimumKm, units)}, which is ${limit}.`,
        [...distanceChips, ...createRemovalChips(context, request, failure.name)],
      );
    }
    case 'no_matching_route':
      return createNoMatchFailure(context, query, failure.alternatives);
  }
}
