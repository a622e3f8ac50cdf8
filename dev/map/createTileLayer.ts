import { type Coords, type DoneCallback, GridLayer, type GridLayerOptions, Util } from 'leaflet';

import { PACK_ZOOM_MAX, PACK_ZOOM_MIN } from '@/engine/tiles/packRules';
import type { MapTiles } from '@/types/map';

import { browserFileStore } from '../fakes/browserFileStore';
import { fetchTile } from '../fakes/fakeNetwork';

const ONLINE_ZOOM_RANGE = { minNativeZoom: 5, maxNativeZoom: 17 };
const PACK_ZOOM_RANGE = {
  minNativeZoom: PACK_ZOOM_MIN,
  maxNativeZoom: PACK_ZOOM_MAX,
  minZoom: PACK_ZOOM_MIN - 2,
};

type LoadTile = (coords: Coords, signal: AbortSignal) => Promise<Blob>;

/** Draws tiles from any asynchronous source. A tile that fails to load is left blank. */
class BlobTileLayer extends GridLayer {
  private readonly controllers = new WeakMap<HTMLElement, AbortController>();
  private readonly loadTile: LoadTile;

  constructor(loadTile: LoadTile, options: GridLayerOptions) {
    super(options);
    this.loadTile = loadTile;
    this.on('tileunload', ({ tile }) => this.controllers.get(tile)?.abort());
  }

  override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const image = Object.assign(document.createElement('img'), { alt: '' });
    const controller = new AbortController();
    this.controllers.set(image, controller);
    this.loadTile(coords, controller.signal)
      .then((blob) => showBlob(image, blob))
      .then(
        () => done(undefined, image),
        (error: Error) => done(error, image),
      );
    return image;
  }
}

function showBlob(image: HTMLImageElement, blob: Blob): Promise<void> {
  image.src = URL.createObjectURL(blob);
  return image.decode().finally(() => URL.revokeObjectURL(image.src));
}

export function createTileLayer(tiles: MapTiles): GridLayer {
  if (tiles.kind === 'pack') {
    const readTile: LoadTile = async ({ z, x, y }) =>
      new Blob([new Uint8Array(await browserFileStore.readFile(`${tiles.directory}/${z}/${x}/${y}`))]);
    return new BlobTileLayer(readTile, PACK_ZOOM_RANGE);
  }
  const downloadTile: LoadTile = async (coords, signal) =>
    (await fetchTile(Util.template(tiles.urlTemplate, coords), signal)).blob();
  return new BlobTileLayer(downloadTile, ONLINE_ZOOM_RANGE);
}
