import type { NavSession } from '@/types/navigation';

import type { Database } from './database';

/** Holds at most one session: the walk in progress. */
export interface NavSessionRepository {
  loadSession(): Promise<NavSession | null>;
  /** Replaces any stored session. */
  saveSession(session: NavSession): Promise<void>;
  deleteSession(): Promise<void>;
}

interface NavSessionRow extends Omit<NavSession, 'offRoute' | 'lastFix' | 'tracker'> {
  offRoute: 0 | 1;
  lastFixJson: string;
  trackerJson: string;
}

function parseRow({ offRoute, lastFixJson, trackerJson, ...fields }: NavSessionRow): NavSession {
  return {
    ...fields,
    offRoute: offRoute === 1,
    lastFix: JSON.parse(lastFixJson),
    tracker: JSON.parse(trackerJson),
  };
}

export function createNavSessionRepository(database: Database): NavSessionRepository {
  return {
    async loadSession() {
      const row = await database.getFirst<NavSessionRow>(
        `SELECT id, route_id AS routeId, state, started_at AS startedAt, walked_km AS walkedKm,
           off_route AS offRoute, last_fix AS lastFixJson, elapsed_ms AS elapsedMs,
           updated_at AS updatedAt, tracker AS trackerJson
         FROM nav_sessions`,
      );
      return row && parseRow(row);
    },

    saveSession: (session) =>
      database.runTransaction(async (connection) => {
        await connection.execAsync('DELETE FROM nav_sessions');
        await connection.runAsync(
          `INSERT INTO nav_sessions
             (id, route_id, state, started_at, walked_km, off_route, last_fix, elapsed_ms, updated_at, tracker)
           VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
          [
            session.id,
            session.routeId,
            session.state,
            session.startedAt,
            session.walkedKm,
            Number(session.offRoute),
            JSON.stringify(session.lastFix),
            session.elapsedMs,
            session.updatedAt,
            JSON.stringify(session.tracker),
          ],
        );
      }),

    async deleteSession() {
      await database.runStatement('DELETE FROM nav_sessions');
    },
  };
}
