import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REPORT_ICONS } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsProximityAlertOn, useProximityAlert } from '../../hooks/useProximityAlert';
import type { RouteView } from '../../hooks/useRouteView';
import { useRequireSignIn } from '../../hooks/useSignIn';
import { useStartSharing } from '../../hooks/useStartSharing';
import type { ReportType } from '../../models/api';
import { setPendingAction } from '../../stores/sessionStore';
import { ActionRow } from '../common/ActionRow';
import { Button } from '../common/Button';
import { Divider } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { MapPanel } from '../common/MapPanel';
import { ReportSheet } from '../report/ReportSheet';
import { ApproachDiagram } from './ApproachDiagram';
import { ArrivalHeadline } from './ArrivalHeadline';
import { RouteHeader } from './RouteHeader';
import { ShareOffer } from './ShareOffer';
import { VehicleList } from './VehicleList';
import { VehiclePills } from './VehiclePills';

interface RoutePanelProps {
  view: RouteView;
  onCoveredHeightChange: (height: number) => void;
  onVehiclePress: (vehicleId: string) => void;
}

/** The Map's panel for a rider who is waiting for the selected route. */
export function RoutePanel({ view, onCoveredHeightChange, onVehiclePress }: RoutePanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn();
  const { startSharing, isStarting } = useStartSharing();
  const isAlertOn = useIsProximityAlertOn(view);
  const toggleAlert = useProximityAlert(view);
  const [reportType, setReportType] = useState<ReportType | null>(null);
  const [isShareOffered, setIsShareOffered] = useState(false);

  const { route, direction, riderStop, arrivals } = view;
  const target = { routeId: route.id, directionId: direction.directionId };
  const [nextArrival, followingArrival] = arrivals.filter(
    (arrival) => arrival.status === 'incoming',
  );

  const approach = riderStop && nextArrival && (
    <>
      <VehiclePills arrival={nextArrival} following={followingArrival} />
      <ApproachDiagram view={view} riderStop={riderStop} />
    </>
  );

  const details = (
    <>
      {isCompact && approach && <View style={styles.content}>{approach}</View>}
      <VehicleList view={view} onVehiclePress={onVehiclePress} />
      <Divider />
      <ActionRow
        icon="list"
        label={t('map.routeDetail')}
        onPress={() => navigation.navigate('RouteDetail', target)}
      />
    </>
  );

  const renderReportButton = (type: ReportType, variant: 'primary' | 'tinted') => (
    <Button
      size="tile"
      variant={variant}
      icon={REPORT_ICONS[type]}
      label={t(`report.type.${type}`)}
      isDisabled={isOffline}
      onPress={() => requireSignIn(() => setReportType(type))}
    />
  );

  return (
    <>
      <MapPanel details={details} onCoveredHeightChange={onCoveredHeightChange}>
        <View style={styles.content}>
          <RouteHeader route={route} direction={direction} />
          {isShareOffered ? (
            <ShareOffer onDismiss={() => setIsShareOffered(false)} />
          ) : (
            <>
              <View style={styles.headlineRow}>
                <ArrivalHeadline view={view} />
                {riderStop && view.activity.status === 'ready' && (
                  <IconButton
                    variant={isAlertOn ? 'primary' : 'tinted'}
                    icon={isAlertOn ? 'notifications' : 'notifications-outline'}
                    label={t(isAlertOn ? 'map.alert.disable' : 'map.alert.enable')}
                    onPress={toggleAlert}
                  />
                )}
              </View>
              {!isCompact && approach}
            </>
          )}
          <View style={styles.actions}>
            {!isShareOffered && renderReportButton('saw_pass', 'tinted')}
            {!isShareOffered && renderReportButton('boarded', 'primary')}
            <Button
              size={isShareOffered ? 'large' : 'tile'}
              variant={isShareOffered ? 'primary' : 'tinted'}
              icon="radio"
              label={t('map.shareTrip')}
              isDisabled={isOffline}
              isLoading={isStarting}
              onPress={() => startSharing(target)}
              style={styles.shareButton}
            />
          </View>
        </View>
      </MapPanel>
      {reportType && (
        <ReportSheet
          selection={view}
          type={reportType}
          onClose={() => setReportType(null)}
          onSent={() => {
            setIsShareOffered(reportType === 'boarded');
            setReportType(null);
          }}
          onSessionExpired={() => {
            setPendingAction(() => setReportType(reportType));
            setReportType(null);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: 14, paddingBottom: spacing.inset },
  headlineRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  actions: { flexDirection: 'row', gap: 6, marginTop: 2 },
  shareButton: { flexGrow: 1 },
});
