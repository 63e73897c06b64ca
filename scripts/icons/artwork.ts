/** The brand mark: a bus coming head-on, under signal arcs, before the Cerro de la Silla. */

const CANVAS_SIZE = 1024;
const WHITE = '#FFFFFF';
const NAVY = '#00337A';
const AMBER = '#FFC247';

/** Extends beyond the canvas, so that it still fills the adaptive icon when scaled down. */
const BACKGROUND = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="1024">
    <stop stop-color="#1A85FF"/><stop offset="1" stop-color="#0059CC"/>
  </linearGradient>
  <rect x="-300" y="-300" width="1624" height="1624" fill="url(#sky)"/>
  <path fill="#0046A8" d="M-300 780 L0 700 L130 590 L215 610 L330 520 L560 560 L715 395 Q735 372 750 398
    Q800 500 868 440 Q888 420 904 446 L960 540 L1024 590 L1324 720 V1324 H-300Z"/>
  <path fill="${NAVY}" d="M-300 920 Q512 690 1324 920 V1324 H-300Z"/>`;

interface BusColors {
  body: string;
  glass: string;
  signal: string;
  lights: string;
}

function drawBus({ body, glass, signal, lights }: BusColors): string {
  return `
    <g fill="none" stroke="${signal}" stroke-width="46" stroke-linecap="round">
      <path d="M422 292 A135 135 0 0 1 602 292"/><path d="M356 212 A238 238 0 0 1 668 212"/>
    </g>
    <g fill="${body}">
      <rect x="348" y="760" width="84" height="116" rx="30"/>
      <rect x="592" y="760" width="84" height="116" rx="30"/>
      <rect x="258" y="486" width="34" height="96" rx="17"/>
      <rect x="732" y="486" width="34" height="96" rx="17"/>
      <rect x="310" y="362" width="404" height="456" rx="84"/>
    </g>
    <g fill="${glass}">
      <rect x="436" y="398" width="152" height="30" rx="15"/>
      <rect x="352" y="458" width="320" height="186" rx="38"/>
      <rect x="466" y="716" width="92" height="26" rx="13"/>
    </g>
    <g fill="${lights}"><circle cx="392" cy="729" r="37"/><circle cx="632" cy="729" r="37"/></g>`;
}

const BUS = drawBus({ body: WHITE, glass: NAVY, signal: AMBER, lights: '#FFAD0F' });

const BUS_SILHOUETTE = `
  <mask id="bus">${drawBus({ body: WHITE, glass: '#000', signal: WHITE, lights: '#000' })}</mask>
  <rect width="1024" height="1024" fill="${WHITE}" mask="url(#bus)"/>`;

function scaleArtwork(content: string, scale: number): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
}

/** Android shows only the middle two thirds of an adaptive icon's layers. */
const ADAPTIVE_SCALE = 0.64;

export const IMAGES = [
  { fileName: 'icon.png', size: 1024, svg: createSvg(BACKGROUND + BUS) },
  {
    fileName: 'adaptive-background.png',
    size: 432,
    svg: createSvg(scaleArtwork(BACKGROUND, ADAPTIVE_SCALE)),
  },
  {
    fileName: 'adaptive-foreground.png',
    size: 432,
    svg: createSvg(scaleArtwork(BUS, ADAPTIVE_SCALE)),
  },
  {
    fileName: 'adaptive-monochrome.png',
    size: 432,
    svg: createSvg(scaleArtwork(BUS_SILHOUETTE, ADAPTIVE_SCALE)),
  },
  { fileName: 'notification.png', size: 96, svg: createSvg(scaleArtwork(BUS_SILHOUETTE, 1.3)) },
  { fileName: 'splash.png', size: 768, svg: createSvg(BUS) },
];
