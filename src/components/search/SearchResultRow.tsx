import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fonts, radii, spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { createStylesHook } from '../../hooks/useTheme';
import type { Route } from '../../models/api';
import { getRouteColor } from '../../utils/color';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { RouteBadge } from '../route/RouteBadge';

interface SearchResultRowProps {
  route: Route;
  onPress: (routeId: string) => void;
}

/** Shows the whole name and both terminals, which tell branches of one code apart. */
export const SearchResultRow = memo(function SearchResultRow({
  route,
  onPress,
}: SearchResultRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const catalogue = useCatalogue();
  const { stopIds } = route.directions[0];
  const terminalIds = [stopIds[0], stopIds[stopIds.length - 1]];
  const borderColor = getRouteColor(route);
  return (
    <Touchable onPress={() => onPress(route.id)} style={styles.row}>
      <View style={styles.identity}>
        <RouteBadge route={route} />
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          style={styles.mode}
        >
          {t(`common.mode.${route.mode}`)}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" style={styles.name}>
          {route.name}
        </AppText>
        {terminalIds.map((stopId, index) => (
          <View key={index} style={styles.terminal}>
            <View style={[styles.dot, { borderColor }]} />
            <AppText
              variant="detail"
              color="textSecondary"
              numberOfLines={1}
              style={styles.terminalName}
            >
              {catalogue.getStop(stopId)?.name}
            </AppText>
          </View>
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  identity: { minWidth: 64, alignItems: 'center', gap: spacing.xs },
  mode: { fontFamily: fonts.medium, fontSize: 11, letterSpacing: -0.2 },
  text: { flex: 1 },
  name: { marginBottom: 2, fontSize: 15, lineHeight: 20 },
  terminal: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderWidth: 2, borderRadius: radii.pill },
  terminalName: { flex: 1, fontSize: 13, lineHeight: 18 },
}));
