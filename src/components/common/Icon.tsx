import Ionicons from '@expo/vector-icons/Ionicons';

import type { IconName } from '../../constants/icons';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from data, such as a route's, in place of `color`. */
  hexColor?: string;
}

/** A decorative glyph: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text', hexColor }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={hexColor ?? colors[color]} aria-hidden />;
}
