import type { Route } from '../models/api';
import { getContrastRatio, getRouteColor } from '../utils/color';
import { useTheme } from './useTheme';

const MIN_LINE_CONTRAST = 3;
const WHITE_RATIO = 0.35;

function mixWithWhite(hexColor: string): string {
  return hexColor.replace(/[0-9a-f]{2}/gi, (channel) =>
    Math.round(parseInt(channel, 16) * (1 - WHITE_RATIO) + 255 * WHITE_RATIO).toString(16),
  );
}

/** Returns the route's colour for a thin line, lightened where it would fade into a dark surface. */
export function useRouteLineColor(route: Route): string {
  const { colors, isDark } = useTheme();
  const color = getRouteColor(route);
  const isDim = isDark && getContrastRatio(color, colors.surface) < MIN_LINE_CONTRAST;
  return isDim ? mixWithWhite(color) : color;
}
