import type { OfflinePack } from '@/types/offline';

import type { Database } from './database';

export interface PacksRepository {
  /** In insertion order, so that a pack precedes the refresh that will replace it. */
  listPacks(): Promise<OfflinePack[]>;
  insertPack(pack: OfflinePack): Promise<void>;
  /** Has no effect once the pack or its route has been deleted. */
  updatePack(pack: OfflinePack): Promise<void>;
  deletePack(packId: string): Promise<void>;
}

type PackRow = Omit<OfflinePack, 'bbox'> & { bbox: string };

const MUTABLE_COLUMNS = 'bytes, state, progress, error, error_code, fetched_at, completed_at, updated_at';

function listMutableValues(pack: OfflinePack): (string | number | null)[] {
  const { bytes, state, progress, error, errorCode, fetchedAt, completedAt, updatedAt } = pack;
  return [bytes, state, progress, error, errorCode, fetchedAt, completedAt, updatedAt];
}

export function createPacksRepository(database: Database): PacksRepository {
  return {
    async listPacks() {
      const rows = await database.getAll<PackRow>(
        `SELECT id, route_id AS routeId, bbox, zoom_min AS zoomMin, zoom_max AS zoomMax, tile_count AS tileCount,
           bytes, state, progress, error, error_code AS errorCode, fetched_at AS fetchedAt,
           completed_at AS completedAt, updated_at AS updatedAt
         FROM offline_packs ORDER BY rowid`,
      );
      return rows.map((row) => ({ ...row, bbox: JSON.parse(row.bbox) }));
    },

    async insertPack(pack) {
      const { id, routeId, bbox, zoomMin, zoomMax, tileCount } = pack;
      await database.runStatement(
        `INSERT INTO offline_packs (id, route_id, bbox, zoom_min, zoom_max, tile_count, ${MUTABLE_COLUMNS})
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [id, routeId, JSON.stringify(bbox), zoomMin, zoomMax, tileCount, ...listMutableValues(pack)],
      );
    },

    async updatePack(pack) {
      const sql = `UPDATE offline_packs SET (${MUTABLE_COLUMNS}) = (?, ?, ?, ?, ?, ?, ?, ?) WHERE id = ?`;
      await database.runStatement(sql, [...listMutableValues(pack), pack.id]);
    },

    async deletePack(packId) {
      await database.runStatement('DELETE FROM offline_packs WHERE id = ?', [packId]);
    },
  };
}
