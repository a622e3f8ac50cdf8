import { useStore } from 'zustand';
import { persist, subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { LatLon } from '@/types/geo';
import type { LocationFix, LocationPermission } from '@/types/location';
import type { Route } from '@/types/route';

import { IS_SYNTHETIC_DATASET, PRESET_PLACES } from '../dataset';

/** The simulated phone. The dev controls and the end-to-end tests write it, and the fake services read it. */
export interface SimulatorState {
  position: LatLon;
  headingDeg: number;
  accuracyM: number;
  permission: LocationPermission;
  /** While false, no periodic fixes are emitted. */
  hasGpsSignal: boolean;
  /** Each new value is delivered to the position watchers. */
  lastFix: LocationFix | null;
  isAirplaneMode: boolean;
  tileFault: 'none' | 'slow' | 'broken';
  walkedRoute: Route | null;
  walkedM: number;
  isWalking: boolean;
  speedKmh: number;
  isStraying: boolean;
  hapticPulseCount: number;
  wakeLockCount: number;
}

const INITIAL_STATE: SimulatorState = {
  position: { lat: PRESET_PLACES[0].lat, lon: PRESET_PLACES[0].lon },
  headingDeg: 0,
  accuracyM: 10,
  permission: 'granted',
  hasGpsSignal: true,
  lastFix: null,
  isAirplaneMode: false,
  tileFault: 'none',
  walkedRoute: null,
  walkedM: 0,
  isWalking: false,
  speedKmh: 30,
  isStraying: false,
  hapticPulseCount: 0,
  wakeLockCount: 0,
};

export const simulatorStore = createStore<SimulatorState>()(
  subscribeWithSelector(
    persist(() => INITIAL_STATE, {
      name: IS_SYNTHETIC_DATASET ? 'simulator-synthetic' : 'simulator-uk',
      // A reload is an app restart: the phone's state survives, and what the app held does not.
      partialize: (state) => ({ ...state, lastFix: null, hapticPulseCount: 0, wakeLockCount: 0 }),
    }),
  ),
);

export function useSimulator<Value>(selector: (state: SimulatorState) => Value): Value {
  return useStore(simulatorStore, selector);
}
