import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RULES } from '../../constants/rules.generated';
import { radii, spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { RouteSelection } from '../../hooks/useRouteView';
import { useSendReport } from '../../hooks/useSendReport';
import { useUser } from '../../hooks/useUser';
import type { Crowding, DirectionId, ReportType } from '../../models/api';
import { findOppositeDirection, suggestRouteDirection } from '../../services/activity/direction';
import { useLocationStore } from '../../stores/locationStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { DirectionControl } from '../route/DirectionControl';
import { RouteBadge } from '../route/RouteBadge';
import { CrowdingPicker } from './CrowdingPicker';
import { RejectionNotice } from './RejectionNotice';

const REPORT_POINTS: Record<ReportType, number> = {
  saw_pass: RULES.sawPassPoints,
  boarded: RULES.boardedPoints,
};

interface ReportSheetProps {
  selection: RouteSelection;
  type: ReportType;
  onClose: () => void;
  onSent: () => void;
  onSessionExpired: () => void;
}

export function ReportSheet({
  selection: { route, direction },
  type,
  onClose,
  onSent,
  onSessionExpired,
}: ReportSheetProps) {
  const { t } = useTranslation();
  const index = useCatalogue();
  const pointsToday = useUser()?.pointsToday ?? 0;
  const { sendReport, isSending, rejection, clearRejection } = useSendReport({
    onSent,
    onSessionExpired,
  });

  // The suggestion uses the position at opening, so that it never changes under the rider's finger.
  const [{ position }] = useState(useLocationStore.getState);
  const [directionId, setDirectionId] = useState(() =>
    position
      ? suggestRouteDirection(index, route, position, direction.directionId)
      : direction.directionId,
  );
  const [crowding, setCrowding] = useState<Crowding | null>(null);

  const nearestStop = position && index.findNearestDirectionStop(direction, position);
  const isAtStop = nearestStop && nearestStop.distanceM <= RULES.reportMaxDistanceM;
  const points = Math.min(REPORT_POINTS[type], RULES.dailyPointsCap - pointsToday);

  function sendTowards(nextDirectionId: DirectionId): void {
    setDirectionId(nextDirectionId);
    void sendReport({ routeId: route.id, directionId: nextDirectionId, type, crowding });
  }

  return (
    <Sheet title={t(`report.type.${type}`)} onClose={onClose}>
      <View style={styles.row}>
        <RouteBadge route={route} size="small" />
        <AppText variant="detail" color="textSecondary" numberOfLines={2} style={styles.rowText}>
          {isAtStop ? t('report.nearStop', { stop: nearestStop.stop.name }) : route.name}
        </AppText>
      </View>
      <View style={styles.question}>
        <AppText variant="detailStrong" color="textSecondary">
          {t('report.directionQuestion')}
        </AppText>
        <DirectionControl route={route} value={directionId} onChange={setDirectionId} />
      </View>
      <View style={styles.question}>
        <AppText variant="detailStrong" color="textSecondary">
          {t('report.crowdingQuestion')}
        </AppText>
        <CrowdingPicker value={crowding} onChange={setCrowding} />
      </View>
      {rejection ? (
        <RejectionNotice
          rejection={rejection}
          oppositeDirection={findOppositeDirection(route, directionId)}
          onSendOpposite={(opposite) => sendTowards(opposite.directionId)}
          onWaitEnd={clearRejection}
        />
      ) : (
        <View style={styles.row}>
          <Icon name="shield-checkmark-outline" size={16} color="textSecondary" />
          <AppText variant="detail" color="textSecondary" style={styles.rowText}>
            {t('report.privacy')}
          </AppText>
        </View>
      )}
      <Button
        label={t('report.send')}
        isLoading={isSending}
        isDisabled={rejection?.reason === 'rate_limited'}
        onPress={() => sendTowards(directionId)}
        accessory={
          points > 0 && (
            <View style={styles.points}>
              <AppText variant="captionStrong" color="onButton">
                {t('report.pointsPreview', { points })}
              </AppText>
            </View>
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowText: { flex: 1 },
  question: { gap: spacing.sm },
  points: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(0, 0, 0, 0.22)',
  },
});
