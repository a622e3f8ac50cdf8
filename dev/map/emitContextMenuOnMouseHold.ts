import type { Map as LeafletMap } from 'leaflet';

const LONG_PRESS_MS = 500;
const PRIMARY_BUTTON = 0;

/** Leaflet reports a long touch as `contextmenu`; this does the same for a held mouse button. */
export function emitContextMenuOnMouseHold(map: LeafletMap): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  map.on('mousedown', ({ latlng, originalEvent }) => {
    if (originalEvent.button !== PRIMARY_BUTTON) return;
    timer = setTimeout(() => map.fire('contextmenu', { latlng }), LONG_PRESS_MS);
  });
  map.on('mouseup dragstart unload', () => clearTimeout(timer));
}
