import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RULES } from '../../constants/rules.generated';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import type { ActiveTrip } from '../../hooks/useActiveTrip';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';
import { RideDiagram } from './RideDiagram';

function ExitStopRow({ activeTrip, stopsLeft }: { activeTrip: ActiveTrip; stopsLeft: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { exitStop, session } = activeTrip;
  const isNear = exitStop !== null && session.isExitAlertShown;

  let detail: string = t('trip.riding.chooseExitHint');
  if (exitStop && stopsLeft <= 0) detail = t('trip.riding.exitReached');
  else if (isNear) detail = t('trip.exitAlert.title');
  else if (exitStop) detail = t('trip.riding.stopsLeft', { count: stopsLeft });

  return (
    <Touchable
      onPress={() => navigation.navigate('ExitStop')}
      style={[styles.exitRow, isNear && styles.nearExitRow]}
    >
      <Icon
        name={exitStop ? 'notifications' : 'notifications-outline'}
        color={isNear ? 'warning' : 'accent'}
      />
      <View style={styles.grow}>
        <AppText variant={isCompact ? 'captionStrong' : 'detailStrong'} numberOfLines={2}>
          {exitStop
            ? t('trip.riding.exitAt', { stop: exitStop.name })
            : t('trip.riding.chooseExit')}
        </AppText>
        <AppText
          variant={isCompact ? 'caption' : 'detail'}
          color={isNear ? 'warning' : 'textSecondary'}
          numberOfLines={2}
        >
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

/** The content of the map's panel while the rider shares a trip. */
export function RidingPanel({ activeTrip }: { activeTrip: ActiveTrip }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { route, direction, stops, nextStop, exitStop, session } = activeTrip;
  const stopsLeft = (exitStop?.index ?? stops.length - 1) - (nextStop?.index ?? stops.length) + 1;
  const points = session.trip.pointsEarned;
  const nextStopLabel = t(
    route.mode === 'metro' ? 'trip.riding.nextStation' : 'trip.riding.nextStop',
  );

  return (
    <View style={[styles.panel, isCompact && styles.compactPanel]}>
      <View>
        <AppText variant={isCompact ? 'caption' : 'detail'} color="textSecondary" numberOfLines={1}>
          {`${nextStop ? nextStopLabel : t('trip.riding.lastStop')} · ${t('common.towards', { headsign: direction.headsign })}`}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'bodyStrong' : 'heading'} numberOfLines={2}>
          {(nextStop ?? stops[stops.length - 1]).name}
        </AppText>
      </View>
      <RideDiagram
        route={route}
        intermediateStopCount={Math.max(0, stopsLeft - 1)}
        hasExitStop={exitStop !== null}
      />
      <ExitStopRow activeTrip={activeTrip} stopsLeft={stopsLeft} />
      {!isCompact && (
        <View style={styles.points}>
          <View style={styles.pointsLabels}>
            <AppText variant="detail" color="textSecondary" style={styles.grow}>
              {t('trip.riding.points')}
            </AppText>
            <AppText variant="detailStrong">
              {t('trip.riding.pointsOf', { points, max: RULES.tripMaxPoints })}
            </AppText>
          </View>
          <ProgressBar
            value={points / RULES.tripMaxPoints}
            label={t('trip.riding.points')}
            color="live"
            height={7}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { gap: 10, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  compactPanel: { gap: spacing.xs, paddingHorizontal: spacing.inset, paddingBottom: spacing.inset },
  grow: { flex: 1 },
  exitRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  nearExitRow: { backgroundColor: colors.warningTint },
  points: { gap: 6 },
  pointsLabels: { flexDirection: 'row', gap: spacing.sm },
}));
