import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useOpenRouteOnMap } from '../../hooks/useOpenRoute';
import { useRouteLineColor } from '../../hooks/useRouteLineColor';
import { createStylesHook } from '../../hooks/useTheme';
import type { PlanOption } from '../../models/plan';
import { formatDistance } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { RouteBadge } from '../route/RouteBadge';
import { formatStopAction, formatTravelTime, MIN_SHOWN_WALK_M } from './planText';

const RAIL_WIDTH = 24;
const STOP_SIZE = 16;

interface LegStepsProps {
  option: PlanOption;
  legIndex: number;
  /** What riders report about the next vehicle. */
  liveStatus: ReactNode;
}

interface StopStepProps {
  color: string;
  isLast?: boolean;
  children: ReactNode;
}

function WalkStep({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.walkStep}>
      <View style={styles.rail}>
        <Icon name="walk" size={17} color="textSecondary" />
      </View>
      <AppText variant="detail" color="textSecondary" style={styles.grow}>
        {label}
      </AppText>
    </View>
  );
}

function StopStep({ color, isLast = false, children }: StopStepProps) {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.stop, { borderColor: color }]} />
        {!isLast && <View style={[styles.line, { backgroundColor: color }]} />}
      </View>
      <View style={styles.grow}>{children}</View>
    </View>
  );
}

/** The timeline of one leg: the walk to it, the ride, and the walk that follows the last leg. */
export function LegSteps({ option: { legs, finalWalkM }, legIndex, liveStatus }: LegStepsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openRouteOnMap = useOpenRouteOnMap();
  const { route, direction, walkM, boardStop, alightStop, rideSeconds } = legs[legIndex];
  const color = useRouteLineColor(route);
  const nextLeg = legs[legIndex + 1];
  const nextWalkM = nextLeg?.walkM ?? finalWalkM;
  const rideSummary = [
    t('common.towards', { headsign: direction.headsign }),
    t(route.mode === 'metro' ? 'plan.stationCount' : 'plan.stopCount', {
      count: alightStop.index - boardStop.index,
    }),
    formatTravelTime(t, rideSeconds),
  ].join(' · ');

  return (
    <View style={styles.steps}>
      {walkM >= MIN_SHOWN_WALK_M && (
        <WalkStep label={t('plan.walkToStop', { distance: formatDistance(walkM) })} />
      )}
      <View>
        <StopStep color={color}>
          <AppText variant="detailStrong">{formatStopAction(t, 'board', boardStop)}</AppText>
          <Touchable
            accessibilityHint={t('plan.openRoute')}
            onPress={() => openRouteOnMap(route.id, direction.directionId)}
            style={styles.route}
          >
            <View style={styles.routeHeader}>
              <RouteBadge route={route} size="small" />
              <AppText variant="detailStrong" numberOfLines={2} style={styles.grow}>
                {route.name}
              </AppText>
              <Icon name="chevron-forward" size={16} color="textSecondary" />
            </View>
            <AppText variant="caption" color="textSecondary">
              {rideSummary}
            </AppText>
            {liveStatus}
          </Touchable>
        </StopStep>
        <StopStep color={color} isLast>
          <AppText variant="detailStrong">{formatStopAction(t, 'alight', alightStop)}</AppText>
        </StopStep>
      </View>
      {nextWalkM >= MIN_SHOWN_WALK_M && (
        <WalkStep
          label={t(nextLeg ? 'plan.walkToTransfer' : 'plan.walkToDestination', {
            distance: formatDistance(nextWalkM),
          })}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  steps: { gap: 6 },
  step: { flexDirection: 'row', gap: spacing.sm },
  walkStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    marginTop: 2,
    borderWidth: 4,
    borderRadius: radii.pill,
  },
  line: { flex: 1, width: 5, marginTop: -1, marginBottom: -3 },
  grow: { flex: 1 },
  route: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginVertical: 6,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  routeHeader: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
