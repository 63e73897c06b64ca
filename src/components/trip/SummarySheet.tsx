import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RULES } from '../../constants/rules.generated';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { useUser } from '../../hooks/useUser';
import type { TripSummary } from '../../models/trip';
import { dismissTripSummary, useTripStore } from '../../stores/tripStore';
import { formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { LevelProgress } from '../profile/LevelProgress';
import { TripRouteLine } from './TripRouteLine';

export function SummarySheet({ summary: { trip, isPending } }: { summary: TripSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const isUploadFailing = useTripStore((state) => state.isUploadFailing);
  const reason = trip.endReason ?? 'stopped';
  const isAtDailyCap = user !== null && user.pointsToday >= RULES.dailyPointsCap;

  return (
    <Sheet
      title={t(reason === 'stopped' ? 'trip.summary.title' : 'trip.summary.expiredTitle')}
      onClose={dismissTripSummary}
    >
      <AppText variant="detail" color="textSecondary">
        {t(`trip.summary.reason.${reason}`)}
      </AppText>
      <TripRouteLine target={trip} />
      <View style={styles.tiles}>
        <View accessible style={styles.tile}>
          <AppText variant="detail" color="textSecondary">
            {t('trip.summary.duration')}
          </AppText>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatDuration(trip.elapsedSeconds)}
          </AppText>
        </View>
        <View accessible style={[styles.tile, styles.pointsTile]}>
          <AppText variant="detail" color="live">
            {t('trip.summary.points')}
          </AppText>
          <AppText variant="title" color="live">{`+${trip.pointsEarned}`}</AppText>
        </View>
      </View>
      {isPending && isUploadFailing && (
        <Notice icon="cloud-offline" message={t('trip.summary.pending')} />
      )}
      {isAtDailyCap && (
        <Notice
          icon="trophy"
          tone="accent"
          message={t('trip.summary.dailyCap', { max: RULES.dailyPointsCap })}
        />
      )}
      {user && <LevelProgress user={user} variant="subheading" />}
      <Button label={t('trip.summary.done')} onPress={dismissTripSummary} />
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.inset,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  pointsTile: { backgroundColor: colors.liveTint },
}));
