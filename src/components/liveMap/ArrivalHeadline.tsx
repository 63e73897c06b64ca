import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { RouteView } from '../../hooks/useRouteView';
import { useTheme } from '../../hooks/useTheme';
import type { IncomingArrival } from '../../services/arrivals/arrivals';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { formatEstimate, formatStopsAway } from '../route/arrivalText';
import { describeAbsence } from './describeAbsence';

function IncomingHeadline({ view, arrival }: { view: RouteView; arrival: IncomingArrival }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View accessible style={styles.headline}>
      <View style={styles.figures}>
        <AppText
          variant={isCompact ? 'heading' : 'display'}
          color={arrival.isFaded ? 'text' : 'live'}
        >
          {formatEstimate(arrival.estimate)}
        </AppText>
        <AppText variant={isCompact ? 'detailStrong' : 'bodyStrong'}>
          {formatStopsAway(t, view.route.mode, arrival.stopsAway)}
        </AppText>
      </View>
      <AppText variant="detail" color="textSecondary" numberOfLines={1}>
        {t('map.estimateAt', { stop: view.riderStop?.name })}
      </AppText>
    </View>
  );
}

/** Answers "is it coming?": the next incoming vehicle, or why there is none. */
export function ArrivalHeadline({ view }: { view: RouteView }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const [firstArrival] = view.arrivals;
  if (firstArrival?.status === 'incoming')
    return <IncomingHeadline view={view} arrival={firstArrival} />;

  const { title, detail } = describeAbsence(t, view);
  return (
    <View style={styles.absence}>
      {view.activity.status === 'loading' && (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <View accessible style={styles.headline}>
        <AppText variant={isCompact ? 'detailStrong' : 'subheading'}>{title}</AppText>
        {detail !== null && (
          <AppText variant="detail" color="textSecondary" numberOfLines={isCompact ? 1 : 2}>
            {detail}
          </AppText>
        )}
      </View>
      {view.activity.status === 'error' && (
        <Button
          size="small"
          variant="tinted"
          label={t('common.retry')}
          onPress={view.activity.refetch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  absence: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 56 },
});
