import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from '../src/components/common/AppText';
import { StatusBanners } from '../src/components/layout/StatusBanners';
import { CrosshairOverlay } from '../src/components/plan/CrosshairOverlay';
import { EndpointsCard } from '../src/components/plan/EndpointsCard';
import { PlanMap } from '../src/components/plan/PlanMap';
import { PlanPanel } from '../src/components/plan/PlanPanel';
import { MAP_CONTROL_MAX_FONT_SCALE, spacing } from '../src/constants/theme';
import { useBackHandler } from '../src/hooks/useBackHandler';
import { useCrosshair } from '../src/hooks/useCrosshair';
import { useLegArrivals } from '../src/hooks/useLegArrivals';
import { usePlanEndpoints } from '../src/hooks/usePlanEndpoints';
import { usePlanOptions } from '../src/hooks/usePlanOptions';
import { useLocationStatus } from '../src/hooks/useRiderLocation';
import { useLocationStore } from '../src/stores/locationStore';

export function PlanScreen() {
  const safeArea = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [topHeight, setTopHeight] = useState(safeArea.top);
  const [panelHeight, setPanelHeight] = useState(0);
  const insets = useMemo(
    () => ({ top: topHeight, right: 0, bottom: panelHeight, left: 0 }),
    [panelHeight, topHeight],
  );

  // The tab stays mounted, and must not render at each position while it is hidden.
  const position = useLocationStore((state) => (isFocused ? state.position : null));
  const rider = position && { lat: position.lat, lon: position.lon, accuracyM: position.accuracyM };
  const trip = usePlanEndpoints(useLocationStatus() === 'ready' ? rider : null);
  const { endpoints, pickingKind } = trip;
  const crosshair = useCrosshair(
    pickingKind,
    pickingKind && (endpoints[pickingKind] ?? rider ?? endpoints.origin ?? endpoints.destination),
  );

  const options = usePlanOptions(endpoints);
  const leg = options.openedOption?.legs[options.framedLegIndex ?? 0] ?? null;
  const legArrivals = useLegArrivals(leg);

  useBackHandler(isFocused && trip.canCancelPicking, trip.cancelPicking);
  useBackHandler(isFocused && options.openedOption !== null, options.closeOption);

  return (
    <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
      <View style={styles.fill}>
        <PlanMap
          trip={trip}
          options={options}
          crosshair={crosshair}
          leg={leg}
          arrivals={legArrivals.arrivals}
          rider={rider}
          insets={insets}
        />
        <View
          style={[styles.top, { paddingTop: safeArea.top + spacing.sm }]}
          onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
        >
          <StatusBanners />
          {!options.openedOption && (
            <EndpointsCard
              endpoints={endpoints}
              pickingKind={pickingKind}
              onPick={trip.startPicking}
              onSwap={trip.swap}
            />
          )}
        </View>
        {pickingKind && <CrosshairOverlay point={crosshair.point} insets={insets} />}
        <PlanPanel
          trip={trip}
          options={options}
          crosshairPoint={crosshair.point}
          legArrivals={legArrivals}
          onCoveredHeightChange={setPanelHeight}
        />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { gap: spacing.sm, paddingHorizontal: spacing.inset, pointerEvents: 'box-none' },
});
