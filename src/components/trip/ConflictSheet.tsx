import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOpenRouteOnMap } from '../../hooks/useOpenRoute';
import { useStartTrip } from '../../hooks/useStartSharing';
import { useTrackingActions } from '../../hooks/useTripTracking';
import type { TripTarget } from '../../services/trip/tripRoute';
import { setConflictingTarget } from '../../stores/sharingFlowStore';
import { useTripStore } from '../../stores/tripStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TripRouteLine } from './TripRouteLine';

const closeSheet = () => setConflictingTarget(null);

/** Offers to switch to `target` or to resume the active trip, since a rider has only one. */
export function ConflictSheet({ target }: { target: TripTarget }) {
  const { t } = useTranslation();
  const startTrip = useStartTrip();
  const openRouteOnMap = useOpenRouteOnMap();
  const { resume } = useTrackingActions();
  const currentTrip = useTripStore((state) => state.session?.trip);

  function switchTrip(): void {
    closeSheet();
    void startTrip(target);
  }

  function resumeTrip(): void {
    closeSheet();
    if (!currentTrip) return;
    openRouteOnMap(currentTrip.routeId, currentTrip.directionId);
    void resume();
  }

  return (
    <Sheet title={t('trip.conflict.title')} onClose={closeSheet}>
      <AppText variant="detail" color="textSecondary">
        {t('trip.conflict.message')}
      </AppText>
      {currentTrip && (
        <TripRouteLine
          target={currentTrip}
          pill={{ label: t('trip.conflict.current'), tone: 'live' }}
        />
      )}
      <TripRouteLine target={target} pill={{ label: t('trip.conflict.next'), tone: 'accent' }} />
      <View style={styles.actions}>
        <Button label={t('trip.conflict.switch')} onPress={switchTrip} />
        <Button label={t('trip.conflict.resume')} variant="tinted" onPress={resumeTrip} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: spacing.xs } });
