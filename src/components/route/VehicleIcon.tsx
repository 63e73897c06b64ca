import { View } from 'react-native';

import { getVehicleIcon } from '../../constants/icons';
import { opacity, radii } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { Route, VehicleType } from '../../models/api';
import { getRouteColor, getTextColorOn } from '../../utils/color';
import { Icon } from '../common/Icon';

interface VehicleIconProps {
  route: Route;
  type: VehicleType;
  size: number;
  isDimmed?: boolean;
}

/** A vehicle's marker, as drawn in lists and diagrams. */
export function VehicleIcon({ route, type, size, isDimmed = false }: VehicleIconProps) {
  const styles = useStyles();
  const backgroundColor = getRouteColor(route);
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor },
        isDimmed && styles.dimmed,
      ]}
    >
      <Icon
        name={getVehicleIcon(type, route.mode)}
        size={Math.round(size / 2)}
        hexColor={getTextColorOn(backgroundColor)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  dimmed: { opacity: opacity.disabled },
}));
