import { fetch } from 'expo/fetch';

import type { FetchTile } from '@/types/offline';

export function createTileFetcher(userAgent: string): FetchTile {
  // `no-store` keeps a bad response out of the HTTP cache, where a retry would find it again.
  const headers = { 'User-Agent': userAgent, Accept: 'image/png, image/jpeg', 'Cache-Control': 'no-store' };
  return (url, signal) => fetch(url, { headers, signal, credentials: 'omit' });
}
