import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useRiderLocation } from '../../hooks/useRiderLocation';
import type { LatLon } from '../../models/geo';
import type { EndpointKind } from '../../models/plan';
import { clearRecentPoints, useRecentPointsStore } from '../../stores/recentPointsStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { MapPanel } from '../common/MapPanel';
import { PlaceRow } from './PlaceRow';
import { describePoint } from './planText';

interface PickerPanelProps {
  kind: EndpointKind;
  /** The point under the crosshair; null while the map moves. */
  point: LatLon | null;
  /** The other end of the trip, which is not offered again. */
  otherPoint: LatLon | null;
  onChoosePoint: (point: LatLon) => void;
  onChooseRiderLocation: () => void;
  /** Absent when there is no earlier choice to return to. */
  onCancel?: () => void;
  onCoveredHeightChange: (height: number) => void;
}

function RiderLocationRow({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation();
  const { status, requestAccess } = useRiderLocation();
  const isBlocked = status !== 'ready' && status !== 'locating';
  return (
    <PlaceRow
      icon="navigate"
      title={t('plan.useMyLocation')}
      detail={
        status === 'ready' || status === 'undetermined' ? undefined : t(`plan.location.${status}`)
      }
      onPress={() => {
        onChoose();
        if (isBlocked) void requestAccess();
      }}
    />
  );
}

export function PickerPanel({
  kind,
  point,
  otherPoint,
  onChoosePoint,
  onChooseRiderLocation,
  onCancel,
  onCoveredHeightChange,
}: PickerPanelProps) {
  const { t } = useTranslation();
  const index = useCatalogue();
  const isCompact = useIsCompact();
  const recentPoints = useRecentPointsStore((state) => state.points);
  const offeredPoints = recentPoints.filter(
    ({ lat, lon }) => lat !== otherPoint?.lat || lon !== otherPoint.lon,
  );

  const placeRows = [
    ...(kind === 'origin'
      ? [<RiderLocationRow key="rider" onChoose={onChooseRiderLocation} />]
      : []),
    ...offeredPoints.map((recentPoint) => (
      <PlaceRow
        key={`${recentPoint.lat},${recentPoint.lon}`}
        icon="time-outline"
        title={describePoint(t, index, recentPoint).title}
        onPress={() => onChoosePoint(recentPoint)}
      />
    )),
  ];
  const visibleRowCount = isCompact ? 1 : 2;

  return (
    <MapPanel
      onCoveredHeightChange={onCoveredHeightChange}
      details={
        offeredPoints.length > 0 && (
          <View style={styles.details}>
            {placeRows.slice(visibleRowCount)}
            <Button
              label={t('plan.clearRecentPoints')}
              variant="plain"
              size="small"
              onPress={clearRecentPoints}
            />
          </View>
        )
      }
    >
      <View style={[styles.summary, placeRows.length === 0 && styles.summaryWithoutRows]}>
        <AppText variant="detail" color="textSecondary" style={styles.hint}>
          {t(`plan.pickHint.${kind}`)}
        </AppText>
        <View style={styles.actions}>
          {onCancel && <Button label={t('common.cancel')} variant="neutral" onPress={onCancel} />}
          <Button
            label={t(`plan.confirm.${kind}`)}
            isDisabled={!point}
            onPress={() => point && onChoosePoint(point)}
            style={styles.confirm}
          />
        </View>
        {placeRows.slice(0, visibleRowCount)}
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  summaryWithoutRows: { paddingBottom: spacing.sm },
  hint: { textAlign: 'center', marginBottom: 10 },
  actions: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  confirm: { flex: 1 },
  details: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
