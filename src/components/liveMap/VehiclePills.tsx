import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REPORT_ICONS } from '../../constants/icons';
import type { Arrival } from '../../services/arrivals/arrivals';
import { Pill } from '../common/Pill';
import { PremiumBadge } from '../premium/PremiumBadge';
import { formatObservation, isLive } from '../route/arrivalText';

/** What is known about a vehicle: source, age, riders, crowding. `children` adds further pills. */
export function VehiclePills({ arrival, children }: { arrival: Arrival; children?: ReactNode }) {
  const { t } = useTranslation();
  const { vehicle, ageSeconds, isFaded } = arrival;
  const observation = formatObservation(t, vehicle, ageSeconds);
  const hasSeveralRiders = isLive(vehicle, ageSeconds) && vehicle.riderCount > 1;
  return (
    <View style={styles.pills}>
      <Pill
        tone={isFaded ? 'neutral' : 'live'}
        icon={vehicle.type === 'trip' ? 'radio' : REPORT_ICONS[vehicle.type]}
        label={
          hasSeveralRiders
            ? `${observation} · ${t('map.onBoard', { count: vehicle.riderCount })}`
            : observation
        }
      />
      {vehicle.crowding && (
        <Pill
          tone={vehicle.crowding === 'low' ? 'neutral' : 'warning'}
          icon="people"
          label={t(`common.crowding.${vehicle.crowding}`)}
        />
      )}
      {vehicle.isPremium && <PremiumBadge />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
