import type { Route } from '../models/api';

const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Each entry carries white text at 4.5:1 and stands out on the light and the dark map. */
const ROUTE_PALETTE = [
  '#C2255C',
  '#0B7285',
  '#5F3DC4',
  '#A9510B',
  '#2B7D3C',
  '#1864AB',
  '#9C36B5',
  '#C2410C',
] as const;

/** A line lighter than this cannot be told from the streets. */
const MAX_ROUTE_LUMINANCE = 0.85;

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG contrast ratio of two `#RRGGBB` colours. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns black or white, whichever reads better on `background`; always at least 4.5:1. */
export function getTextColorOn(background: string): string {
  return getContrastRatio(background, WHITE) >= 4.5 ? WHITE : BLACK;
}

/** Returns the route's own colour, or a stable one from the palette when it has no usable one. */
export function getRouteColor({ id, color }: Pick<Route, 'id' | 'color'>): string {
  if (color && getLuminance(color) <= MAX_ROUTE_LUMINANCE) return color;
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521, 0);
  return ROUTE_PALETTE[hash % ROUTE_PALETTE.length];
}
