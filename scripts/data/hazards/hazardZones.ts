import type { LatLonTuple } from '@/types/geo';

export interface HazardZone {
  name: string;
  line: LatLonTuple[];
  bufferM: number;
}

export const HAZARD_ZONES: HazardZone[] = [];
