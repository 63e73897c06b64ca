import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

import { darkTheme, lightTheme } from '../../src/constants/theme';
import { getContrastRatio } from '../../src/utils/color';

extend([mixPlugin]);

const lightPalette = {
  land: '#EDEDE1',
  urban: '#F1EEE6',
  industrial: '#E9E6E2',
  campus: '#F2E8D0',
  hospital: '#F6E2DF',
  grass: '#DAE9C3',
  wood: '#CFE2B6',
  park: '#C9E5AE',
  water: '#9CCBEA',
  path: '#CFC8B6',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  motorway: '#FBE3B0',
  streetCasing: '#DDD7C9',
  avenueCasing: '#CEC7B5',
  motorwayCasing: '#E9C987',
  label: '#62656C',
  strongLabel: '#33363C',
  parkLabel: '#356B2F',
  waterLabel: '#2A6490',
  halo: '#F7F6F0',
  routeCasing: '#FFFFFF',
  stop: '#FFFFFF',
  surface: lightTheme.colors.surface,
  text: lightTheme.colors.text,
  rider: lightTheme.colors.rider,
  reliefOpacity: 0.42,
  /** Lowest contrast ratio of a route's line with the land. */
  minRouteContrast: 1.5,
};

export type Palette = typeof lightPalette;

const darkPalette: Palette = {
  land: '#151F27',
  urban: '#18242D',
  industrial: '#1B2630',
  campus: '#222B33',
  hospital: '#292632',
  grass: '#172F2B',
  wood: '#16302A',
  park: '#17382F',
  water: '#15405C',
  path: '#2F3F4C',
  street: '#2B3A47',
  avenue: '#3D4F60',
  motorway: '#51667A',
  streetCasing: '#151F27',
  avenueCasing: '#151F27',
  motorwayCasing: '#151F27',
  label: '#93A3B3',
  strongLabel: '#DCE4EC',
  parkLabel: '#86C3A0',
  waterLabel: '#7DB4DC',
  halo: '#121B22',
  routeCasing: '#0C1218',
  stop: '#FFFFFF',
  surface: darkTheme.colors.surface,
  text: darkTheme.colors.text,
  rider: darkTheme.colors.rider,
  reliefOpacity: 0.85,
  minRouteContrast: 4.5,
};

export function getPalette(isDark: boolean): Palette {
  return isDark ? darkPalette : lightPalette;
}

const LIGHTNESS_STEP = 0.02;
const MUTED_LAND_RATIO = 0.55;

/** Returns `color`, darkened or lightened just enough to stand out from the land. */
export function getLineColor(color: string, palette: Palette): string {
  const step = colord(palette.land).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let lineColor = colord(color);
  while (getContrastRatio(lineColor.toHex(), palette.land) < palette.minRouteContrast) {
    lineColor = lineColor.lighten(step);
  }
  return lineColor.toHex();
}

export function getMutedLineColor(color: string, palette: Palette): string {
  return colord(getLineColor(color, palette)).mix(palette.land, MUTED_LAND_RATIO).toHex();
}
