/* The layout that Leaflet's panes need. Its own stylesheet refers to images, which Metro cannot bundle. */
.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: hidden;
  background: #e9ede4;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.leaflet-container
  :is(.leaflet-pane, .leaflet-pane > svg, .leaflet-tile-container, .leaflet-tile, .leaflet-marker-icon) {
  position: absolute;
  inset: 0 auto auto 0;
  pointer-events: none;
}

.leaflet-container .leaflet-interactive {
  cursor: pointer;
  pointer-events: stroke;
}

.leaflet-zoom-animated {
  transform-origin: top left;
}

/* One pixel of overlap hides the seams between tiles at fractional zooms. */
.leaflet-tile {
  min-width: 257px;
  min-height: 257px;
}

.leaflet-tile:not(.leaflet-tile-loaded) {
  visibility: hidden;
}

.leaflet-tile-pane {
  isolation: isolate;
}
