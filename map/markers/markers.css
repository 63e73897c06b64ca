/* A marker is a point with no size. Its parts are squares of `--size`, centred on it. */
.marker {
  width: 0;
  height: 0;
  --shadow: 0 1px 5px rgb(0 0 0 / 32%);
}

.rider-halo,
.rider-dot,
.pin > *,
.vehicle-button,
.vehicle-halo,
.vehicle-body,
.vehicle-body::before,
.vehicle-arrow,
.vehicle-disc,
.vehicle-premium {
  position: absolute;
  top: 50%;
  left: 50%;
  box-sizing: border-box;
  display: grid;
  place-items: center;
  width: var(--size);
  height: var(--size);
  margin: calc(var(--size) / -2);
  border-radius: 50%;
}

.icon {
  width: 62%;
  height: 62%;
  background: var(--icon-color);
  mask: var(--icon) center / contain no-repeat;
}

.rider,
.pin {
  pointer-events: none;
}

.rider {
  z-index: 2;
}

.rider-halo {
  background: var(--rider);
  opacity: 0.18;
}

.rider-dot {
  --size: 21px;
  border: 3px solid #fff;
  background: var(--rider);
  box-shadow: var(--shadow);
}

.pin {
  z-index: 3;
}

.pin-origin {
  --size: 20px;
  border: 6px solid var(--text);
  background: var(--surface);
  box-shadow:
    0 0 0 2px var(--surface),
    var(--shadow);
}

/* A rotated square with one sharp corner, which points at the position. */
.pin > .pin-destination {
  --size: 30px;
  border: 2px solid #fff;
  border-bottom-right-radius: 2px;
  background: radial-gradient(circle, #fff 4.5px, #d92d2d 5px);
  box-shadow: var(--shadow);
  transform: translateY(-21px) rotate(45deg);
}

.pin-exit {
  --size: 30px;
  --icon-color: var(--surface);
  border: 2.5px solid var(--surface);
  background: var(--text);
  box-shadow: var(--shadow);
}

.vehicle {
  z-index: 4;
}

.vehicle.is-dimmed {
  z-index: 1;
}

.vehicle.is-own,
.vehicle.is-selected {
  z-index: 5;
}

.vehicle-button {
  --size: 44px;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  animation: vehicle-appear 250ms ease-out;
}

.vehicle-body {
  filter: drop-shadow(0 1px 2.5px rgb(0 0 0 / 35%));
  transition: transform 200ms;
}

/* Keeps the route's line from showing through a faded disc. */
.vehicle-body::before {
  --size: 36px;
  content: '';
  background: var(--surface);
}

.vehicle-body > * {
  transition: opacity 600ms;
}

.vehicle-disc {
  --size: 36px;
  border: 2.5px solid #fff;
  background: var(--color);
}

.vehicle-arrow {
  --size: 56px;
  pointer-events: none;
}

.vehicle-arrow::before,
.vehicle-arrow::after {
  content: '';
  position: absolute;
  clip-path: polygon(50% 0, 100% 100%, 0 100%);
}

.vehicle-arrow::before {
  top: -2px;
  width: 25px;
  height: 17px;
  background: #fff;
}

.vehicle-arrow::after {
  top: 1.5px;
  width: 16px;
  height: 11px;
  background: var(--color);
}

.vehicle-halo {
  --size: 66px;
  background: var(--color);
  opacity: 0;
  pointer-events: none;
  transition: opacity 200ms;
}

.is-own .vehicle-halo,
.is-selected .vehicle-halo {
  opacity: 0.28;
}

.is-faded .vehicle-body > *,
.is-dimmed .vehicle-body > * {
  opacity: 0.55;
}

.is-dimmed .vehicle-body {
  transform: scale(0.75);
}

.is-selected .vehicle-body {
  transform: scale(1.1);
}

.vehicle-button:active .vehicle-body {
  transform: scale(0.92);
}

.vehicle-premium {
  --size: 17px;
  --icon-color: #5c3300;
  border: 1.5px solid #fff;
  background: #ffc266;
  transform: translate(13px, -13px);
  visibility: hidden;
}

.is-premium .vehicle-premium {
  visibility: visible;
}

.vehicle-label {
  position: absolute;
  top: 50%;
  left: 50%;
  padding: 0 10px;
  border-radius: 13px;
  background: var(--surface);
  box-shadow:
    inset 0 0 0 1px rgb(255 255 255 / 16%),
    var(--shadow);
  color: var(--text);
  font:
    600 calc(12px * var(--font-scale)) / 26px 'Inter SemiBold',
    sans-serif;
  white-space: nowrap;
}

.is-faded .vehicle-label,
.is-dimmed .vehicle-label {
  color: var(--label);
}

@keyframes vehicle-appear {
  from {
    opacity: 0;
    transform: scale(0.6);
  }
}
