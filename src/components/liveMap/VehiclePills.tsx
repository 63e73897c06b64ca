import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REPORT_ICONS } from '../../constants/icons';
import type { Arrival, IncomingArrival } from '../../services/arrivals/arrivals';
import { formatAge } from '../../utils/format';
import { Pill } from '../common/Pill';
import { PremiumBadge } from '../premium/PremiumBadge';
import { formatEstimate, formatObservation, isLive } from '../route/arrivalText';

interface VehiclePillsProps {
  arrival: Arrival;
  /** The vehicle behind this one, whose time is added as a last pill. */
  following?: IncomingArrival;
}

/** What is known about a vehicle: source, age, riders and crowding. */
export function VehiclePills({
  arrival: { vehicle, ageSeconds, isFaded },
  following,
}: VehiclePillsProps) {
  const { t } = useTranslation();
  const { type, crowding, riderCount, isPremium } = vehicle;

  // One line fits three pills, with the short form of the first. The marker also has the badge.
  const isBrief = following !== undefined && (crowding !== null || isPremium);
  function describeObservation(): string {
    if (!isLive(vehicle, ageSeconds)) {
      return isBrief ? formatAge(t, ageSeconds) : formatObservation(t, vehicle, ageSeconds);
    }
    const isCountShown = riderCount > 1 && !isBrief;
    return isCountShown ? t('map.liveOnBoard', { count: riderCount }) : t('map.live');
  }

  return (
    <View style={styles.pills}>
      <Pill
        tone={isFaded ? 'neutral' : 'live'}
        icon={type === 'trip' ? 'radio' : REPORT_ICONS[type]}
        label={describeObservation()}
      />
      {crowding && (
        <Pill
          tone={crowding === 'low' ? 'neutral' : 'warning'}
          icon="people"
          label={t(`common.crowding.${crowding}`)}
        />
      )}
      {isPremium && !(following && crowding) && <PremiumBadge />}
      {following && (
        <Pill label={t('map.following', { time: formatEstimate(following.estimate) })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
