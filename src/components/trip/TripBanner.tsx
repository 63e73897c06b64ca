import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { RULES } from '../../constants/rules.generated';
import { MIN_TOUCH_SIZE, radii, shadows, spacing, type ColorName } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useNow } from '../../hooks/useNow';
import { useOpenRouteOnMap } from '../../hooks/useOpenRoute';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { useTrackingActions } from '../../hooks/useTripTracking';
import type { SharingStatus, TripSession } from '../../models/trip';
import { getElapsedSeconds } from '../../services/trip/session';
import { getSharingStatus } from '../../services/trip/status';
import { useTripStore } from '../../stores/tripStore';
import { formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { RouteBadge } from '../route/RouteBadge';

const STATUS_ICONS: Record<SharingStatus, { name: IconName; color: ColorName }> = {
  sharing: { name: 'radio', color: 'live' },
  foreground_only: { name: 'radio', color: 'live' },
  starting: { name: 'radio-outline', color: 'textSecondary' },
  paused: { name: 'pause-circle', color: 'warning' },
  offline: { name: 'cloud-offline', color: 'warning' },
  off_route: { name: 'alert-circle', color: 'warning' },
  interrupted: { name: 'refresh-circle', color: 'warning' },
  weak_signal: { name: 'cellular-outline', color: 'warning' },
};

function StatusHint({ status }: { status: Exclude<SharingStatus, 'sharing' | 'starting'> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { resume, allowBackground } = useTrackingActions();
  const actions: Partial<Record<SharingStatus, { label: string; onPress: () => void }>> = {
    paused: { label: t('trip.resume'), onPress: resume },
    foreground_only: { label: t('trip.allowBackground'), onPress: allowBackground },
  };
  const action = actions[status];
  return (
    <View style={styles.hint}>
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        color="warning"
        style={styles.hintText}
      >
        {t(`trip.hint.${status}`, { minutes: RULES.tripOffRouteSeconds / 60 })}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.hintAction}>
          <AppText variant="detailStrong" color="warning">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function SessionBanner({ session }: { session: TripSession }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tripEngine } = useServices();
  const openRouteOnMap = useOpenRouteOnMap();
  const nowMs = useNow(1000, useIsScreenVisible());
  const isOffline = useIsOffline();
  const isCompact = useIsCompact();
  const trackingMode = useTripStore((state) => state.trackingMode);
  const isUploadFailing = useTripStore((state) => state.isUploadFailing) || isOffline;
  const { routeId, directionId, pointsEarned } = session.trip;
  const route = useCatalogue().getRoute(routeId);
  const status = getSharingStatus(session, { trackingMode, isUploadFailing }, nowMs);
  const elapsed = formatDuration(getElapsedSeconds(session, nowMs));

  return (
    <View style={styles.banner}>
      <View style={styles.row}>
        <Touchable onPress={() => openRouteOnMap(routeId, directionId)} style={styles.summary}>
          {route && <RouteBadge route={route} size={isCompact ? 'small' : 'regular'} />}
          <View style={styles.text}>
            <View style={styles.title}>
              <Icon size={17} {...STATUS_ICONS[status]} />
              <AppText
                variant={isCompact ? 'detailStrong' : 'bodyStrong'}
                numberOfLines={1}
                style={styles.text}
              >
                {t(`trip.status.${status}`)}
              </AppText>
            </View>
            <AppText
              variant={isCompact ? 'caption' : 'detail'}
              color="textSecondary"
              numberOfLines={1}
              style={styles.figures}
            >
              {`${elapsed} · ${t('common.pointsAwarded', { count: pointsEarned })}`}
            </AppText>
          </View>
        </Touchable>
        <Button label={t('trip.stop')} variant="danger" size="small" onPress={tripEngine.stop} />
      </View>
      {status !== 'sharing' && status !== 'starting' && <StatusHint status={status} />}
    </View>
  );
}

/** The bar that heads every tab while the rider has an active trip. */
export function TripBanner() {
  const session = useTripStore((state) => state.session);
  return session && <SessionBanner session={session} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    borderRadius: radii.panel,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    ...shadows.medium,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.inset,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  figures: { fontVariant: ['tabular-nums'] },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    backgroundColor: colors.warningTint,
  },
  hintText: { flex: 1, paddingVertical: spacing.sm },
  hintAction: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: spacing.inset },
}));
