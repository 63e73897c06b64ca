import type { TFunction } from 'i18next';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { RouteView } from '../../hooks/useRouteView';
import type { Arrival } from '../../services/arrivals/arrivals';
import { formatDistance } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { formatEstimate, formatStopsAway } from '../route/arrivalText';
import { VehicleIcon } from '../route/VehicleIcon';
import { VehiclePills } from './VehiclePills';

function describeArrival(t: TFunction, { route, stops }: RouteView, arrival: Arrival) {
  const nearStop = t('map.nearStop', { stop: stops[arrival.nearestStopIndex].name });
  if (arrival.status === 'no_rider_stop') return { title: nearStop, detail: null };

  const detail = `${formatDistance(arrival.distanceM)} · ${nearStop}`;
  if (arrival.status !== 'incoming') {
    return { title: t(arrival.status === 'passed' ? 'map.passed' : 'map.mayHavePassed'), detail };
  }
  return {
    title: `${formatEstimate(arrival.estimate)} · ${formatStopsAway(t, route.mode, arrival.stopsAway)}`,
    detail,
  };
}

export function VehicleSummary({ view, arrival }: { view: RouteView; arrival: Arrival }) {
  const { t } = useTranslation();
  const { title, detail } = describeArrival(t, view, arrival);
  const isDimmed = arrival.status === 'passed' || arrival.status === 'may_have_passed';
  return (
    <View style={styles.summary}>
      <VehicleIcon route={view.route} type={arrival.vehicle.type} size={36} isDimmed={isDimmed} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDimmed ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        {detail !== null && (
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
        <VehiclePills arrival={arrival} />
      </View>
    </View>
  );
}

export function VehicleList({
  view,
  onVehiclePress,
}: {
  view: RouteView;
  onVehiclePress: (vehicleId: string) => void;
}) {
  return view.arrivals.map((arrival) => (
    <Fragment key={arrival.vehicle.id}>
      <Divider />
      <Touchable onPress={() => onVehiclePress(arrival.vehicle.id)} style={styles.row}>
        <VehicleSummary view={view} arrival={arrival} />
      </Touchable>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.inset },
  summary: { flexDirection: 'row', gap: spacing.inset },
  text: { flex: 1, gap: 3 },
});
