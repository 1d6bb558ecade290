figure {
  position: relative;
  background: var(--sky);
}
.scene,
#map {
  position: absolute;
  width: 100%;
  height: 100%;
}
#map {
  transition: opacity 0.2s;
}
#map[inert] {
  opacity: 0;
}
.sun {
  fill: var(--sun);
}
.far {
  fill: var(--far-sand);
}
.far-shade {
  fill: var(--far-shade);
}
.middle {
  fill: var(--middle-sand);
}
.slip-face {
  fill: var(--slip-face);
}
.near {
  fill: var(--near-sand);
}
.pin {
  fill: var(--primary);
  stroke: var(--page);
  stroke-width: 8;
  stroke-linejoin: round;
}
.unknown .pin {
  fill: var(--muted-text);
}
.pin-icon {
  fill: var(--on-primary);
}
