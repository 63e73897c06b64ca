@import './markers/markers.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--land);
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

#map {
  isolation: isolate;
}

.attribution {
  position: fixed;
  bottom: calc(var(--inset-bottom) + 6px);
  left: calc(var(--inset-left) + 12px);
  /* Leaves the right edge to the app's map controls. */
  max-width: calc(100% - 96px);
  padding: 1px 5px;
  border-radius: 6px;
  background: var(--land);
  color: var(--label);
  font:
    500 9px/13px 'Inter Medium',
    sans-serif;
  opacity: 0.95;
  pointer-events: none;
  transition: bottom 200ms ease-out;
}

.reduced-motion * {
  animation: none !important;
  transition: none !important;
}
