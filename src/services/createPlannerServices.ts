import { createPathSource } from '@/engine/graph/createPathSource';
import { createGeocoder } from '@/engine/places/createGeocoder';
import type { PlannerServices } from '@/types/chat';
import type { AppServices } from '@/types/services';

interface PlannerDependencies extends Pick<PlannerServices, 'graphCache' | 'isOnline' | 'getSettings'> {
  services: AppServices;
}

/** Reads nothing from the bundle until the first message. */
export function createPlannerServices({ services, ...dependencies }: PlannerDependencies): PlannerServices {
  return {
    ...dependencies,
    geocoder: createGeocoder(services.bundle),
    pathSource: createPathSource(services.bundle),
    getCurrentPosition: () => services.location.getCurrentPosition(),
    getLastKnownPosition: () => services.location.getLastKnownPosition(),
    getCurrentTime: () => new Date(),
    createId: services.createId,
  };
}
