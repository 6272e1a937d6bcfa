@import "leaflet/dist/leaflet.css";

:root {
  --primary: #28679f;
  --ink: #1f2a33;
  --shade: rgb(31 42 51 / 70%);
  --lift: 0 1px 3px rgb(0 0 0 / 50%);
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#map {
  background: #dfe3d6;
  font:
    12px/1.3 system-ui,
    sans-serif;
  outline: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}

#map * {
  box-sizing: border-box;
}

.leaflet-grids-pane {
  z-index: 250;
  pointer-events: none;
}
.leaflet-pictures-pane {
  z-index: 300;
}
path.outline:focus {
  outline: none;
}

/* Between whole zoom levels, tiles end on part of a pixel and would show seams. */
.base .leaflet-tile {
  width: 257px !important;
  height: 257px !important;
}

.leaflet-marker-icon.mark {
  display: flex;
  align-items: center;
  justify-content: center;
}

.mark > span {
  flex: none;
}

.pin,
.spot,
.position,
.machine,
.corner,
.midpoint {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: var(--size);
  height: var(--size);
  border: 2.5px solid white;
  border-radius: var(--size);
  box-shadow: var(--lift);
}

.pin {
  --size: 28px;
  padding: 0 4px;
  color: white;
  font-size: 13px;
  font-weight: 700;
}
.pin.plain {
  --size: 22px;
}
.spot {
  --size: 24px;
  border-width: 3px;
  box-shadow:
    0 0 0 2px var(--ink),
    inset 0 0 0 2px var(--ink);
}
.position {
  --size: 20px;
  border-width: 3px;
  background: var(--primary);
}
.machine {
  --size: 28px;
  background: var(--ink);
}
.machine.stale {
  background: #87929c;
}
.machine::after {
  content: "";
  width: 8px;
  height: 8px;
  border-radius: 2px;
  background: white;
}
.machine.heading::after {
  width: 13px;
  height: 14px;
  margin-top: -2px;
  clip-path: polygon(50% 0, 100% 100%, 50% 75%, 0 100%);
}
.corner {
  --size: 22px;
  border: 3px solid var(--primary);
  background: white;
}
.corner.selected {
  --size: 30px;
  border: 4px solid white;
  background: var(--primary);
}
.midpoint {
  --size: 14px;
  border-width: 2px;
  background: var(--primary);
  opacity: 0.85;
}

.name {
  width: max-content;
  min-width: min-content;
  max-width: 60px;
  max-height: 39px;
  padding: 0 2px;
  overflow: hidden;
  color: white;
  font-size: 11px;
  font-weight: 700;
  line-height: 13px;
  text-align: center;
  text-shadow:
    1px 1px 1px var(--ink),
    -1px 1px 1px var(--ink),
    1px -1px 1px var(--ink),
    -1px -1px 1px var(--ink),
    0 0 3px var(--ink);
}
.name.muted {
  font-weight: 500;
}

.flag {
  display: inline-block;
  min-width: 13px;
  margin-right: 3px;
  border-radius: 7px;
  box-shadow: inset 0 0 0 1px white;
  font-size: 9px;
  text-shadow: none;
}

.callout {
  padding: 4px 9px;
  border-radius: 6px;
  background: white;
  box-shadow: var(--lift);
  color: var(--ink);
  font-size: 14px;
  font-weight: 700;
  transform: translateY(-32px);
  white-space: pre;
}

.scale,
.credit {
  position: absolute;
  z-index: 800;
  color: white;
  pointer-events: none;
}
.scale:empty,
.credit:empty {
  display: none;
}

.scale {
  bottom: 10px;
  left: 10px;
  border: 2px solid white;
  border-top: 0;
  background: var(--shade);
  font-weight: 600;
  text-align: center;
  white-space: nowrap;
}

.credit {
  right: 0;
  bottom: 0;
  max-width: calc(100% - 128px);
  padding: 1px 5px;
  border-top-left-radius: 4px;
  background: var(--shade);
  font-size: 10px;
}

.divider {
  position: absolute;
  z-index: 700;
  top: 0;
  bottom: 0;
  width: 3px;
  margin-left: -1.5px;
  background: white;
  box-shadow: var(--lift);
  pointer-events: none;
}

.grip {
  position: absolute;
  bottom: 40px;
  left: -22.5px;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 3px;
  width: 48px;
  height: 48px;
  border-radius: 24px;
  background: white;
  box-shadow: var(--lift);
  cursor: ew-resize;
  pointer-events: auto;
  touch-action: none;
}

.grip::before,
.grip::after {
  content: "";
  width: 11px;
  height: 11px;
  border: solid var(--primary);
  border-width: 0 0 3px 3px;
  transform: rotate(45deg);
}
.grip::after {
  transform: rotate(225deg);
}
