import type { ValleyPoint } from './valleyLayout';

export interface ValleyNode extends ValleyPoint {
  tags: Record<string, string>;
}

export interface ValleyWay {
  /** Ways that hold the same point object share an OSM node. An area ends with its first point. */
  points: ValleyPoint[];
  tags: Record<string, string>;
}
