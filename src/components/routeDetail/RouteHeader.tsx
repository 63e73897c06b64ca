import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MODE_ICONS } from '../../constants/icons';
import { fonts, radii, spacing } from '../../constants/theme';
import type { Route, RouteDirection } from '../../models/api';
import { getRouteLabel } from '../../services/favourites/favourites';
import { getRouteColor, getTextColorOn } from '../../utils/color';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { FavouriteButton } from '../favourites/FavouriteButton';

/** Longer names take the next smaller type size. */
const MAX_DISPLAY_NAME_LENGTH = 18;

/** The fixed bar. It names the route once `RouteTitle` has scrolled out of view. */
export function RouteBar({ route, hasTitle }: { route: Route; hasTitle: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const backgroundColor = getRouteColor(route);
  const color = getTextColorOn(backgroundColor);
  return (
    <View style={[styles.bar, { backgroundColor, paddingTop: insets.top + spacing.xs }]}>
      {isFocused && <StatusBar style={color === '#FFFFFF' ? 'light' : 'dark'} />}
      <IconButton
        variant="scrim"
        icon="chevron-back"
        hexColor={color}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <AppText variant="bodyStrong" numberOfLines={1} style={[styles.barTitle, { color }]}>
        {hasTitle ? getRouteLabel(route) : ''}
      </AppText>
      <FavouriteButton routeId={route.id} variant="scrim" hexColor={color} />
    </View>
  );
}

export function RouteTitle({ route, direction }: { route: Route; direction: RouteDirection }) {
  const { t } = useTranslation();
  const backgroundColor = getRouteColor(route);
  const color = getTextColorOn(backgroundColor);
  const summary = [
    t(`common.mode.${route.mode}`),
    route.directions
      .map(({ headsign }) => headsign)
      .reverse()
      .join(' – '),
    t(`routeDetail.${route.mode === 'metro' ? 'stationCount' : 'stopCount'}`, {
      count: direction.stopIds.length,
    }),
  ];
  return (
    <View style={[styles.title, { backgroundColor }]}>
      {/* Keeps the colour unbroken while iOS bounces the list past its top. */}
      <View style={[styles.overscroll, { backgroundColor }]} />
      <View style={styles.nameRow}>
        {route.code !== '' && (
          <View style={[styles.code, { backgroundColor: color }]}>
            <AppText
              variant="subheading"
              maxFontSizeMultiplier={1.2}
              style={[styles.codeText, { color: backgroundColor }]}
            >
              {route.code}
            </AppText>
          </View>
        )}
        <AppText
          role="heading"
          variant={route.name.length > MAX_DISPLAY_NAME_LENGTH ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.4}
          style={[styles.text, { color }]}
        >
          {route.name}
        </AppText>
      </View>
      <View style={styles.summaryRow}>
        <Icon name={MODE_ICONS[route.mode]} size={16} hexColor={color} />
        <AppText variant="detail" style={[styles.text, styles.summary, { color }]}>
          {summary.join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.inset,
    paddingBottom: spacing.xs,
  },
  barTitle: { flex: 1, textAlign: 'center' },
  title: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  overscroll: { position: 'absolute', top: -600, left: 0, right: 0, height: 600 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  code: {
    minWidth: 44,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    borderCurve: 'continuous',
  },
  codeText: { fontFamily: fonts.bold, textAlign: 'center' },
  text: { flex: 1 },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { fontFamily: fonts.medium },
});
