/* Replaces leaflet.css, whose url() references to control images Metro cannot bundle. */

.stand-in-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}
.stand-in-map > div {
  position: absolute;
  inset: 0;
  overflow: hidden;
  outline-offset: -2px;
  touch-action: none;
  user-select: none;
}
.stand-in-map
  :is(
    .leaflet-pane,
    .leaflet-pane > svg,
    .leaflet-layer,
    .leaflet-tile-container,
    .leaflet-tile,
    .map-pin
  ) {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
}
.stand-in-map :is(.leaflet-tile-pane, .leaflet-overlay-pane) {
  z-index: 0;
  pointer-events: none;
}
.stand-in-map .leaflet-marker-pane {
  z-index: 1;
}
.stand-in-map .leaflet-grab {
  cursor: grab;
}
.map-pin button {
  display: flex;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
.map-pin.leaflet-marker-draggable button {
  cursor: move;
}
