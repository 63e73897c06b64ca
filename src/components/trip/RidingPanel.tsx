import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RULES } from '../../constants/rules.generated';
import { radii, spacing } from '../../constants/theme';
import type { ActiveTrip } from '../../hooks/useActiveTrip';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStylesHook } from '../../hooks/useTheme';
import type { DirectionStop } from '../../models/catalogue';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';
import { RideDiagram } from './RideDiagram';

function ExitStopRow({
  exitStop,
  stopsLeft,
}: {
  exitStop: DirectionStop | null;
  stopsLeft: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const countdown =
    stopsLeft > 0 ? t('trip.riding.stopsLeft', { count: stopsLeft }) : t('trip.riding.exitReached');
  return (
    <Touchable onPress={() => navigation.navigate('ExitStop')} style={styles.exitRow}>
      <Icon name={exitStop ? 'notifications' : 'notifications-outline'} color="accent" />
      <View style={styles.grow}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {exitStop
            ? t('trip.riding.exitAt', { stop: exitStop.name })
            : t('trip.riding.chooseExit')}
        </AppText>
        <AppText variant="detail" color="textSecondary" numberOfLines={2}>
          {exitStop ? countdown : t('trip.riding.chooseExitHint')}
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
        <AppText variant="detail" color="textSecondary" numberOfLines={1}>
          {`${nextStop ? nextStopLabel : t('trip.riding.lastStop')} · ${t('common.towards', { headsign: direction.headsign })}`}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'subheading' : 'heading'} numberOfLines={2}>
          {(nextStop ?? stops[stops.length - 1]).name}
        </AppText>
      </View>
      <RideDiagram
        route={route}
        intermediateStopCount={Math.max(0, stopsLeft - 1)}
        hasExitStop={exitStop !== null}
      />
      <ExitStopRow exitStop={exitStop} stopsLeft={stopsLeft} />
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
  compactPanel: { gap: spacing.xs, paddingBottom: spacing.inset },
  grow: { flex: 1 },
  exitRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inset,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  points: { gap: 6 },
  pointsLabels: { flexDirection: 'row', gap: spacing.sm },
}));
