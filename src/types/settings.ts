export type Units = 'km' | 'mi';

export interface Settings {
  units: Units;
  /** Stored in km/h regardless of `units`. */
  paceWalk: number;
  paceRun: number;
  safetyAcknowledged: boolean;
  /** True once the user has dismissed the notice that fixes stop while the screen is locked. */
  screenLockAcknowledged: boolean;
}
