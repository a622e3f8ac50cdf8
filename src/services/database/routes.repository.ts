import { createOutline } from '@/engine/geo/outline';
import type { Route } from '@/types/route';
import type { RouteSummary } from '@/types/routeSummary';

import type { Database } from './database';

export interface RoutesRepository {
  /** Most recently opened first. Reads no geometry. */
  listSummaries(): Promise<RouteSummary[]>;
  findRoute(routeId: string): Promise<Route | null>;
  /** The id of a route that was saved from the same option with the same geometry. */
  findDuplicateId(route: Route): Promise<string | null>;
  insertRoute(route: Route): Promise<RouteSummary>;
  updateName(routeId: string, name: string): Promise<void>;
  updateLastOpenedAt(routeId: string, lastOpenedAt: string): Promise<void>;
  /** Cascades to the rows of the route's track, offline pack and navigation session. */
  deleteRoute(routeId: string): Promise<void>;
}

type RouteDetails = Pick<Route, 'pathMix' | 'accessMix' | 'pois' | 'notes' | 'nearestCarPark'>;

interface RouteRow extends Omit<Route, keyof RouteDetails | 'geometry' | 'elevation'> {
  detailsJson: string;
  geometryJson: string;
  elevationJson: string;
}

const SHARED_COLUMNS = `id, name, start_label AS startLabel, shape, activity, distance_km AS distanceKm,
  climb_m AS climbM`;

const SELECT_SUMMARIES = `SELECT ${SHARED_COLUMNS}, outline FROM routes ORDER BY last_opened_at DESC, rowid DESC`;

const SELECT_ROUTE = `
  SELECT ${SHARED_COLUMNS}, source_option_id AS sourceOptionId, est_minutes AS estMinutes,
    created_at AS createdAt, last_opened_at AS lastOpenedAt, details AS detailsJson,
    geometry AS geometryJson, elevation AS elevationJson
  FROM routes JOIN route_tracks ON route_id = id
  WHERE id = ?`;

const INSERT_ROUTE = `
  INSERT INTO routes (id, name, source_option_id, start_label, shape, activity, distance_km, climb_m,
    est_minutes, created_at, last_opened_at, outline)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;

const INSERT_TRACK = 'INSERT INTO route_tracks (route_id, details, geometry, elevation) VALUES (?, ?, ?, ?)';

function parseRouteRow({ detailsJson, geometryJson, elevationJson, ...columns }: RouteRow): Route {
  const details: RouteDetails = JSON.parse(detailsJson);
  return { ...columns, ...details, geometry: JSON.parse(geometryJson), elevation: JSON.parse(elevationJson) };
}

function serializeDetails({ pathMix, accessMix, pois, notes, nearestCarPark }: Route): string {
  return JSON.stringify({ pathMix, accessMix, pois, notes, nearestCarPark } satisfies RouteDetails);
}

function summarizeRoute({
  id,
  name,
  startLabel,
  shape,
  activity,
  distanceKm,
  climbM,
  geometry,
}: Route): RouteSummary {
  return { id, name, startLabel, shape, activity, distanceKm, climbM, outline: createOutline(geometry) };
}

export function createRoutesRepository(database: Database): RoutesRepository {
  return {
    listSummaries: () => database.getAll<RouteSummary>(SELECT_SUMMARIES),

    async findRoute(routeId) {
      const row = await database.getFirst<RouteRow>(SELECT_ROUTE, [routeId]);
      return row && parseRouteRow(row);
    },

    async findDuplicateId(route) {
      const row = await database.getFirst<{ id: string }>(
        'SELECT id FROM routes JOIN route_tracks ON route_id = id WHERE source_option_id = ? AND geometry = ?',
        [route.sourceOptionId, JSON.stringify(route.geometry)],
      );
      return row && row.id;
    },

    async insertRoute(route) {
      const summary = summarizeRoute(route);
      await database.runTransaction(async (connection) => {
        await connection.runAsync(INSERT_ROUTE, [
          route.id,
          route.name,
          route.sourceOptionId,
          route.startLabel,
          route.shape,
          route.activity,
          route.distanceKm,
          route.climbM,
          route.estMinutes,
          route.createdAt,
          route.lastOpenedAt,
          summary.outline,
        ]);
        await connection.runAsync(INSERT_TRACK, [
          route.id,
          serializeDetails(route),
          JSON.stringify(route.geometry),
          JSON.stringify(route.elevation),
        ]);
      });
      return summary;
    },

    async updateName(routeId, name) {
      await database.runStatement('UPDATE routes SET name = ? WHERE id = ?', [name, routeId]);
    },

    async updateLastOpenedAt(routeId, lastOpenedAt) {
      await database.runStatement('UPDATE routes SET last_opened_at = ? WHERE id = ?', [
        lastOpenedAt,
        routeId,
      ]);
    },

    async deleteRoute(routeId) {
      await database.runStatement('DELETE FROM routes WHERE id = ?', [routeId]);
    },
  };
}
