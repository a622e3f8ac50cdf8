const CREATE_TABLES = `
  CREATE TABLE settings (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );

  CREATE TABLE routes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    source_option_id TEXT NOT NULL,
    start_label TEXT NOT NULL,
    shape TEXT NOT NULL,
    activity TEXT NOT NULL,
    distance_km REAL NOT NULL,
    climb_m REAL,
    est_minutes REAL NOT NULL,
    created_at TEXT NOT NULL,
    last_opened_at TEXT NOT NULL,
    outline TEXT NOT NULL
  );

  -- A route's large values have their own table, so that listing routes reads few pages.
  CREATE TABLE route_tracks (
    route_id TEXT PRIMARY KEY NOT NULL REFERENCES routes ON DELETE CASCADE,
    details TEXT NOT NULL,
    geometry TEXT NOT NULL,
    elevation TEXT NOT NULL
  );

  CREATE TABLE conversations (
    session_id TEXT PRIMARY KEY NOT NULL,
    state TEXT
  );

  CREATE TABLE route_requests (
    id TEXT PRIMARY KEY NOT NULL,
    session_id TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
    request TEXT NOT NULL
  );

  CREATE TABLE chat_messages (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    session_id TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
    author TEXT NOT NULL,
    text TEXT NOT NULL,
    request_snapshot_id TEXT,
    created_at TEXT NOT NULL
  );

  -- A route has a second pack while a refresh is downloading.
  CREATE TABLE offline_packs (
    id TEXT PRIMARY KEY NOT NULL,
    route_id TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    bbox TEXT NOT NULL,
    zoom_min INTEGER NOT NULL,
    zoom_max INTEGER NOT NULL,
    tile_count INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    state TEXT NOT NULL,
    progress REAL NOT NULL,
    error TEXT,
    error_code TEXT,
    fetched_at TEXT NOT NULL,
    completed_at TEXT,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE nav_sessions (
    id TEXT PRIMARY KEY NOT NULL,
    route_id TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    state TEXT NOT NULL,
    started_at TEXT NOT NULL,
    walked_km REAL NOT NULL,
    off_route INTEGER NOT NULL,
    last_fix TEXT,
    elapsed_ms INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    tracker TEXT NOT NULL
  );

  CREATE TABLE path_graph_cache (
    area_key TEXT PRIMARY KEY NOT NULL,
    bundle_id TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radius_km REAL NOT NULL,
    fetched_at TEXT NOT NULL
  );
`;

/** The script at index N upgrades `user_version` N to N + 1. Never edit a released script; append one. */
export const MIGRATIONS = [CREATE_TABLES];
