import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEFAULT_BUNDLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'data/bundle');
export const DOWNLOAD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'data/downloads');
export const SNAPSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, '../shared/uk-data');
