import { createStore, type StoreApi } from 'zustand/vanilla';

import { isPreciseFix } from '@/engine/guidance/fixAccuracy';
import { getGuidance, type Guidance } from '@/engine/guidance/getGuidance';
import type { RouteIndex } from '@/engine/guidance/routeIndex';
import { advanceClock, applyTracker, createSession, getPauseState } from '@/engine/guidance/session';
import { clearOffRouteAlert, trackFix } from '@/engine/guidance/tracker';
import type { NavSessionRepository } from '@/services/database/navSession.repository';
import type { LocationFix, Unsubscribe } from '@/types/location';
import type { FixStatus, NavSession } from '@/types/navigation';
import type { AppServices } from '@/types/services';

const SAVE_INTERVAL_MS = 5000;
const STALE_FIX_TIMEOUT_MS = 20_000;
/** Stops the status from flickering while accuracy hovers around its limit. */
const TOLERATED_WEAK_FIX_COUNT = 2;

export interface NavigationState {
  /** A session that was left without being ended, as when the app is killed. */
  interruptedSession: NavSession | null;
  session: NavSession | null;
  routeIndex: RouteIndex | null;
  guidance: Guidance | null;
  fixStatus: FixStatus;
  compassHeadingDeg: number | null;
  hasSaveFailed: boolean;
  /** Continues this route's unfinished session if there is one, and otherwise starts a new one. */
  openSession(routeId: string, routeIndex: RouteIndex): void;
  /** Applies fixes to the open session, and saves it periodically, until unsubscribed. */
  startTracking(): Unsubscribe;
  setPaused(isPaused: boolean): void;
  /** Never rejects: a failure sets `hasSaveFailed`, and navigation continues from memory. */
  saveSession(): Promise<void>;
  /** Turns the open session, if there is one, into `interruptedSession`. */
  interruptSession(): void;
  /** Ends the open or interrupted session at once. Rejects if its row cannot be deleted. */
  endSession(): Promise<void>;
}

interface NavigationStoreDependencies {
  repository: NavSessionRepository;
  services: Pick<AppServices, 'createId' | 'location' | 'triggerHapticPulse'>;
}

const IDLE_STATE = {
  interruptedSession: null,
  session: null,
  routeIndex: null,
  guidance: null,
  fixStatus: 'searching',
  compassHeadingDeg: null,
  hasSaveFailed: false,
} as const;

export async function createNavigationStore({
  repository,
  services,
}: NavigationStoreDependencies): Promise<StoreApi<NavigationState>> {
  const interruptedSession = await repository.loadSession();

  return createStore<NavigationState>((set, get) => {
    function setSession(session: NavSession, routeIndex: RouteIndex): void {
      set({
        session,
        routeIndex,
        guidance: getGuidance(routeIndex, session.tracker),
        interruptedSession: null,
      });
    }

    let weakFixCount = 0;

    function updateFixStatus(fix: LocationFix): void {
      weakFixCount = isPreciseFix(fix) ? 0 : weakFixCount + 1;
      const toleratedCount = get().fixStatus === 'good' ? TOLERATED_WEAK_FIX_COUNT : 0;
      set({ fixStatus: weakFixCount > toleratedCount ? 'weak' : 'good' });
    }

    function handleFix(fix: LocationFix): void {
      const { session, routeIndex } = get();
      if (!session || !routeIndex) return;
      const pause = getPauseState(session, new Date());
      const { tracker, shouldAlert } = trackFix(routeIndex, session.tracker, fix, pause);
      setSession(applyTracker(session, tracker), routeIndex);
      if (shouldAlert) services.triggerHapticPulse();
    }

    return {
      ...IDLE_STATE,
      interruptedSession,

      openSession(routeId, routeIndex) {
        const unfinishedSession = get().session ?? get().interruptedSession;
        const session =
          unfinishedSession?.routeId === routeId
            ? advanceClock(unfinishedSession, routeIndex, new Date())
            : createSession(services.createId(), routeId, new Date());
        setSession(session, routeIndex);
        void get().saveSession();
      },

      startTracking() {
        let staleTimer: ReturnType<typeof setTimeout> | undefined;
        const saveTimer = setInterval(get().saveSession, SAVE_INTERVAL_MS);
        const stopHeadingUpdates = services.location.watchHeading((compassHeadingDeg) =>
          set({ compassHeadingDeg }),
        );
        const stopPositionUpdates = services.location.watchPosition((fix) => {
          clearTimeout(staleTimer);
          staleTimer = setTimeout(() => set({ fixStatus: 'stale' }), STALE_FIX_TIMEOUT_MS);
          updateFixStatus(fix);
          handleFix(fix);
        });
        return () => {
          stopPositionUpdates();
          stopHeadingUpdates();
          clearInterval(saveTimer);
          clearTimeout(staleTimer);
          set({ fixStatus: 'searching', compassHeadingDeg: null });
        };
      },

      setPaused(isPaused) {
        const { session, routeIndex } = get();
        if (!session || !routeIndex) return;
        const current = applyTracker(
          advanceClock(session, routeIndex, new Date()),
          clearOffRouteAlert(session.tracker),
        );
        setSession({ ...current, state: isPaused ? 'paused' : 'active' }, routeIndex);
        void get().saveSession();
      },

      async saveSession() {
        const { session, routeIndex } = get();
        if (!session || !routeIndex) return;
        const current = advanceClock(session, routeIndex, new Date());
        set({ session: current });
        try {
          await repository.saveSession(current);
          set({ hasSaveFailed: false });
        } catch {
          set({ hasSaveFailed: true });
        }
      },

      interruptSession() {
        const { session } = get();
        if (session) set({ ...IDLE_STATE, interruptedSession: session });
      },

      async endSession() {
        set(IDLE_STATE);
        await repository.deleteSession();
      },
    };
  });
}
